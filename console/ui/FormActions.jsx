import { Button, Group } from '@mantine/core'

/** A form's last row: `children` on the left, then Cancel and the submit button. */
export function FormActions ({ submitLabel, color, isPending, onCancel, children }) {
  return (
    <Group justify='flex-end' gap='xs' mt='xs'>
      {children && <Group gap='xs' mr='auto'>{children}</Group>}
      {onCancel && <Button variant='default' onClick={onCancel}>Cancel</Button>}
      <Button type='submit' color={color} loading={isPending}>{submitLabel}</Button>
    </Group>
  )
}
