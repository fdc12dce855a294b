import { Stack } from '@mantine/core'

import { useRecordQuery } from '../../../api/queries'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { FreshRecord } from '../../../records/FreshRecord'
import { RecordDrawer } from '../../../ui'
import classes from '../LogApprovalPage.module.css'
import { LogFacts } from './LogFacts'
import { ReviewForm } from './ReviewForm'

const RECORD_ROUTE = '/admin/logs/{log_id}'

/** The log named by `?log=`, which the approval e-mail links to. */
export function LogDrawer () {
  const { id, close } = useOpenRecord('log')
  const isCheckOpen = useOpenRecord('check').id !== null
  const driver = useRecordQuery(RECORD_ROUTE, id).data?.driver

  return (
    <RecordDrawer isOpen={id !== null} title={driver ? `Driving log: ${driver.display_name}` : 'Driving log'} isCovered={isCheckOpen} onClose={close}>
      <FreshRecord key={id} route={RECORD_ROUTE} id={id}>
        {(log) => (
          <Stack className={classes.drawerBody}>
            <LogFacts log={log} />
            <ReviewForm log={log} onReviewed={close} />
          </Stack>
        )}
      </FreshRecord>
    </RecordDrawer>
  )
}
