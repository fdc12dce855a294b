// AL88 and iBlow.
// Frame: 02 | command (3 ASCII) | data (13 ASCII, padded with #) | battery | checksum | 03
// The battery byte is not reported, because its range is unknown.
import Big from 'big.js'
import { decodeAscii, encodeAscii, sumBytes } from '../bytes'
import { DetectorErrorCode } from '../errors'
import { createFrameReader } from '../frameReader'
import { MeasurementPhase } from '../phases'
import {
  createCalibrationEvent, createErrorEvent, createPhaseEvent, createReadingEvent, createStatusEvent, guardProtocol
} from '../protocol'
import { expandUuid } from '../uuids'

const MODELS = ['AL88', 'iBlow']

const START_BYTE = 0x02
const END_BYTE = 0x03
const FRAME_LENGTH = 20
const DATA_LENGTH = 13
const PADDING = '#'

const Command = { USE_COUNT: 'B03', CALIBRATION_DATE: 'B04', RESULT: 'T11' }
const EVENT_BY_COMMAND = new Map([
  ['T02', createErrorEvent(DetectorErrorCode.CALIBRATION_NEEDED)],
  ['T03', createPhaseEvent(MeasurementPhase.WARMING_UP)],
  ['T04', createErrorEvent(DetectorErrorCode.CONNECTION_LOST)],
  ['T05', createErrorEvent(DetectorErrorCode.LOW_BATTERY)],
  ['T06', createPhaseEvent(MeasurementPhase.READY)],
  ['T07', createPhaseEvent(MeasurementPhase.BLOWING)],
  ['T08', createErrorEvent(DetectorErrorCode.WEAK_BLOW)],
  ['T09', createErrorEvent(DetectorErrorCode.SENSOR_ERROR)],
  ['T10', createPhaseEvent(MeasurementPhase.ANALYZING)],
  ['T20', createErrorEvent(DetectorErrorCode.CONNECTION_LOST)]
])

// `maxDecimalCount` is the finest step that is still nonzero as mg/L to 3 decimals.
const PERCENT_BAC = { unit: 'percent_bac', maxDecimalCount: 4 }
const MG_L_BREATH = { unit: 'mg_l_breath', maxDecimalCount: 3 }
// The value is divided by 10 to the power of `exponent`.
const CONVERSION_BY_UNIT_CODE = new Map([
  ['0', { ...PERCENT_BAC, exponent: 1 }], // g/L
  ['1', { ...PERCENT_BAC, exponent: 1 }], // per mille
  ['2', { ...PERCENT_BAC, exponent: 0 }],
  ['3', { ...MG_L_BREATH, exponent: 0 }],
  ['4', { ...PERCENT_BAC, exponent: 0 }],
  ['5', { ...PERCENT_BAC, exponent: 3 }], // mg/100 mL
  ['6', { ...MG_L_BREATH, exponent: 2 }], // µg/100 mL
  ['7', { ...MG_L_BREATH, exponent: 3 }] // µg/L
])

const FRAME_FORMAT = {
  startByte: START_BYTE,
  endByte: END_BYTE,
  maxFrameLength: FRAME_LENGTH,
  isValidFrame: (frame) => frame.length === FRAME_LENGTH && sumBytes(frame.slice(1, -1)) === 0
}

function encodeRequest (command, data) {
  const body = encodeAscii(command + data.padEnd(DATA_LENGTH, PADDING) + PADDING)
  return Uint8Array.of(START_BYTE, ...body, (256 - sumBytes(body)) % 256, END_BYTE)
}

// Result data: flag,unit code,value,calibration flag
function decodeResult (data) {
  const [, unitCode, value = '', calibrationFlag = ''] = data.split(',').map((field) => field.trim())
  // In pass/fail mode, FAIL means alcohol above the detector's limit, with no number to record.
  if (value === 'FAIL') return createErrorEvent(DetectorErrorCode.OVER_RANGE)

  const conversion = CONVERSION_BY_UNIT_CODE.get(unitCode)
  const isWellFormed = conversion && /^\d+(\.\d+)?$/.test(value) && /^\d+$/.test(calibrationFlag)
  if (!isWellFormed) return createErrorEvent(DetectorErrorCode.SENSOR_ERROR)
  if (Number(calibrationFlag) !== 0) return createErrorEvent(DetectorErrorCode.CALIBRATION_NEEDED)

  const { unit, exponent, maxDecimalCount } = conversion
  const [, fraction = ''] = value.split('.')
  const decimalCount = Math.min(fraction.length + exponent, maxDecimalCount)
  // Rounding up keeps a positive reading positive.
  return createReadingEvent(Big(value).div(10 ** exponent).toFixed(decimalCount, Big.roundUp), unit)
}

function decodeFrame (frame) {
  const command = decodeAscii(frame.slice(1, 4))
  const data = decodeAscii(frame.slice(4, 4 + DATA_LENGTH)).replace(/#+$/, '')

  switch (command) {
    case Command.RESULT:
      return decodeResult(data)
    case Command.USE_COUNT:
      return createStatusEvent(/^\d+$/.test(data) ? { useCount: Number(data) } : {})
    case Command.CALIBRATION_DATE:
      return createCalibrationEvent(data.replace(/\D/g, ''))
    default:
      return EVENT_BY_COMMAND.get(command)
  }
}

function createProtocol () {
  const readFrames = createFrameReader(FRAME_FORMAT)
  return guardProtocol({
    createStatusRequests: () => [encodeRequest('A03', '0'), encodeRequest('A04', '0')],
    startMeasurement: () => ({ writes: [encodeRequest('A20', 'TEST,START')] }),
    handleNotification: (bytes) => ({ events: readFrames(bytes).map(decodeFrame).filter(Boolean), writes: [] })
  })
}

function identifyModel ({ name }) {
  return MODELS.find((model) => name?.toUpperCase().startsWith(model.toUpperCase()))
}

/** @type {import('.').DetectorAdapter} */
export const al88Adapter = {
  id: 'al88',
  // The protocol's sources do not name the maker.
  maker: 'Generic',
  models: MODELS,
  unit: MG_L_BREATH.unit,
  serviceUuid: expandUuid('fff0'),
  writeCharacteristicUuid: expandUuid('fff2'),
  notifyCharacteristicUuid: expandUuid('fff1'),
  prefersWriteWithResponse: false,
  serialSource: null,
  hasBatteryService: false,
  matchesAdvertisement: (advertisement) => identifyModel(advertisement) !== undefined,
  identifyModel,
  createProtocol
}
