import { Stack } from '@mantine/core'

import { useRecordQuery } from '../../api/queries'
import { useOpenRecord } from '../../hooks/useOpenRecord'
import { QueryState, RecordDrawer } from '../../ui'
import { CHECK_TYPE_LABELS } from '../checkText'
import { CheckEvidence } from './components/CheckEvidence'
import { CheckFacts } from './components/CheckFacts'
import { Confirmations } from './components/Confirmations'

// Above a page's own drawer (200), from which a check can be opened, and below ConfirmDialog (250).
const Z_INDEX = 220

/** The details of the check named by `?check=`, on any page. */
export function CheckDrawer () {
  const openCheck = useOpenRecord('check')
  const query = useRecordQuery('/admin/checks/{check_id}', openCheck.id)

  return (
    <RecordDrawer
      isOpen={openCheck.id !== null}
      title={query.data ? `${CHECK_TYPE_LABELS[query.data.type]} check: ${query.data.driver.display_name}` : 'Check'}
      zIndex={Z_INDEX}
      onClose={openCheck.close}
    >
      <QueryState query={query} skeletonRowCount={8}>
        {(check) => (
          <Stack key={check.id} gap='lg'>
            <CheckEvidence check={check} />
            <CheckFacts check={check} />
            <Confirmations check={check} />
          </Stack>
        )}
      </QueryState>
    </RecordDrawer>
  )
}
