import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatKm, parseOdometer } from '../../../domain/odometer'
import { fontFamilies } from '../../../styles'
import { TextField } from '../../../ui'
import { OdometerTitle } from './OdometerTitle'

const FIELD_BASIS_DP = 120
const MAX_TEXT_LENGTH = 20

export function OdometerFields ({ form }) {
  return (
    <>
      <OdometerTitle values={form.values} />
      <View style={styles.row}>
        <OdometerField form={form} field='odo_start' />
        <OdometerField form={form} field='odo_end' />
      </View>
    </>
  )
}

function OdometerField ({ form, field }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const [isTyping, setIsTyping] = useState(false)
  const text = form.values[field]
  const { km, errorCode } = parseOdometer(text)

  function handleChangeText (typedText) {
    setIsTyping(true)
    form.changeValues({ [field]: typedText })
  }

  // Until the field loses focus, text such as "48," is neither reformatted nor reported as a mistake.
  return (
    <TextField
      label={t(`logs.field.${field}`)}
      value={isTyping || errorCode ? text : formatKm(km)}
      error={isTyping && !form.hasAttemptedSubmit ? undefined : form.getFieldError(field)}
      inputMode='numeric'
      returnKeyType='done'
      maxLength={MAX_TEXT_LENGTH}
      readOnly={form.isSubmitting}
      onChangeText={handleChangeText}
      onBlur={() => setIsTyping(false)}
      style={[styles.field, { flexBasis: FIELD_BASIS_DP * fontScale }]}
      inputStyle={styles.input}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexShrink: 1 },
  input: { fontFamily: fontFamilies.medium, fontVariant: ['tabular-nums'] }
})
