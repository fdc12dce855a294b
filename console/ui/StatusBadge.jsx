import { Badge } from '@mantine/core'

import { Icon } from './Icon'

/** A status as icon, word and color. `color` is success, warning, danger, primary or neutral. */
export function StatusBadge ({ color = 'neutral', icon, label }) {
  return (
    <Badge variant='light' color={color} leftSection={<Icon path={icon} size={16} />} h={28} pl={8} pr={11} fz={13} fw={500} lts={0} tt='none' miw='max-content' style={{ cursor: 'inherit' }}>
      {label}
    </Badge>
  )
}
