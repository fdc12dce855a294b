import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { isReadingInRange, parseTypedValue } from '../../../domain/readings'
import { fontFamilies } from '../../../styles'
import { Button, Screen, TextField } from '../../../ui'
import { useBackHandler } from '../../components/useBackHandler'
import { DisplayViewfinder } from './DisplayViewfinder'

export function TypedValueStep ({ header, photoUri, unit, initialValue, onAccept, onCancel }) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useForm({ defaultValues: { text: initialValue ?? '' } })
  const { field, fieldState } = useController({ control, name: 'text', rules: { validate: validateText } })
  const submitValue = handleSubmit(({ text }) => onAccept(parseTypedValue(text)))
  useBackHandler(true, onCancel)

  function validateText (text) {
    const value = parseTypedValue(text)
    if (value === null) return t('photo.meter.valueInvalid')
    return isReadingInRange(value, unit) || t('photo.meter.valueOutOfRange')
  }

  return (
    <Screen header={header} footer={<Button label={t('photo.meter.useValue')} onPress={submitValue} />}>
      <DisplayViewfinder photoUri={photoUri} isCompact />
      <TextField
        ref={field.ref}
        label={t('photo.meter.valueLabel', { unit: t(`common.unit.${unit}`) })}
        value={field.value}
        error={fieldState.error?.message}
        hint={t('photo.meter.correctionNotice')}
        inputMode='decimal'
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={1.5}
        inputStyle={styles.input}
        onChangeText={field.onChange}
        onSubmitEditing={submitValue}
      />
      <Button variant='text' label={t('common.cancel')} onPress={onCancel} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.medium, fontSize: 32 }
})
