import { Button, Group, Stack, Text } from '@mantine/core'
import { useEffect, useEffectEvent, useState } from 'react'

import { requestApi } from '../../../api/client'
import { useApiForm } from '../../../forms/useApiForm'
import { ConfirmDialog, FormError } from '../../../ui'
import classes from '../SettingsPage.module.css'
import { settingsRules, toFormValues, toSettings } from '../settingsValues'
import { SettingsFields } from './SettingsFields'

export function SettingsForm ({ settings }) {
  const [unconfirmedSettings, setUnconfirmedSettings] = useState(null)
  const { form, mutation, saveValues, createSubmitHandler } = useApiForm({
    initialValues: toFormValues(settings),
    validate: settingsRules,
    mutationFn: (body) => requestApi('PUT', '/admin/settings', { body }),
    successMessage: 'Settings saved',
    onSuccess: resetForm
  })

  function resetForm (savedSettings) {
    form.setInitialValues(toFormValues(savedSettings))
    form.reset()
  }

  // An unedited form follows another administrator's changes, so that it never shows a threshold that no longer applies.
  const showStoredSettings = useEffectEvent((storedSettings) => {
    if (!form.isDirty()) resetForm(storedSettings)
  })
  useEffect(() => showStoredSettings(settings), [settings])

  function submitChanges (values) {
    // Unedited fields take their current values, so that another administrator's changes are not undone.
    const changes = Object.entries(toSettings(values)).filter(([name]) => form.isDirty(name))
    const nextSettings = { ...settings, ...Object.fromEntries(changes) }
    if (Number(nextSettings.threshold_mg_l) > Number(settings.threshold_mg_l)) setUnconfirmedSettings(nextSettings)
    else saveValues(nextSettings)
  }

  function confirmThreshold () {
    saveValues(unconfirmedSettings)
    setUnconfirmedSettings(null)
  }

  return (
    <Stack component='form' className={classes.form} noValidate onSubmit={createSubmitHandler(submitChanges)}>
      <SettingsFields form={form} />
      <Stack className={classes.saveBar} gap='xs'>
        <FormError error={mutation.error} form={form} />
        <Group justify='flex-end' gap='xs'>
          <Text c='dimmed' mr='xs' role='status'>{form.isDirty() && 'Unsaved changes'}</Text>
          <Button type='submit' loading={mutation.isPending}>Save changes</Button>
        </Group>
      </Stack>
      <ConfirmDialog
        isOpen={unconfirmedSettings !== null}
        title='Raise the detection threshold?'
        confirmLabel='Raise threshold'
        onConfirm={confirmThreshold}
        onClose={() => setUnconfirmedSettings(null)}
      >
        Readings up to {unconfirmedSettings?.threshold_mg_l} mg/L will show as Not detected, and nobody will be alerted to them.
      </ConfirmDialog>
    </Stack>
  )
}
