import { Group, Text, Title } from '@mantine/core'

/** The first row of a page. `status` follows the subtitle; `children` are the controls on the right. */
export function PageHeader ({ title, subtitle, status, children }) {
  return (
    <Group justify='space-between' gap='sm' mih={36}>
      <Group gap='sm' style={{ rowGap: 0 }}>
        <Title order={1}>{title}</Title>
        {subtitle && <Text c='dimmed'>{subtitle}</Text>}
        {status}
      </Group>
      <Group gap='xs'>{children}</Group>
    </Group>
  )
}
