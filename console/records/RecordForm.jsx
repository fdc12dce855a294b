import { Button, Group, Stack } from '@mantine/core'
import { useState } from 'react'

import { requestApi } from '../api/client'
import { getRecordPath } from '../api/queries'
import { useApiForm } from '../forms/useApiForm'
import { FormActions, FormError } from '../ui'

/** Creates a record of `resource`, or edits `record`. */
export function RecordForm ({ resource, record, onAction, onCancel, onSaved }) {
  const { noun, listRoute, recordRoute, Fields, Details } = resource
  // Live events keep `record` current, whereas `toBody` compares the values with the record that they came from.
  const [initialRecord] = useState(record)

  function saveRecord (values) {
    const body = resource.toBody(values, initialRecord)
    return record
      ? requestApi('PUT', recordRoute, { path: getRecordPath(recordRoute, record.id), body })
      : requestApi('POST', listRoute, { body })
  }

  const { form, mutation, createSubmitHandler } = useApiForm({
    initialValues: resource.getInitialValues(initialRecord),
    validate: resource.validate,
    mutationFn: saveRecord,
    successMessage: (savedRecord) => `${resource.getName(savedRecord)} ${record ? 'saved' : 'added'}`,
    recordParameter: noun,
    onSuccess: onSaved
  })

  const details = record && Details && <Details record={record} />
  const actionButtons = record && resource.getActions(record).map((action) => (
    <Button key={action.label} variant='light' color={action.color ?? 'danger'} onClick={() => onAction(action)}>{action.label}</Button>
  ))

  if (record && resource.isReadOnly?.(record)) return <Stack>{details}<Group gap='xs'>{actionButtons}</Group></Stack>

  return (
    <Stack component='form' noValidate onSubmit={createSubmitHandler()}>
      {details}
      <Fields form={form} record={record} />
      <FormError error={mutation.error} form={form} />
      <FormActions submitLabel={record ? 'Save changes' : `Add ${noun}`} isPending={mutation.isPending} onCancel={record ? undefined : onCancel}>
        {actionButtons}
      </FormActions>
    </Stack>
  )
}
