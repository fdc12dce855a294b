import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { Logo } from '../../ui'

/** Continues the native launch screen while stored data is read. */
export function LaunchScreen () {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.screen}>
      <Logo size={96} />
    </View>
  )
}

function createStyles ({ colors }) {
  return { screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header } }
}
