import { DetectorError, DetectorErrorCode } from '../../src/bluetooth/errors'
import { FAULTS } from './faults'

const NOTIFICATION_LENGTH = 20
const REPLY_DELAY_MS = 40
const OTHER_SERIAL = '100000000099'

// Each step waits `delayMs` after the previous one.
const MEASUREMENT_STEPS = [
  { stage: 'warming_up', countdownSeconds: 3, delayMs: 200 },
  { stage: 'warming_up', countdownSeconds: 2, delayMs: 1000 },
  { stage: 'warming_up', countdownSeconds: 1, delayMs: 1000 },
  { stage: 'ready', delayMs: 1000 },
  { stage: 'blowing', countdownSeconds: 4, delayMs: 1500 },
  { stage: 'blowing', countdownSeconds: 3, delayMs: 1000 },
  { stage: 'blowing', countdownSeconds: 2, delayMs: 1000 },
  { stage: 'blowing', countdownSeconds: 1, delayMs: 1000 },
  { stage: 'analyzing', delayMs: 1000 },
  { stage: 'result', delayMs: 1500 }
]

/**
 * One connection to a simulated peripheral.
 *
 * @param {object} options
 * @param {() => { faultId: string|null, valueMgL: string }} options.getSettings Read at each step.
 * @param {(delayMs: number, callback: () => void) => void} options.schedule Stops when the connection ends.
 * @param {() => void} options.disconnect Ends the connection from the peripheral's side.
 * @returns {import('../../src/bluetooth/transport').Connection}
 */
export function createSimulatedConnection ({ peripheral, getSettings, schedule, disconnect }) {
  const { faultId: initialFaultId } = getSettings()
  const firmware = peripheral.createFirmware({ serial: initialFaultId === 'wrong_serial' ? OTHER_SERIAL : peripheral.serial })
  const characteristics = initialFaultId === 'unsupported_detector' ? [] : firmware.characteristics
  let onNotification = null

  function getCharacteristic (uuid, property) {
    const characteristic = characteristics.find((candidate) => candidate.uuid === uuid && candidate[property])
    if (characteristic) return characteristic
    throw new DetectorError(DetectorErrorCode.CONNECTION_FAILED, { cause: `Characteristic ${uuid} lacks ${property}` })
  }

  function notify (bytes) {
    for (let index = 0; index < bytes.length; index += NOTIFICATION_LENGTH) {
      onNotification?.(Uint8Array.from(bytes.slice(index, index + NOTIFICATION_LENGTH)))
    }
  }

  function injectFault (faultId) {
    if (faultId === 'connection_lost') disconnect()
    else if (faultId !== 'timeout') notify(firmware.faultFrames[faultId])
  }

  function scheduleSteps ([{ stage, countdownSeconds, delayMs }, ...remainingSteps]) {
    schedule(delayMs, () => {
      const { faultId, valueMgL } = getSettings()
      if (FAULTS.some((fault) => fault.id === faultId && fault.stage === stage)) return injectFault(faultId)
      if (stage === 'result') return notify(firmware.encodeResult(valueMgL))
      notify(firmware.encodeStage(stage, countdownSeconds))
      scheduleSteps(remainingSteps)
    })
  }

  return {
    name: peripheral.name,
    characteristics: characteristics.map(({ serviceUuid, uuid, isWritableWithResponse = false, isWritableWithoutResponse = false }) => (
      { serviceUuid, uuid, isWritableWithResponse, isWritableWithoutResponse }
    )),

    read: async ({ uuid }) => getCharacteristic(uuid, 'value').value,

    async write ({ uuid }, bytes, { withResponse }) {
      getCharacteristic(uuid, withResponse ? 'isWritableWithResponse' : 'isWritableWithoutResponse')
      const { reply, startsMeasurement } = firmware.handleRequest(bytes)
      if (reply) schedule(REPLY_DELAY_MS, () => notify(reply))
      if (startsMeasurement) scheduleSteps(MEASUREMENT_STEPS)
    },

    subscribe ({ uuid }, listener) {
      getCharacteristic(uuid, 'isNotifiable')
      onNotification = listener
    }
  }
}
