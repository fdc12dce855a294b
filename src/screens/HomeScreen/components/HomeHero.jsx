import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatDate } from '../../../domain/time'
import { useDayFormat, useTimeZone } from '../../../hooks'
import { selectUser } from '../../../store/auth'
import { Button, IconButton, Logo, Text } from '../../../ui'

export function HomeHero ({ nextAction, nowMs }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeZone = useTimeZone()
  const { formatShortTime } = useDayFormat()
  const driverName = useSelector(state => selectUser(state)?.display_name)
  const { status, type, window } = nextAction
  const headlineValues = window && {
    check: t(`common.checkTitle.${type}`),
    time: formatShortTime(status === 'upcoming' ? window.opens_at : window.closes_at)
  }

  return (
    <View style={styles.hero}>
      <View style={styles.bar}>
        <Logo size={28} />
        <Text variant='title' color='onHeader' style={styles.appName}>{t('common.appName')}</Text>
        <IconButton icon='cog-outline' color='onHeader' label={t('home.settings')} onPress={() => navigation.navigate('Settings')} />
      </View>
      <Text variant='small' color='onHeaderMuted' numberOfLines={2}>{`${formatDate(nowMs, timeZone)} · ${driverName}`}</Text>
      <Text role='heading' variant='headline' color='onHeader' style={styles.headline}>{t(`home.nextAction.${status}`, headlineValues)}</Text>
      <Button variant='inverse' icon='weather-windy' label={t('home.startCheck')} onPress={() => navigation.navigate('CheckSetup')} />
    </View>
  )
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: 16, paddingBottom: 20 },
  bar: { marginRight: -12, marginBottom: 6, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 10 },
  appName: { flex: 1 },
  headline: { marginTop: 2, marginBottom: 16, paddingRight: 40 }
})
