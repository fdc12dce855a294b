import { Anchor, Paper, SimpleGrid, Stack, Text } from '@mantine/core'
import { mdiAlertCircleOutline } from '@mdi/js'

import { formatDateTime } from '../../../../src/domain/time'
import { useRecordQuery } from '../../../api/queries'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { QueryState, StatusBadge } from '../../../ui'
import { CheckPhoto } from '../../../checks/CheckPhoto'
import { CHECK_TYPE_LABELS } from '../../../checks/checkText'
import { CheckValue } from '../../../checks/CheckValue'
import { MarkerBadges } from '../../../checks/MarkerBadges'
import { ResultBadge } from '../../../checks/ResultBadge'

function CheckContent ({ check }) {
  const timeZone = useTimeZone()
  const openCheck = useOpenRecord('check').open

  return (
    <>
      <CheckValue check={check} size={24} />
      <ResultBadge result={check.result} />
      <Text size='xs' c='dimmed'>{formatDateTime(check.measured_at, timeZone)}</Text>
      <SimpleGrid cols={2} spacing={8} w='100%'>
        <CheckPhoto check={check} kind='face' />
        {check.method === 'ocr' && <CheckPhoto check={check} kind='meter' />}
      </SimpleGrid>
      <MarkerBadges check={check} />
      <Anchor component='button' type='button' fw={500} onClick={() => openCheck(check.id)}>View check</Anchor>
    </>
  )
}

/** A card with the 'pre' or 'post' check of a log, and its photos. `checkId` is absent when there is none. */
export function CheckSummary ({ type, checkId }) {
  const query = useRecordQuery('/admin/checks/{check_id}', checkId)
  const title = `${CHECK_TYPE_LABELS[type]} check`

  return (
    <Paper component='section' aria-label={title} withBorder p='sm'>
      <Stack gap={8} align='flex-start'>
        <Text c='dimmed'>{title}</Text>
        {checkId
          ? <QueryState query={query} skeletonRowCount={3}>{(check) => <CheckContent check={check} />}</QueryState>
          : <StatusBadge color='warning' icon={mdiAlertCircleOutline} label='No check' />}
      </Stack>
    </Paper>
  )
}
