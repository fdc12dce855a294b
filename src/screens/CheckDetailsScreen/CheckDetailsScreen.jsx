import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDateTime } from '../../domain/time'
import { useTimeZone } from '../../hooks'
import { selectCheck } from '../../store/checks'
import { Card, EmptyState, Header, KeyValueRow, ReadingValue, RowGroup, Screen, SectionTitle, StatusBadge } from '../../ui'
import { RESULT_APPEARANCES } from '../components/checkAppearance'
import { DetectorNameRow, DisplayValueRow, LimitRow, LocationRow, VehicleRow } from '../components/CheckRows'
import { CheckPhotos } from './components/CheckPhotos'
import { DeliveryButton, DeliverySection } from './components/DeliverySection'

export function CheckDetailsScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const check = useSelector(state => selectCheck(state, route.params.checkId))

  if (!check) {
    return (
      <Screen header={<Header title={t('history.title')} onBack={() => navigation.goBack()} />}>
        <EmptyState icon='history' message={t('history.details.notFound')} action={{ label: t('common.back'), onPress: () => navigation.goBack() }} />
      </Screen>
    )
  }

  const { icon, tone } = RESULT_APPEARANCES[check.result]
  const correction = check.ocr_recognized_value
    ? t('history.details.recognizedValue', { value: check.ocr_recognized_value })
    : t('history.details.typedValue')

  return (
    <Screen
      header={<Header title={t(`common.checkTitle.${check.type}`)} subtitle={formatDateTime(check.measured_at, timeZone)} onBack={() => navigation.goBack()} />}
      footer={check.sync.state !== 'sent' && <DeliveryButton check={check} />}
    >
      <Card style={styles.summary}>
        <StatusBadge icon={icon} tone={tone} label={t(`common.result.${check.result}`)} />
        <ReadingValue value={check.value_mg_l} color={check.result === 'detected' ? 'danger' : 'text'} />
      </Card>
      <DeliverySection check={check} />
      <SectionTitle title={t('history.details.measurement')} />
      <RowGroup>
        <VehicleRow check={check} />
        <DetectorNameRow check={check} />
        {check.unit !== 'mg_l_breath' && <DisplayValueRow check={check} />}
        {check.ocr_corrected && <KeyValueRow icon='pencil-outline' label={t('history.details.corrected')} value={correction} />}
        <LocationRow check={check} />
        <LimitRow check={check} />
      </RowGroup>
      <SectionTitle title={t('history.details.photos')} />
      <CheckPhotos check={check} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: 20, alignItems: 'center', gap: 6 }
})
