// BACtrack Mobile, 2019 revision.
// Frame: 02 | command | data | XOR of the data | e0
// Never send command 0x90 (calibrate) or 0x92 (factory reset).
import Big from 'big.js'
import { readUint16BE } from '../bytes'
import { DetectorErrorCode } from '../errors'
import { createFrameReader } from '../frameReader'
import { MeasurementPhase } from '../phases'
import { createErrorEvent, createPhaseEvent, createReadingEvent, createStatusEvent, guardProtocol } from '../protocol'

const SERVICE_UUID = '3caa0001-0060-4787-9da2-533c53b399a0'
const MODEL = 'Mobile'
const UNIT = 'percent_bac'

const START_REQUEST = Uint8Array.of(0x02, 0x72, 0x03, 0xe0)

const Command = { STATUS: 0x81, ERROR: 0x82 }
// Acknowledgements and padding match neither length, so the frame reader drops them.
const FRAME_LENGTH_BY_COMMAND = { [Command.STATUS]: 13, [Command.ERROR]: 6 }
const State = { WARMING_UP: 1, READY: 2, BLOWING: 3, ANALYZING: 4, RESULT: 5 }

// The other error numbers are communication, solenoid and sensor faults.
const ERROR_CODE_BY_NUMBER = {
  0x01: DetectorErrorCode.NO_BLOW,
  0x02: DetectorErrorCode.WEAK_BLOW,
  0x03: DetectorErrorCode.TEMPERATURE_OUT_OF_RANGE,
  0x04: DetectorErrorCode.LOW_BATTERY,
  0x05: DetectorErrorCode.CALIBRATION_NEEDED,
  0x06: DetectorErrorCode.CALIBRATION_NEEDED,
  0x08: DetectorErrorCode.WEAK_BLOW,
  0x0b: DetectorErrorCode.OVER_RANGE
}

const FRAME_FORMAT = {
  startByte: 0x02,
  endByte: 0xe0,
  maxFrameLength: FRAME_LENGTH_BY_COMMAND[Command.STATUS],
  isValidFrame (frame) {
    const dataAndChecksum = frame.slice(2, -1)
    return frame.length === FRAME_LENGTH_BY_COMMAND[frame[1]] && dataAndChecksum.reduce((xor, byte) => xor ^ byte) === 0
  }
}

// Status data: state | value (uint16 BE) | seconds left | use count (uint16 BE) | 3 unknown bytes
function decodeState (data) {
  switch (data[0]) {
    case State.WARMING_UP:
      return [createPhaseEvent(MeasurementPhase.WARMING_UP, data[3])]
    case State.READY:
      return [createPhaseEvent(MeasurementPhase.READY)]
    case State.BLOWING:
      return [createPhaseEvent(MeasurementPhase.BLOWING, data[3])]
    case State.ANALYZING:
      return [createPhaseEvent(MeasurementPhase.ANALYZING)]
    case State.RESULT:
      return [createReadingEvent(Big(readUint16BE(data, 1)).div(10000).toFixed(4), UNIT)]
    default:
      return []
  }
}

function decodeFrame ([, command, ...data]) {
  if (command === Command.ERROR) return [createErrorEvent(ERROR_CODE_BY_NUMBER[data[0]] ?? DetectorErrorCode.SENSOR_ERROR)]
  return [createStatusEvent({ useCount: readUint16BE(data, 4) }), ...decodeState(data)]
}

function createProtocol () {
  const readFrames = createFrameReader(FRAME_FORMAT)
  return guardProtocol({
    createStatusRequests: () => [],
    startMeasurement: () => ({ writes: [START_REQUEST] }),
    handleNotification: (bytes) => ({ events: readFrames(bytes).flatMap(decodeFrame), writes: [] })
  })
}

/** @type {import('.').DetectorAdapter} */
export const bactrackMobileAdapter = {
  id: 'bactrack-mobile',
  maker: 'BACtrack',
  models: [MODEL],
  unit: UNIT,
  serviceUuid: SERVICE_UUID,
  writeCharacteristicUuid: '3caa0002-0060-4787-9da2-533c53b399a0',
  notifyCharacteristicUuid: '3caa0003-0060-4787-9da2-533c53b399a0',
  prefersWriteWithResponse: true,
  serialSource: 'gatt',
  hasBatteryService: true,
  matchesAdvertisement: ({ serviceUuids }) => serviceUuids.includes(SERVICE_UUID),
  identifyModel: () => MODEL,
  createProtocol
}
