import { Modal, Stack, Text, Textarea } from '@mantine/core'

import fieldLimits from '../../src/api/fieldLimits.json'
import { requestApi } from '../api/client'
import { ConfirmationForm } from '../checks/ConfirmationForm'
import { useUnsavedChanges } from '../forms/unsavedChanges'
import { useApiForm } from '../forms/useApiForm'
import { useCurrentTime } from '../hooks/useCurrentTime'
import { useTimeZone } from '../session/session'
import { FormActions, FormError } from '../ui'
import { describeAlert } from './alertText'

function NotesForm ({ alertId, onDone, onCancel }) {
  const { form, mutation, createSubmitHandler } = useApiForm({
    initialValues: { notes: '' },
    mutationFn: (body) => requestApi('POST', '/admin/alerts/{alert_id}/acknowledge', { path: { alert_id: alertId }, body }),
    successMessage: 'Alert acknowledged',
    onSuccess: onDone
  })

  return (
    <Stack component='form' noValidate onSubmit={createSubmitHandler()}>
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
  const { confirmDiscard, isAskingToDiscard } = useUnsavedChanges()
  const text = alert && describeAlert(alert, nowMs, timeZone)
  const Form = alert?.check ? ConfirmationForm : NotesForm

  return (
    <Modal opened={alert !== null} size={520} title={text?.title} closeOnEscape={!isAskingToDiscard} onClose={() => confirmDiscard(onClose)}>
      {alert && (
        <>
          <Text c='dimmed' mb='md'>{text.description}</Text>
          <Form alertId={alert.id} onDone={onClose} onCancel={onClose} />
        </>
      )}
    </Modal>
  )
}
