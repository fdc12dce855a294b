import { Group, Radio, Stack, Textarea } from '@mantine/core'
import { isNotEmpty } from '@mantine/form'

import fieldLimits from '../../src/api/fieldLimits.json'
import { requestApi } from '../api/client'
import { useApiForm } from '../forms/useApiForm'
import { FormActions, FormError } from '../ui'
import { CONFIRMATION_METHOD_LABELS } from './checkText'

const limits = fieldLimits.ConfirmationCreate
const validateInstructions = isNotEmpty('Enter what you told the driver')

/** Records an administrator's confirmation of a check. With `alertId`, it acknowledges that alert too. */
export function ConfirmationForm ({ checkId, alertId, recordParameter, onDone, onCancel }) {
  const { form, mutation, createSubmitHandler } = useApiForm({
    initialValues: { method: null, instructions: '', notes: '' },
    validate: {
      method: isNotEmpty('Choose how you spoke to the driver'),
      instructions: (instructions) => alertId ? validateInstructions(instructions) : null
    },
    recordParameter,
    mutationFn: (body) => alertId
      ? requestApi('POST', '/admin/alerts/{alert_id}/acknowledge', { path: { alert_id: alertId }, body })
      : requestApi('POST', '/admin/checks/{check_id}/confirmations', { path: { check_id: checkId }, body }),
    successMessage: alertId ? 'Alert acknowledged' : 'Check confirmed',
    onSuccess: onDone
  })

  return (
    <Stack component='form' noValidate onSubmit={createSubmitHandler()}>
      <Radio.Group label='How did you speak to the driver?' withAsterisk {...form.getInputProps('method')}>
        <Group gap='lg' my={6}>
          {Object.entries(CONFIRMATION_METHOD_LABELS).map(([method, label], index) => (
            <Radio key={method} value={method} label={label} autoFocus={index === 0} data-autofocus={index === 0 || undefined} />
          ))}
        </Group>
      </Radio.Group>
      <Textarea
        label='Instructions to the driver'
        description={alertId && 'For example: do not drive today, and hand the keys to the office'}
        required={Boolean(alertId)}
        rows={3}
        maxLength={limits.instructions.maxLength}
        {...form.getInputProps('instructions')}
      />
      <Textarea label='Notes' rows={2} maxLength={limits.notes.maxLength} {...form.getInputProps('notes')} />
      <FormError error={mutation.error} form={form} />
      <FormActions submitLabel={alertId ? 'Acknowledge' : 'Save confirmation'} color={alertId && 'danger'} isPending={mutation.isPending} onCancel={onCancel} />
    </Stack>
  )
}
