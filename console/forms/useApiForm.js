import { useForm } from '@mantine/form'
import { useEffect, useMemo } from 'react'

import { useApiMutation } from '../api/useApiMutation'
import { useUnsavedChanges } from './unsavedChanges'

/**
 * A Mantine form and the mutation that saves it. Field names are the API's, so the server's errors appear at their fields.
 * `UnsavedChangesGuard` protects its input. `recordParameter` names the URL parameter that opens the form's drawer, if it has one.
 */
export function useApiForm ({ initialValues, validate, mutationFn, successMessage, recordParameter, onSuccess }) {
  const { dirtyForms } = useUnsavedChanges()
  const registration = useMemo(() => ({ recordParameter }), [recordParameter])
  const form = useForm({ initialValues, validate })
  const mutation = useApiMutation({
    form,
    mutationFn,
    successMessage,
    onSuccess (data) {
      dirtyForms.delete(registration)
      onSuccess(data)
    }
  })

  const isDirty = form.isDirty()
  useEffect(() => {
    if (isDirty) dirtyForms.add(registration)
    return () => dirtyForms.delete(registration)
  }, [isDirty, dirtyForms, registration])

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
