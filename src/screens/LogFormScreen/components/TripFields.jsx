import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import fieldLimits from '../../../api/fieldLimits.json'
import { SectionTitle, TextField } from '../../../ui'

export function TripFields ({ form }) {
  const { t } = useTranslation()
  const purposeRef = useRef(null)
  const notesRef = useRef(null)

  function getFieldProps (field) {
    return {
      label: t(`logs.field.${field}`),
      value: form.values[field],
      error: form.getFieldError(field),
      maxLength: fieldLimits.LogUpdate[field].maxLength,
      readOnly: form.isSubmitting,
      onChangeText: text => form.changeValues({ [field]: text })
    }
  }

  return (
    <>
      <SectionTitle title={t('logs.form.trip')} />
      <TextField {...getFieldProps('destination')} returnKeyType='next' submitBehavior='submit' onSubmitEditing={() => purposeRef.current.focus()} />
      <TextField {...getFieldProps('purpose')} ref={purposeRef} returnKeyType='next' submitBehavior='submit' onSubmitEditing={() => notesRef.current.focus()} />
      <TextField {...getFieldProps('notes')} ref={notesRef} placeholder={t('logs.form.optional')} multiline />
    </>
  )
}
