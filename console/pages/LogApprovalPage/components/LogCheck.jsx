import { Stack, Text, UnstyledButton } from '@mantine/core'
import { mdiAlertCircleOutline } from '@mdi/js'

import { CHECK_MARKERS, CHECK_TYPE_LABELS } from '../../../checks/checkText'
import { CheckValue } from '../../../checks/CheckValue'
import { ResultBadge } from '../../../checks/ResultBadge'
import { formatRelativeTime } from '../../../format'
import { useOpenRecord } from '../../../hooks/useOpenRecord'
import { useTimeZone } from '../../../session/session'
import { StatusBadge } from '../../../ui'
import classes from '../LogApprovalPage.module.css'

/** A log's 'pre' or 'post' check in the queue. Unlike `CheckSummary`, it makes no request. */
export function LogCheck ({ log, type }) {
  const timeZone = useTimeZone()
  const openCheck = useOpenRecord('check').open
  const check = log[`${type}_check`]

  if (!check) {
    return (
      <Stack className={classes.check} gap={6} align='flex-start'>
        <Text size='xs' c='dimmed'>{CHECK_TYPE_LABELS[type]}</Text>
        <StatusBadge color='warning' icon={mdiAlertCircleOutline} label='No check' />
      </Stack>
    )
  }

  return (
    <Stack component={UnstyledButton} className={classes.check} gap={6} align='flex-start' onClick={() => openCheck(check.id)}>
      <Text size='xs' c='dimmed'>{CHECK_TYPE_LABELS[type]} · {formatRelativeTime(check.measured_at, log.reservation.start_at, timeZone)}</Text>
      <CheckValue check={check} size={20} />
      <ResultBadge result={check.result} />
      {check.ocr_corrected && <StatusBadge {...CHECK_MARKERS.corrected} />}
    </Stack>
  )
}
