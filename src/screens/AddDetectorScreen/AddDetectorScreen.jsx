import { useTranslation } from 'react-i18next'

import { Header, Hint, ListRow, RowGroup, Screen, SectionTitle } from '../../ui'

export function AddDetectorScreen ({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen header={<Header title={t('detectors.add')} onClose={navigation.goBack} />}>
      <SectionTitle title={t('detectors.choose.title')} />
      <KindOption kind='ble' icon='bluetooth' onPress={() => navigation.navigate('PairDetector')} />
      <KindOption kind='standalone' icon='camera-outline' onPress={() => navigation.navigate('DetectorForm', { kind: 'standalone' })} />
      <Hint text={t('detectors.choose.hint')} />
    </Screen>
  )
}

function KindOption ({ kind, icon, onPress }) {
  const { t } = useTranslation()

  return (
    <RowGroup>
      <ListRow
        icon={icon}
        title={t(`detectors.choose.${kind}.title`)}
        subtitle={t(`detectors.choose.${kind}.message`)}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  )
}
