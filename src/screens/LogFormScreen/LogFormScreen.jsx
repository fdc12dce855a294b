import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { isLogEditable } from '../../domain/drivingLog'
import { formatDate } from '../../domain/time'
import { useTimeZone } from '../../hooks'
import { closeLog, openLog, refreshLog, selectIsLogPlanOn, selectLog } from '../../store/logs'
import { EmptyState, Header, Screen } from '../../ui'
import { LogEditor } from './components/LogEditor'
import { LogSummary } from './components/LogSummary'

export function LogFormScreen ({ navigation, route }) {
  const { logId } = route.params
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const timeZone = useTimeZone()
  const isLogPlanOn = useSelector(selectIsLogPlanOn)
  const log = useSelector(state => selectLog(state, logId))
  const handleBack = () => navigation.goBack()

  useEffect(() => {
    dispatch(openLog(logId))
    dispatch(refreshLog(logId))
    return () => { dispatch(closeLog(logId)) }
  }, [dispatch, logId])

  if (!isLogPlanOn || !log) {
    const reason = isLogPlanOn ? 'missing' : 'planOff'
    return (
      <Screen header={<Header title={t('logs.form.title')} onBack={handleBack} />}>
        <EmptyState
          icon='notebook-remove-outline'
          tone='neutral'
          title={t(`logs.${reason}.title`)}
          message={t(`logs.${reason}.message`)}
          action={{ label: t('common.close'), onPress: handleBack }}
        />
      </Screen>
    )
  }

  const subtitle = t('logs.trip', { vehicle: log.vehicle.name, date: formatDate(log.reservation.start_at, timeZone) })
  const header = <Header title={t('logs.form.title')} subtitle={subtitle} onBack={handleBack} />
  return isLogEditable(log) ? <LogEditor log={log} header={header} /> : <LogSummary log={log} header={header} />
}
