import { Avatar, Group, Text } from '@mantine/core'

/** A name beside its initials, with an optional second line. */
export function PersonName ({ name, description }) {
  return (
    <Group gap={10} wrap='nowrap'>
      <Avatar name={name} color='primary' size={34} aria-hidden />
      <div style={{ minWidth: 0, overflowWrap: 'anywhere' }}>
        <Text fw={500} lh={1.3} lineClamp={2}>{name}</Text>
        {description && <Text size='xs' c='dimmed' lineClamp={1}>{description}</Text>}
      </div>
    </Group>
  )
}
