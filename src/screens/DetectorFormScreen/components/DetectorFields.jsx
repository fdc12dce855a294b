import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import fieldLimits from '../../../api/fieldLimits.json'
import { normalizeTypedText } from '../../../domain/text'
import { FieldError, Hint, OptionTiles, SectionTitle, TextField } from '../../../ui'

const UNIT_ICONS = { mg_l_breath: 'weather-windy', percent_bac: 'water-percent' }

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
  const { field, fieldState } = useController({ control, name: 'unit', rules: { required: t('detectors.form.unitRequired') } })
  const options = Object.entries(UNIT_ICONS).map(([unit, icon]) => (
    { id: unit, icon, title: t(`common.unit.${unit}`), subtitle: t(`detectors.form.unitDescription.${unit}`) }
  ))

  return (
    <>
      {fieldState.error ? <FieldError message={fieldState.error.message} /> : <Hint text={t('detectors.form.unitHint')} />}
      <OptionTiles label={t('detectors.form.unit')} options={options} selectedId={field.value} onSelect={field.onChange} />
    </>
  )
}
