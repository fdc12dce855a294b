import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import fieldLimits from '../../../api/fieldLimits.json'
import { normalizeTypedText } from '../../../domain/text'
import { FieldError, Hint, OptionCard, SectionTitle, TextField } from '../../../ui'

const UNITS = ['mg_l_breath', 'percent_bac']
const MAX_TILE_FONT_SCALE = 1.3

export function DetectorFields ({ form, isSerialReported }) {
  const { t } = useTranslation()
  const { control, setFocus } = form

  return (
    <>
      <SectionTitle title={t('detectors.form.details')} />
      <DetectorTextField control={control} name='maker' isRequired autoCapitalize='words' onNext={() => setFocus('model')} />
      <DetectorTextField control={control} name='model' isRequired onNext={isSerialReported ? undefined : () => setFocus('serial')} />
      <DetectorTextField
        control={control}
        name='serial'
        autoCapitalize='characters'
        readOnly={isSerialReported}
        hint={isSerialReported ? t('detectors.form.serialReported') : undefined}
      />
      <SectionTitle title={t('detectors.form.unit')} />
      <UnitField control={control} />
    </>
  )
}

function DetectorTextField ({ control, name, isRequired = false, onNext, ...inputProps }) {
  const { t } = useTranslation()
  const { maxLength } = fieldLimits.DetectorInput[name]
  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } })

  function validateText (text) {
    const { length } = normalizeTypedText(text)
    if (isRequired && length === 0) return t(`detectors.form.${name}Required`)
    return length <= maxLength || t('detectors.form.tooLong', { maxLength })
  }

  return (
    <TextField
      ref={field.ref}
      label={t(`detectors.form.${name}`)}
      placeholder={t(`detectors.form.${name}Placeholder`)}
      value={field.value}
      error={fieldState.error?.message}
      autoCorrect={false}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={onNext}
      {...inputProps}
    />
  )
}

// No unit is preselected: a %BAC display recorded as mg/L would understate every reading fivefold.
function UnitField ({ control }) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  const { field, fieldState } = useController({ control, name: 'unit', rules: { required: t('detectors.form.unitRequired') } })
  const isTile = fontScale <= MAX_TILE_FONT_SCALE

  return (
    <>
      <View role='radiogroup' aria-label={t('detectors.form.unit')} style={[styles.options, isTile && styles.tiles]}>
        {UNITS.map(unit => (
          <OptionCard
            key={unit}
            isTile={isTile}
            icon={unit === 'mg_l_breath' ? 'weather-windy' : 'water-percent'}
            title={t(`common.unit.${unit}`)}
            subtitle={t(`detectors.form.unitDescription.${unit}`)}
            isSelected={field.value === unit}
            onPress={() => field.onChange(unit)}
          />
        ))}
      </View>
      {fieldState.error ? <FieldError message={fieldState.error.message} /> : <Hint text={t('detectors.form.unitHint')} />}
    </>
  )
}

const styles = StyleSheet.create({
  options: { gap: 12 },
  tiles: { flexDirection: 'row' }
})
