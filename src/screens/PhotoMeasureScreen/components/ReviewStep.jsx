import Big from 'big.js'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Banner, Button, Card, Hint, ReadingValue, Screen, Text } from '../../../ui'
import { useAnnouncement } from '../../components/useAnnouncement'
import { useRecordReading } from '../../components/useRecordReading'
import { DisplayViewfinder } from './DisplayViewfinder'
import { TypedValueStep } from './TypedValueStep'

/** Shows a photo with the value read from it, until the driver confirms a value or retakes the photo. */
export function ReviewStep ({ header, capture, unit, canTypeValue, onRetake }) {
  const { t } = useTranslation()
  const { photoUri, recognizedValue, isUsable } = capture
  const { isSaving, saveReading } = useRecordReading()
  const [value, setValue] = useState(isUsable ? recognizedValue : null)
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

  const isCorrected = recognizedValue === null || !Big(value).eq(recognizedValue)
  const reading = { valueRaw: value, unit, method: 'ocr', ocrCorrected: isCorrected, ocrRecognizedValue: recognizedValue, meterPhotoUri: photoUri }
  const footer = (
    <>
      <Button label={t('photo.meter.confirm')} isLoading={isSaving} onPress={() => saveReading(reading)} />
      <Button variant='text' disabled={isSaving} {...retakeProps} />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <DisplayViewfinder photoUri={photoUri} />
      <ValueCard value={value} unit={unit} isCorrected={isCorrected} isLocked={isSaving} onCorrect={startTyping} />
      <Text variant='small' color='mutedText' align='center'>
        {isCorrected && recognizedValue !== null && `${t('photo.meter.originalValue', { value: recognizedValue })} `}
        {t('photo.meter.correctionNotice')}
      </Text>
    </Screen>
  )
}

function ValueCard ({ value, unit, isCorrected, isLocked, onCorrect }) {
  const { t } = useTranslation()
  const label = t(isCorrected ? 'photo.meter.valueTyped' : 'photo.meter.valueRead')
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
