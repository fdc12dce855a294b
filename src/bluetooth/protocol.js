import moment from 'moment'
import { MeasurementPhase } from './phases'

/**
 * @typedef {{ type: 'phase', phase: string, countdownSeconds?: number }
 *   | { type: 'reading', value: string, unit: 'mg_l_breath'|'percent_bac' }
 *   | { type: 'error', errorCode: string }
 *   | { type: 'device_status', serial?: string, batteryPercent?: number, useCount?: number, calibrationDate?: string }} ProtocolEvent
 *
 * @typedef {object} Protocol The state of one connection.
 * @property {() => Iterable<Uint8Array>} createStatusRequests Each request is answered by one `device_status` event.
 * @property {() => { writes: Uint8Array[] }} startMeasurement
 * @property {(bytes: Uint8Array) => { events: ProtocolEvent[], writes: Uint8Array[] }} handleNotification Never throws.
 */

export function createPhaseEvent (phase, countdownSeconds) {
  return countdownSeconds === undefined ? { type: 'phase', phase } : { type: 'phase', phase, countdownSeconds }
}

export function createReadingEvent (value, unit) {
  return { type: 'reading', value, unit }
}

export function createErrorEvent (errorCode) {
  return { type: 'error', errorCode }
}

export function createStatusEvent (fields) {
  return { type: 'device_status', ...fields }
}

/** Omits a date that is not a real YYYYMMDD date. A detector that was never calibrated sends zeros. */
export function createCalibrationEvent (dateDigits) {
  const date = moment.utc(dateDigits, 'YYYYMMDD', true)
  return createStatusEvent(date.isValid() ? { calibrationDate: date.format('YYYY-MM-DD') } : {})
}

/**
 * Wraps a protocol so that it yields at most one outcome (a reading or an error), and a reading
 * only after a warm-up or ready phase and then a blow, all following `startMeasurement`. Detectors
 * repeat their previous result, and may still be analyzing the blow of a cancelled measurement.
 *
 * @param {Protocol} protocol
 * @returns {Protocol}
 */
export function guardProtocol (protocol) {
  let isMeasuring = false
  let isTestStarted = false
  let hasBreathSample = false

  function acceptPhase (phase) {
    const isSamplePhase = phase === MeasurementPhase.BLOWING || phase === MeasurementPhase.ANALYZING
    if (isSamplePhase && !isTestStarted) return false
    isTestStarted = true
    hasBreathSample = isSamplePhase
    return true
  }

  function acceptEvent (event) {
    if (event.type === 'device_status') return true
    if (!isMeasuring) return false
    if (event.type === 'phase') return acceptPhase(event.phase)
    if (event.type === 'reading' && !hasBreathSample) return false
    isMeasuring = false
    return true
  }

  return {
    createStatusRequests: protocol.createStatusRequests,

    startMeasurement () {
      isMeasuring = true
      isTestStarted = false
      hasBreathSample = false
      return protocol.startMeasurement()
    },

    handleNotification (bytes) {
      const { events, writes } = protocol.handleNotification(bytes)
      return { events: events.filter(acceptEvent), writes }
    }
  }
}
