import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useDayFormat } from '../../../hooks'
import { selectIsDeactivated, selectIsSessionExpired } from '../../../store/auth'
import { selectChecks } from '../../../store/checks'
import { selectOutboxSummary, sendNow } from '../../../store/outbox'
import { Banner, Card, Icon, Text } from '../../../ui'

/** Shows the count of unsent checks with the step that sends them, or that everything is sent. */
export function OutboxStatus () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { formatShortTime } = useDayFormat()
  const { unsentCount, queuedCount, failedCount, unsavedCount, isUploading, nextAttemptAt } = useSelector(selectOutboxSummary)
  const isExpired = useSelector(selectIsSessionExpired)
  const isDeactivated = useSelector(selectIsDeactivated)
  const checks = useSelector(selectChecks)
  const signInAction = { label: t('common.signInAgain'), onPress: () => navigation.navigate('SignIn') }

  if (isDeactivated) {
    const message = t('home.deactivatedMessage', { count: unsentCount })
    return <Banner tone='danger' icon='account-off-outline' title={t('home.deactivated')} message={message} action={signInAction} />
  }
  if (unsentCount === 0 && isExpired) {
    return <Banner icon='lock-clock' title={t('home.sessionExpired')} message={t('home.sessionExpiredMessage')} action={signInAction} />
  }
  if (unsentCount === 0) {
    return checks.length > 0 && (
      <Card style={styles.sentCard}>
        <Icon name='cloud-check-outline' size={22} color='success' />
        <Text variant='label' style={styles.sentTitle}>{t('home.allSent')}</Text>
        <Text variant='small' color='mutedText' align='right' style={styles.sentTime}>{formatShortTime(checks[0].received_at)}</Text>
      </Card>
    )
  }

  function getMessage () {
    if (unsavedCount > 0) return t('home.unsaved')
    if (isExpired) return t('home.paused')
    if (isUploading) return t('home.sending')
    if (failedCount > 0) return t('home.refused', { count: failedCount })
    return nextAttemptAt ? t('home.nextTry', { time: formatShortTime(nextAttemptAt) }) : t('home.savedHere')
  }

  function openFailedCheck () {
    navigation.navigate('CheckDetails', { checkId: checks.find(check => check.sync.state === 'failed').id })
  }

  function getAction () {
    if (isExpired) return signInAction
    if (queuedCount === 0) return { label: t('home.review'), onPress: openFailedCheck }
    return { label: t('common.sendNow'), isLoading: isUploading, onPress: () => dispatch(sendNow()) }
  }

  const hasError = unsavedCount > 0 || failedCount > 0
  return (
    <Banner
      tone={hasError ? 'danger' : 'warning'}
      icon={hasError ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={t('home.unsent', { count: unsentCount })}
      message={getMessage()}
      action={getAction()}
    />
  )
}

const styles = StyleSheet.create({
  sentCard: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center' },
  sentTitle: { flexGrow: 1, flexShrink: 1 },
  sentTime: { flexShrink: 1 }
})
