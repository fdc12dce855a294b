import { Text } from '@mantine/core'

import { formatDateWithYear, formatTime } from '../../src/domain/time'
import { useTimeZone } from '../session/session'

/** A table cell's time, with its date on a second line. */
export function DateTimeText ({ instant }) {
  const timeZone = useTimeZone()
  return (
    <time dateTime={instant} style={{ whiteSpace: 'nowrap' }}>
      <Text span display='block' fw={500} lh={1.2}>{formatTime(instant, timeZone)}</Text>
      <Text span display='block' size='xs' c='dimmed'>{formatDateWithYear(instant, timeZone)}</Text>
    </time>
  )
}
