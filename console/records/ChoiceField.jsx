import { Radio, Stack } from '@mantine/core'

/** A required radio group. `options` is `{ value, label, description }[]`. */
export function ChoiceField ({ options, ...groupProps }) {
  return (
    <Radio.Group withAsterisk {...groupProps}>
      <Stack gap='sm' my={6}>
        {options.map((option) => <Radio key={option.value} styles={{ description: { fontSize: 13, marginTop: 2 } }} {...option} />)}
      </Stack>
    </Radio.Group>
  )
}
