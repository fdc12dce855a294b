import { Anchor, Group, Text, ThemeIcon } from '@mantine/core'
import { Link } from 'react-router'

import { Icon } from '../ui'

/** A vehicle's or detector's name beside its icon, laid out like `PersonName`. */
export function IconName ({ icon, name }) {
  return (
    <Group gap={10} wrap='nowrap'>
      <ThemeIcon variant='light' size={34} radius='md'><Icon path={icon} /></ThemeIcon>
      <Text fw={500} lh={1.3} lineClamp={2} style={{ overflowWrap: 'anywhere' }}>{name}</Text>
    </Group>
  )
}

/** Links to the pages that hold the history of the record called `name`. `links` is `{ label, to }[]`. */
export function HistoryLinks ({ name, links }) {
  return (
    <Group gap='lg' justify='flex-end' wrap='nowrap'>
      {links.map(({ label, to }) => <Anchor key={label} component={Link} to={to} fw={500} py={4} aria-label={`${label} of ${name}`}>{label}</Anchor>)}
    </Group>
  )
}
