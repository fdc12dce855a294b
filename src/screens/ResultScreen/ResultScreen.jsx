import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Vibration } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useAnnouncement } from '../../hooks'
import { selectOrganization } from '../../store/auth'
import { leaveCheckFlow, submitCheck } from '../../store/checkFlow'
import { selectCheck } from '../../store/checks'
import { Button, CallAdministratorButton, Hint, KeyValueRow, RowGroup, Screen } from '../../ui'
import { RESULT_APPEARANCES } from '../components/checkAppearance'
import { DetectionBanner, SyncNotices } from '../components/CheckNotices'
import { DetectorNameRow, DisplayValueRow, LimitRow, LocationRow, StatusRow, VehicleRow } from '../components/CheckRows'
import { ResultHero } from './components/ResultHero'

const VIBRATION_PATTERNS_MS = { not_detected: [0, 120], detected: [0, 400, 150, 400, 150, 400] }

export function ResultScreen ({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const check = useSelector(state => selectCheck(state, route.params.checkId))
  const hasContactPhone = useSelector(state => Boolean(selectOrganization(state)?.contact_phone))
  useResultAnnouncement(check)

  useEffect(() => navigation.addListener('beforeRemove', () => { dispatch(leaveCheckFlow()) }), [dispatch, navigation])

  const { state: syncState, isHeld, isSaved, isRecordStored } = check.sync
  const isDetected = check.result === 'detected'
  const isCallOffered = isDetected && hasContactPhone
  const hasFacePhoto = check.photos.face === 'pending' || check.photos.face === 'stored'

  const footer = isHeld
    ? <Button label={t('result.submit')} onPress={() => dispatch(submitCheck(check.id))} />
    : (
      <>
        {isCallOffered && <CallAdministratorButton variant={isRecordStored ? 'outlined' : 'danger'} />}
        <Button variant={isCallOffered ? 'text' : 'primary'} label={t('common.done')} onPress={() => navigation.popToTop()} />
      </>
      )

  return (
    <Screen hero={<ResultHero check={check} />} heroColor={RESULT_APPEARANCES[check.result].fillColor} footer={footer}>
      {isDetected && <DetectionBanner check={check} />}
      <SyncNotices check={check} />
      <RowGroup>
        {!isHeld && <StatusRow check={check} />}
        <VehicleRow check={check} />
        {!isDetected && <DetectorNameRow check={check} />}
        {check.unit !== 'mg_l_breath' && <DisplayValueRow check={check} />}
        <LocationRow check={check} />
        {isHeld && (
          <KeyValueRow icon='account-outline' label={t('result.facePhoto')} value={t(hasFacePhoto ? 'result.photoTaken' : 'result.photoNotTaken')} />
        )}
        {!isDetected && <LimitRow check={check} />}
      </RowGroup>
      {!isDetected && !isHeld && isSaved && syncState === 'queued' && <Hint icon='content-save-check-outline' text={t('result.willSend')} />}
    </Screen>
  )
}

/** Vibrates and announces the result, and again if the server changes it. */
function useResultAnnouncement ({ result, value_mg_l: value }) {
  const { t } = useTranslation()
  useAnnouncement(t(`result.announcement.${result}`, { value }))
  useEffect(() => { Vibration.vibrate(VIBRATION_PATTERNS_MS[result]) }, [result])
}
