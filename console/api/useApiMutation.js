import { notifications } from '@mantine/notifications'
import { useMutation, useQueryClient } from '@tanstack/react-query'

/**
 * Runs a write, then refetches what is on screen. With a Mantine `form` whose field names are the API's,
 * the server's field errors appear at their fields; `FormError` shows any other error.
 * `successMessage` is a string, or a function of the response.
 */
export function useApiMutation ({ mutationFn, form, successMessage, onSuccess, onError }) {
  const queryClient = useQueryClient()

  return useMutation({
    mutationFn,
    onSuccess (data) {
      const message = typeof successMessage === 'function' ? successMessage(data) : successMessage
      if (message) notifications.show({ message, color: 'success', role: 'status' })
      onSuccess?.(data)
      queryClient.invalidateQueries()
    },
    onError (error) {
      form?.setErrors(error.fields ?? {})
      onError?.(error)
    }
  })
}
