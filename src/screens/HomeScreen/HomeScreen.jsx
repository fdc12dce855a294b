import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { getNextAction } from '../../domain/nextAction'
import { getDateKey } from '../../domain/time'
import { usePullToRefresh, useSchedule } from '../../hooks'
import { refreshAll } from '../../store/refresh'
import { selectHasReservationsForDate } from '../../store/reservations'
import { CallAdministratorButton, Screen, SectionTitle } from '../../ui'
import { DetectionBanner } from '../components/CheckNotices'
import { HomeHero } from './components/HomeHero'
import { OutboxStatus } from './components/OutboxStatus'
import { TakeHomeCard } from './components/TakeHomeCard'
import { TodayReservations } from './components/TodayReservations'

export function HomeScreen () {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const refresh = usePullToRefresh(() => dispatch(refreshAll()))
  const schedule = useSchedule()
  const dateKey = getDateKey(schedule.nowMs, schedule.timeZone)
  const isTodayLoaded = useSelector(state => selectHasReservationsForDate(state, dateKey))
  const nextAction = getNextAction(schedule)
  const detectedCheck = nextAction.check
  // "No checks due" would be a guess while today's reservations are unknown.
  const shownAction = nextAction.status === 'none' && !isTodayLoaded ? { status: 'unknown' } : nextAction

  return (
    <Screen hero={<HomeHero nextAction={shownAction} nowMs={schedule.nowMs} />} refresh={refresh}>
      {detectedCheck && <DetectionBanner check={detectedCheck} />}
      {detectedCheck && !detectedCheck.sync.isRecordStored && <CallAdministratorButton />}
      <OutboxStatus />
      <SectionTitle title={t('home.reservations')} />
      <TodayReservations schedule={schedule} dateKey={dateKey} isLoaded={isTodayLoaded} />
      <TakeHomeCard />
    </Screen>
  )
}
