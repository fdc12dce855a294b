import { useTranslation } from 'react-i18next'

import { Header, Hint, ListRow, RowGroup, Screen, SectionTitle } from '../../ui'
import { DETECTOR_KIND_ICONS } from '../components/checkAppearance'

export function AddDetectorScreen ({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen header={<Header title={t('detectors.add')} onClose={navigation.goBack} />}>
      <SectionTitle title={t('detectors.choose.title')} />
      <KindOption kind='ble' onPress={() => navigation.navigate('PairDetector')} />
      <KindOption kind='standalone' onPress={() => navigation.navigate('DetectorForm', { kind: 'standalone' })} />
      <Hint text={t('detectors.choose.hint')} />
    </Screen>
  )
}

function KindOption ({ kind, onPress }) {
  const { t } = useTranslation()

  return (
    <RowGroup>
      <ListRow
        icon={DETECTOR_KIND_ICONS[kind]}
        title={t(`detectors.choose.${kind}.title`)}
        subtitle={t(`detectors.choose.${kind}.message`)}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  )
}
