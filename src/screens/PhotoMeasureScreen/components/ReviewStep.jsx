import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { getCorrection, isSameValue } from '../../../domain/photoReading'
import { isReadingInRange } from '../../../domain/readings'
import { useAnnouncement } from '../../../hooks'
import { selectOrganization } from '../../../store/auth'
import { Banner, Button, Card, Hint, ReadingValue, Screen, Text } from '../../../ui'
import { LeaveConfirmation } from '../../components/LeaveConfirmation'
import { useRecordReading } from '../../components/useRecordReading'
import { DisplayViewfinder } from './DisplayViewfinder'
import { TypedValueStep } from './TypedValueStep'

const FAILED_READS_BEFORE_TYPING = 2

/** Shows the latest photo with the last of `recognizedValues`, until the driver confirms a value or retakes the photo. */
export function ReviewStep ({ header, capture: { photoUri, measuredAtMs }, recognizedValues, unit, isUnitOverridden, onRetake }) {
  const { t } = useTranslation()
  const thresholdMgL = useSelector(state => selectOrganization(state).threshold_mg_l)
  const { isSaving, saveReading } = useRecordReading()
  const isUsable = valueRaw => valueRaw !== null && isReadingInRange(valueRaw, unit)
  const recognizedValue = recognizedValues[recognizedValues.length - 1]
  const [value, setValue] = useState(isUsable(recognizedValue) ? recognizedValue : null)
  const [isTyping, setIsTyping] = useState(false)
  const startTyping = () => setIsTyping(true)

  function acceptTypedValue (typedValue) {
    setValue(typedValue)
    setIsTyping(false)
  }

  if (isTyping) {
    return (
      <TypedValueStep
        header={header}
        photoUri={photoUri}
        unit={unit}
        initialValue={value}
        onAccept={acceptTypedValue}
        onCancel={() => setIsTyping(false)}
      />
    )
  }

  const retakeProps = { icon: 'camera-retake-outline', label: t('photo.meter.retake'), onPress: onRetake }

  if (value === null) {
    const canTypeValue = recognizedValues.filter(valueRaw => !isUsable(valueRaw)).length >= FAILED_READS_BEFORE_TYPING
    const footer = (
      <>
        <Button {...retakeProps} />
        {canTypeValue && <Button variant='text' icon='pencil-outline' label={t('photo.meter.type')} onPress={startTyping} />}
      </>
    )
    return (
      <Screen header={header} footer={footer}>
        <DisplayViewfinder photoUri={photoUri} />
        <FailedReadBanner recognizedValue={recognizedValue} unit={unit} />
        {canTypeValue && <Hint text={t('photo.meter.typingNotice')} />}
      </Screen>
    )
  }

  const correction = getCorrection({ value, unit, recognizedValues, thresholdMgL })
  const reading = { valueRaw: value, unit, method: 'ocr', meterPhotoUri: photoUri, measuredAtMs, ...correction }
  const footer = (
    <>
      <Button label={t('photo.meter.confirm')} isLoading={isSaving} onPress={() => saveReading(reading)} />
      <Button variant='text' disabled={isSaving} {...retakeProps} />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <DisplayViewfinder photoUri={photoUri} />
      <ValueCard value={value} unit={unit} isTyped={!isSameValue(value, recognizedValue)} isLocked={isSaving} onCorrect={startTyping} />
      {isUnitOverridden && <Banner icon='swap-horizontal' message={t('photo.meter.unitOverridden')} />}
      <Text variant='small' color='mutedText' align='center'>
        {correction.ocrCorrected && correction.ocrRecognizedValue !== null
          ? t('photo.meter.originalValue', { value: correction.ocrRecognizedValue })
          : t('photo.meter.correctionNotice')}
      </Text>
      <LeaveConfirmation isEnabled={!isSaving} textKey='photo.meter.leave' />
    </Screen>
  )
}

function ValueCard ({ value, unit, isTyped, isLocked, onCorrect }) {
  const { t } = useTranslation()
  const label = t(isTyped ? 'photo.meter.valueTyped' : 'photo.meter.valueRead')
  useAnnouncement(`${label}: ${value} ${t(`common.unit.${unit}`)}`)

  return (
    <Card style={styles.valueCard}>
      <Text variant='small' color='mutedText' align='center'>{label}</Text>
      <ReadingValue value={value} unit={unit} />
      <Button variant='tonal' isCompact icon='pencil-outline' label={t('photo.meter.correct')} disabled={isLocked} onPress={onCorrect} />
    </Card>
  )
}

function FailedReadBanner ({ recognizedValue, unit }) {
  const { t } = useTranslation()
  const cause = recognizedValue === null ? 'unread' : 'outOfRange'
  const title = t(`photo.meter.${cause}Title`, { value: recognizedValue, unit: t(`common.unit.${unit}`) })
  useAnnouncement(title)

  return <Banner icon='alert-outline' title={title} message={t(`photo.meter.${cause}Message`)} />
}

const styles = StyleSheet.create({
  valueCard: { alignItems: 'center', gap: 6 }
})
