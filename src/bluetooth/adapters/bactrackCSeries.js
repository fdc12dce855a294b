// BACtrack C6 and C8. Each notification is one frame, with no checksum.
// Status frame: 80 | state | seconds left | value (uint16 BE) | unknown
import Big from 'big.js'
import { readUint16BE, readUint16LE } from '../bytes'
import { DetectorErrorCode } from '../errors'
import { MeasurementPhase } from '../phases'
import { createErrorEvent, createPhaseEvent, createReadingEvent, createStatusEvent, guardProtocol } from '../protocol'

const ADVERTISED_SERVICE_UUID = 'd12efff0-1243-47a9-952c-f962382d49bb'
const CHARACTERISTIC_UUID = '862bfff1-7d59-4359-8b59-a96db28bc679'
const UNIT = 'percent_bac'
const MODEL_BY_SERIAL_PREFIX = { 0: 'C6', 1: 'C8' }

const START_REQUEST = Uint8Array.of(0x00, 0x01)
const BATTERY_REQUEST = Uint8Array.of(0x08)
const USE_COUNT_SETTING = 0x0a
const USE_COUNT_REQUEST = Uint8Array.of(0x05, USE_COUNT_SETTING)

const FrameType = { STATUS: 0x80, SETTING: 0x85, BATTERY: 0x88 }
const STATUS_FRAME_LENGTH = 6
const State = { WARMING_UP: 0x01, READY: 0x02, BLOWING: 0x03, BLOW_ENDED: 0x04, ANALYZING: 0x05, RESULT: 0x06 }

const ERROR_CODE_BY_STATE = {
  0x07: DetectorErrorCode.NO_BLOW,
  0x08: DetectorErrorCode.WEAK_BLOW,
  0x09: DetectorErrorCode.SENSOR_ERROR,
  0x0a: DetectorErrorCode.LOW_BATTERY,
  0x0b: DetectorErrorCode.TEMPERATURE_OUT_OF_RANGE,
  0x0c: DetectorErrorCode.TEMPERATURE_OUT_OF_RANGE,
  // Cancelled on the detector. `CANCELLED` is reserved for the caller's own abort.
  0x0d: DetectorErrorCode.NO_BLOW,
  0x0e: DetectorErrorCode.CALIBRATION_NEEDED,
  0x0f: DetectorErrorCode.OVER_RANGE
}

// The maker defines four voltage levels. Each percentage only stands for its level.
const BATTERY_LEVELS = [
  { minimumMillivolts: 1300, batteryPercent: 100 },
  { minimumMillivolts: 1150, batteryPercent: 60 },
  { minimumMillivolts: 1050, batteryPercent: 20 },
  { minimumMillivolts: 0, batteryPercent: 5 }
]

function decodeStatus (frame) {
  const [, state, countdownSeconds] = frame
  switch (state) {
    case State.WARMING_UP:
      return [createPhaseEvent(MeasurementPhase.WARMING_UP, countdownSeconds)]
    case State.READY:
      return [createPhaseEvent(MeasurementPhase.READY)]
    case State.BLOWING:
      return [createPhaseEvent(MeasurementPhase.BLOWING, countdownSeconds)]
    case State.BLOW_ENDED:
    case State.ANALYZING:
      return [createPhaseEvent(MeasurementPhase.ANALYZING)]
    case State.RESULT:
      // Every other state repeats the previous result in bytes 3-4.
      return [createReadingEvent(Big(readUint16BE(frame, 3)).div(1000).toFixed(3), UNIT)]
    default:
      return state in ERROR_CODE_BY_STATE ? [createErrorEvent(ERROR_CODE_BY_STATE[state])] : []
  }
}

// The 17-byte frames of type 0x81 are ignored, as in the maker's SDK: they are nonzero for a sober blow.
function decodeFrame (frame) {
  if (frame[0] === FrameType.STATUS && frame.length === STATUS_FRAME_LENGTH) return decodeStatus(frame)

  if (frame[0] === FrameType.BATTERY && frame.length >= 3) {
    const millivolts = readUint16LE(frame, 1)
    const { batteryPercent } = BATTERY_LEVELS.find((level) => millivolts >= level.minimumMillivolts)
    return [createStatusEvent({ batteryPercent })]
  }

  if (frame[0] === FrameType.SETTING && frame[1] === USE_COUNT_SETTING && frame.length >= 4) {
    return [createStatusEvent({ useCount: readUint16LE(frame, 2) })]
  }

  return []
}

/** @type {import('.').DetectorAdapter} */
export const bactrackCSeriesAdapter = {
  id: 'bactrack-c-series',
  maker: 'BACtrack',
  models: Object.values(MODEL_BY_SERIAL_PREFIX),
  unit: UNIT,
  serviceUuid: '862bfff0-7d59-4359-8b59-a96db28bc679',
  writeCharacteristicUuid: CHARACTERISTIC_UUID,
  notifyCharacteristicUuid: CHARACTERISTIC_UUID,
  prefersWriteWithResponse: true,
  serialSource: 'gatt',
  hasBatteryService: false,
  matchesAdvertisement: ({ serviceUuids }) => serviceUuids.includes(ADVERTISED_SERVICE_UUID),
  identifyModel: ({ serial }) => MODEL_BY_SERIAL_PREFIX[serial?.[0]],
  createProtocol: () => guardProtocol({
    createStatusRequests: () => [BATTERY_REQUEST, USE_COUNT_REQUEST],
    startMeasurement: () => ({ writes: [START_REQUEST] }),
    handleNotification: (bytes) => ({ events: decodeFrame(bytes), writes: [] })
  })
}
