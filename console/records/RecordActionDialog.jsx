import { useApiMutation } from '../api/useApiMutation'
import { ConfirmDialog } from '../ui'

/**
 * A change to a record that is confirmed first.
 *
 * @typedef {object} RecordAction
 * @property {string} label
 * @property {string} question
 * @property {string} consequence
 * @property {string} [dismissLabel]
 * @property {string} [color] The default is 'danger'.
 * @property {() => Promise<unknown>} sendRequest
 * @property {string | ((response: unknown) => string)} successMessage
 */

/** Confirms and runs `action`. It is closed while `action` is null. */
export function RecordActionDialog ({ action, onDone, onClose }) {
  const mutation = useApiMutation({ mutationFn: () => action.sendRequest(), successMessage: action?.successMessage, onSuccess: onDone })

  function closeDialog () {
    if (mutation.isPending) return
    mutation.reset()
    onClose()
  }

  return (
    <ConfirmDialog
      isOpen={action !== null}
      title={action?.question}
      color={action?.color}
      confirmLabel={action?.label}
      cancelLabel={action?.dismissLabel}
      error={mutation.error}
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={closeDialog}
    >
      {action?.consequence}
    </ConfirmDialog>
  )
}
