import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Vibration } from 'react-native'
import { useDispatch } from 'react-redux'

import { MEASUREMENT_TIMEOUT_MS, MeasurementPhase } from '../../bluetooth'
import { useServices } from '../../services'
import { saveDetectorStatus } from '../../store/detectors'
import { useDetectorOperation } from '../components/useDetectorOperation'
import { useRecordReading } from '../components/useRecordReading'

const INITIAL_PROGRESS = { phase: MeasurementPhase.CONNECTING, countdownSeconds: null, blowProgress: null, status: {} }

/** Measures with the paired detector as soon as the screen opens, and records the reading. */
export function useBleMeasurement (detectorId, pairing) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { bleDetector } = useServices()
  const { isSaving, saveReading } = useRecordReading()
  const [progress, setProgress] = useState(INITIAL_PROGRESS)
  const [deadlineMs, setDeadlineMs] = useState(null)

  const runMeasurement = useCallback(async signal => {
    function saveStatus (status) {
      if (Object.keys(status).length > 0) dispatch(saveDetectorStatus({ detectorId, status }))
    }

    let latestStatus = {}
    function handleProgress (nextProgress) {
      latestStatus = nextProgress.status
      setProgress(nextProgress)
    }

    setDeadlineMs(Date.now() + MEASUREMENT_TIMEOUT_MS)
    let reading
    try {
      const { adapterId, deviceId, serial } = pairing
      reading = await bleDetector.measureBreath({ adapterId, deviceId, expectedSerial: serial, signal, onProgress: handleProgress })
    } catch (error) {
      saveStatus(latestStatus)
      setProgress(INITIAL_PROGRESS)
      throw error
    }

    // `signal` is not consulted from here on: a reading that has arrived is recorded even after an abort.
    await saveReading({ valueRaw: reading.value, unit: reading.unit, method: 'ble' })
    saveStatus(reading.status)
    Vibration.vibrate()
    AccessibilityInfo.announceForAccessibility(t('bluetooth.readingTaken'))
  }, [bleDetector, detectorId, dispatch, pairing, saveReading, t])

  return { ...useDetectorOperation(runMeasurement), progress, deadlineMs, isSaving }
}
