import { DataList } from '@mantine/core'

/** Labeled values. `rows` is `{ label, value }[]`; a row whose value is null, undefined or false is left out. */
export function DetailList ({ rows }) {
  return (
    <DataList withDivider size='sm' gap='xs' labelWidth={120} style={{ '--mantine-color-default-border': 'var(--color-divider)' }}>
      {rows.filter(({ value }) => value != null && value !== false).map(({ label, value }) => (
        <DataList.Item key={label}>
          <DataList.ItemLabel>{label}</DataList.ItemLabel>
          <DataList.ItemValue miw={0}>{value}</DataList.ItemValue>
        </DataList.Item>
      ))}
    </DataList>
  )
}
