import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Header } from '../../ui'

/** The header of the measurement step, by Bluetooth or by photo. */
export function MeasureHeader ({ checkType }) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return <Header title={t(`common.checkTitle.${checkType}`)} step={2} onBack={navigation.goBack} />
}
