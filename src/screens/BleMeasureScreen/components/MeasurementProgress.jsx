import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Vibration, View } from 'react-native'

import { MEASUREMENT_TIMEOUT_MS, MeasurementPhase } from '../../../bluetooth'
import { formatDetectorName } from '../../../domain/detectors'
import { useAnnouncement, useNow } from '../../../hooks'
import { ListRow, RowGroup, Text } from '../../../ui'
import { BatteryBadge } from '../../components/DetectorStatusBadges'
import { MeasurementSteps } from './MeasurementSteps'
import { ProgressRing } from './ProgressRing'

const PHASE_APPEARANCES = {
  [MeasurementPhase.CONNECTING]: { step: 'connect', icon: 'bluetooth' },
  [MeasurementPhase.WARMING_UP]: { step: 'warmUp', icon: 'timer-sand' },
  [MeasurementPhase.READY]: { step: 'blow', icon: 'weather-windy' },
  [MeasurementPhase.BLOWING]: { step: 'blow', icon: 'weather-windy' },
  [MeasurementPhase.ANALYZING]: { step: 'analyze', icon: 'flask-outline' }
}

export function MeasurementProgress ({ detector, progress, deadlineMs }) {
  const { t } = useTranslation()
  const { phase, countdownSeconds, blowProgress, status } = progress
  const { step, icon } = PHASE_APPEARANCES[phase]
  const isConnected = phase !== MeasurementPhase.CONNECTING
  const title = t(`bluetooth.phase.${phase}.title`)
  const instruction = t(`bluetooth.phase.${phase}.instruction`, { context: blowProgress === null ? undefined : 'counted' })

  useAnnouncement(`${title}. ${instruction}`)
  // The driver cannot watch the screen while blowing, so a vibration marks the start and the end.
  useEffect(() => {
    if (step === 'blow' || step === 'analyze') Vibration.vibrate()
  }, [step])

  return (
    <View style={styles.container}>
      <ProgressRing
        icon={icon}
        title={title}
        fraction={phase === MeasurementPhase.READY ? 0 : blowProgress}
        countdownSeconds={phase === MeasurementPhase.WARMING_UP ? countdownSeconds : null}
        isEmphasized={phase === MeasurementPhase.READY}
      />
      <View style={styles.text}>
        <Text variant='lead' align='center'>{instruction}</Text>
        <TimeoutCountdown deadlineMs={deadlineMs} isVisible={step === 'connect' || step === 'blow'} />
      </View>
      <MeasurementSteps currentStep={step} />
      <RowGroup>
        <ListRow
          icon={isConnected ? 'bluetooth-connect' : 'bluetooth'}
          tone={isConnected ? 'primary' : 'neutral'}
          title={formatDetectorName(detector)}
          subtitle={t(isConnected ? 'bluetooth.connected' : 'bluetooth.connecting')}
          trailing={status.batteryPercent !== undefined && <BatteryBadge batteryPercent={status.batteryPercent} isShort />}
        />
      </RowGroup>
    </View>
  )
}

// Visible only while the driver has to act; otherwise it would read as the length of the wait. It keeps its space.
function TimeoutCountdown ({ deadlineMs, isVisible }) {
  const { t } = useTranslation()
  const nowMs = useNow(1000)
  const remainingMs = deadlineMs === null ? MEASUREMENT_TIMEOUT_MS : Math.max(deadlineMs - nowMs, 0)

  return (
    <Text aria-hidden={!isVisible} variant='small' color='mutedText' align='center' style={!isVisible && styles.hidden}>
      {t('bluetooth.secondsLeft', { count: Math.round(remainingMs / 1000) })}
    </Text>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  text: { gap: 8 },
  hidden: { opacity: 0 }
})
