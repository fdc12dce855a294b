import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useDayFormat } from '../../../hooks'
import { selectIsSessionExpired } from '../../../store/auth'
import { retryCheck } from '../../../store/outbox'
import { Banner, Button, KeyValueRow, RowGroup } from '../../../ui'
import { SyncNotices } from '../../components/CheckNotices'
import { StatusRow } from '../../components/CheckRows'

export function DeliverySection ({ check }) {
  const { t } = useTranslation()
  const { formatShortTime } = useDayFormat()
  const { state, isRecordStored, nextAttemptAt, errorMessage } = check.sync

  return (
    <>
      <SyncNotices check={check} />
      {state === 'queued' && errorMessage && (
        <Banner icon='cloud-off-outline' title={t(isRecordStored ? 'history.details.photosNotSent' : 'history.details.notSent')} message={errorMessage} />
      )}
      <RowGroup>
        <StatusRow check={check} />
        {check.received_at && <KeyValueRow icon='inbox-arrow-down-outline' label={t('history.details.receivedAt')} value={formatShortTime(check.received_at)} />}
        {state === 'queued' && nextAttemptAt && <KeyValueRow icon='update' label={t('history.details.nextAttempt')} value={formatShortTime(nextAttemptAt)} />}
      </RowGroup>
    </>
  )
}

/** The step that gets an unsent check to the server. */
export function DeliveryButton ({ check }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const isExpired = useSelector(selectIsSessionExpired)
  if (isExpired) return <Button label={t('common.signInAgain')} onPress={() => navigation.navigate('SignIn')} />

  return (
    <Button
      label={t(check.sync.state === 'failed' ? 'common.retry' : 'common.sendNow')}
      isLoading={check.sync.state === 'uploading'}
      onPress={() => dispatch(retryCheck(check.id))}
    />
  )
}
