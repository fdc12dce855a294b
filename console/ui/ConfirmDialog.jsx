import { Button, Group, Modal, Stack, Text } from '@mantine/core'
import { startTransition } from 'react'

import { FormError } from './FormError'

/** Asks before a destructive action. `error` and `isPending` are those of the action's mutation. */
export function ConfirmDialog ({ isOpen, title, color = 'danger', confirmLabel, cancelLabel = 'Cancel', error, isPending, onConfirm, onClose, children }) {
  // An urgent update would uncover a drawer below in time for the same Escape press to close it too.
  const dismissDialog = () => startTransition(onClose)

  return (
    <Modal opened={isOpen} onClose={dismissDialog} title={title} zIndex={250}>
      <Stack>
        <Text>{children}</Text>
        <FormError error={error} />
        <Group justify='flex-end' gap='xs'>
          <Button variant='default' onClick={onClose} data-autofocus>{cancelLabel}</Button>
          <Button color={color} loading={isPending} onClick={onConfirm}>{confirmLabel}</Button>
        </Group>
      </Stack>
    </Modal>
  )
}
