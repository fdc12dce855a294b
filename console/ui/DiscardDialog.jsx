import { ConfirmDialog } from './ConfirmDialog'

export function DiscardDialog (props) {
  return (
    <ConfirmDialog title='Discard your changes?' confirmLabel='Discard' cancelLabel='Keep editing' {...props}>
      What you typed hasn’t been saved.
    </ConfirmDialog>
  )
}
