import { useForm } from '@mantine/form'
import { useEffect } from 'react'

import { useApiMutation } from '../api/useApiMutation'

/**
 * A Mantine form and the mutation that saves it. Field names are the API's, so the server's errors appear at their fields.
 * `onDirtyChange` is `setIsDirty` of `useUnsavedChanges`.
 */
export function useApiForm ({ initialValues, validate, mutationFn, successMessage, onDirtyChange, onSuccess }) {
  const form = useForm({ initialValues, validate })
  const mutation = useApiMutation({
    form,
    mutationFn,
    successMessage,
    onSuccess (data) {
      onDirtyChange(false)
      onSuccess(data)
    }
  })

  const isDirty = form.isDirty()
  useEffect(() => {
    onDirtyChange(isDirty)
    return () => onDirtyChange(false)
  }, [isDirty, onDirtyChange])

  function focusFirstError (errors) {
    form.getInputNode(Object.keys(errors)[0])?.focus()
  }

  function saveValues (values) {
    mutation.mutate(values, { onError: (error) => focusFirstError(error.fields ?? {}) })
  }

  /** Returns a submit handler that validates the form and passes its values to `onValid`, which by default saves them. */
  function createSubmitHandler (onValid = saveValues) {
    return form.onSubmit((values) => onValid(values), focusFirstError)
  }

  return { form, mutation, saveValues, createSubmitHandler }
}
