import { Modal, Stack, Text, Textarea } from '@mantine/core'
import { useForm } from '@mantine/form'
import { useState } from 'react'

import fieldLimits from '../../src/api/fieldLimits.json'
import { requestApi } from '../api/client'
import { useApiMutation } from '../api/useApiMutation'
import { ConfirmationForm } from '../checks/ConfirmationForm'
import { useCurrentTime } from '../hooks/useCurrentTime'
import { useTimeZone } from '../session/session'
import { FormActions, FormError } from '../ui'
import { describeAlert } from './alertText'

function NotesForm ({ alertId, onDirtyChange, onDone, onCancel }) {
  const form = useForm({ initialValues: { notes: '' }, onValuesChange: ({ notes }) => onDirtyChange(notes !== '') })
  const mutation = useApiMutation({
    form,
    mutationFn: (body) => requestApi('POST', '/admin/alerts/{alert_id}/acknowledge', { path: { alert_id: alertId }, body }),
    successMessage: 'Alert acknowledged',
    onSuccess: onDone
  })

  return (
    <Stack component='form' noValidate onSubmit={form.onSubmit((values) => mutation.mutate(values))}>
      <Textarea
        label='Notes'
        placeholder='What happened, and what you did about it'
        rows={3}
        maxLength={fieldLimits.AlertAcknowledgement.notes.maxLength}
        data-autofocus
        {...form.getInputProps('notes')}
      />
      <FormError error={mutation.error} form={form} />
      <FormActions submitLabel='Acknowledge' isPending={mutation.isPending} onCancel={onCancel} />
    </Stack>
  )
}

/** Acknowledges `alert`: with a confirmation when it is about a check, otherwise with notes. It is closed while `alert` is null. */
export function AcknowledgeDialog ({ alert, onClose }) {
  const nowMs = useCurrentTime()
  const timeZone = useTimeZone()
  const [isDirty, setIsDirty] = useState(false)
  const text = alert && describeAlert(alert, nowMs, timeZone)
  const Form = alert?.check ? ConfirmationForm : NotesForm

  function closeDialog () {
    setIsDirty(false)
    onClose()
  }

  return (
    <Modal opened={alert !== null} size={520} title={text?.title} closeOnClickOutside={!isDirty} closeOnEscape={!isDirty} onClose={closeDialog}>
      {alert && (
        <>
          <Text c='dimmed' mb='md'>{text.description}</Text>
          <Form alertId={alert.id} onDirtyChange={setIsDirty} onDone={closeDialog} onCancel={closeDialog} />
        </>
      )}
    </Modal>
  )
}
