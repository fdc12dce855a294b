import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { getErrorMessage, NetworkError } from '../../../api'
import { useIsCompactHeight } from '../../../hooks'
import { Banner, ErrorBanner, IconButton, Logo, Screen, Text } from '../../../ui'

const HERO_HEIGHT_RATIO = 0.3

/** The frame of both steps. It can be closed when it was opened over Home after the session expired. */
export function SignInLayout ({ title, intro, footer, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { height } = useWindowDimensions()
  const isCompact = useIsCompactHeight()

  const hero = (
    <View style={[styles.hero, isCompact ? styles.compactHero : { minHeight: height * HERO_HEIGHT_RATIO }]}>
      {navigation.canGoBack() && (
        <IconButton icon='close' color='onHeader' label={t('common.close')} onPress={() => navigation.goBack()} style={styles.closeButton} />
      )}
      <Logo size={isCompact ? 40 : 64} />
      <Text variant='display' color='onHeader' style={!isCompact && styles.appName}>{t('common.appName')}</Text>
      {!isCompact && <Text color='onHeaderMuted'>{t('signIn.tagline')}</Text>}
    </View>
  )

  return (
    <Screen hero={hero} footer={<View style={styles.footer}>{footer}</View>} contentStyle={styles.content}>
      <View style={styles.heading}>
        <Text role='heading' variant='title'>{title}</Text>
        <Text color='mutedText'>{intro}</Text>
      </View>
      {children}
    </Screen>
  )
}

/** Shows a failed request that is not the fault of one field. */
export function RequestErrorBanner ({ error, action }) {
  const { t } = useTranslation()
  return error instanceof NetworkError
    ? <Banner tone='danger' icon='cloud-off-outline' title={t('signIn.offline')} message={t('signIn.offlineMessage')} action={action} />
    : <ErrorBanner message={getErrorMessage(error)} action={action} />
}

const styles = StyleSheet.create({
  hero: { padding: 24, paddingBottom: 36, justifyContent: 'flex-end' },
  compactHero: { paddingTop: 16, paddingBottom: 20, gap: 4 },
  closeButton: { position: 'absolute', top: 8, right: 8 },
  appName: { marginTop: 16 },
  content: { padding: 24, paddingTop: 28, gap: 16 },
  heading: { gap: 6 },
  footer: { paddingHorizontal: 8 }
})
