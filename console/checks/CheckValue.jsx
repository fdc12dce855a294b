import { Text } from '@mantine/core'

/** A check's value in mg/L as a large figure. */
export function CheckValue ({ check, size = 30 }) {
  return (
    <Text fz={size} fw={500} lh={1.15} c={check.result === 'detected' ? 'danger' : undefined} style={{ whiteSpace: 'nowrap' }}>
      {check.value_mg_l} <Text span size='md' fw={400}>mg/L</Text>
    </Text>
  )
}
