import { normalizeTypedText } from '../domain/text'
import { decodeAscii } from './bytes'
import { DetectorError, DetectorErrorCode } from './errors'
import { runOperation, waitForDelay } from './operation'
import { findCharacteristic, openProtocolChannel } from './protocolChannel'
import { BATTERY_CHARACTERISTIC, SERIAL_CHARACTERISTIC } from './uuids'

// Android fails some connection attempts at random (GATT status 133).
const MAX_ATTEMPT_COUNT = 3
const RETRY_DELAY_MS = 700
// The platforms give no signal that a subscription is active, and an earlier reply would be lost.
const SUBSCRIPTION_DELAY_MS = 300

/**
 * Connects to `deviceId`, verifies its characteristics and serial, and passes
 * `{ name, serial, status, channel }` to `onConnected`. A failure before that call is retried.
 * The connection is held until `signal` aborts or it is lost, so the promise only ever rejects.
 */
export async function connectDetector (transport, { signal, ...options }) {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await runOperation(signal, (attempt) => attemptConnection(transport, attempt, options))
    } catch (error) {
      if (error.code !== DetectorErrorCode.CONNECTION_FAILED || attemptNumber === MAX_ATTEMPT_COUNT) throw error
    }
    await waitForDelay(signal, RETRY_DELAY_MS)
  }
}

async function attemptConnection (transport, { signal, fail }, { adapter, deviceId, expectedSerial, onConnected }) {
  let disconnectErrorCode = DetectorErrorCode.CONNECTION_FAILED
  const handleDisconnect = (cause) => fail(new DetectorError(disconnectErrorCode, { cause }))

  const connection = await transport.connect({ deviceId, signal, onDisconnect: handleDisconnect })
  const channel = openProtocolChannel({ connection, adapter, signal, onWriteError: handleDisconnect })
  await waitForDelay(signal, SUBSCRIPTION_DELAY_MS)

  const { serial = null, ...status } = {
    ...await readStandardCharacteristics(connection, adapter),
    ...await channel.requestStatus()
  }
  if (signal.aborted) return
  if (adapter.serialSource === 'protocol' && !serial) throw new DetectorError(DetectorErrorCode.CONNECTION_FAILED)
  verifySerial(serial, expectedSerial)

  disconnectErrorCode = DetectorErrorCode.CONNECTION_LOST
  onConnected({ name: connection.name, serial, status, channel })
}

async function readStandardCharacteristics (connection, adapter) {
  const fields = {}

  const serialCharacteristic = findCharacteristic(connection, SERIAL_CHARACTERISTIC)
  if (adapter.serialSource === 'gatt' && serialCharacteristic) {
    const text = decodeAscii(await connection.read(serialCharacteristic))
    // A fixed-length field is padded with NUL bytes.
    fields.serial = text.replace(/[^ -~]/g, '').trim() || null
  }

  const batteryCharacteristic = findCharacteristic(connection, BATTERY_CHARACTERISTIC)
  if (adapter.hasBatteryService && batteryCharacteristic) {
    const [batteryPercent] = await connection.read(batteryCharacteristic)
    if (batteryPercent <= 100) fields.batteryPercent = batteryPercent
  }

  return fields
}

function verifySerial (serial, expectedSerial) {
  const normalizedExpectedSerial = normalizeSerial(expectedSerial ?? '')
  if (serial && normalizedExpectedSerial && normalizeSerial(serial) !== normalizedExpectedSerial) {
    throw new DetectorError(DetectorErrorCode.WRONG_SERIAL)
  }
}

// An administrator may have typed the expected serial from the detector's label.
function normalizeSerial (serial) {
  return normalizeTypedText(serial).replace(/[\s:-]/g, '').toUpperCase()
}
