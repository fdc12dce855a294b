// Titan and Deimos, over the Nordic UART service.
// Frame: 68 | address (6) | 68 | control | data length (uint16 LE) | data | sum of earlier bytes | 16
// Never request identifier 0xFF00 (firmware version): its reply declares a wrong length.
import Big from 'big.js'
import { formatHex, readUint16LE, sumBytes } from '../bytes'
import { DetectorErrorCode } from '../errors'
import { createFrameReader } from '../frameReader'
import { MeasurementPhase } from '../phases'
import {
  createCalibrationEvent, createErrorEvent, createPhaseEvent, createReadingEvent, createStatusEvent, guardProtocol
} from '../protocol'

const UNIT = 'mg_l_breath'
const MODEL_PATTERNS = [{ namePattern: /^HLX/i, model: 'Titan' }, { namePattern: /^DEIMOS/i, model: 'Deimos' }]

const START_BYTE = 0x68
const END_BYTE = 0x16
const HEADER_LENGTH = 11
const TRAILER_LENGTH = 2
const MAX_DATA_LENGTH = 8
const BROADCAST_ADDRESS = [0x99, 0x99, 0x99, 0x99, 0x99, 0x99]
// The display shows the raw mg/100 mL value divided by 210, to 2 decimals. The record must match it.
const RAW_VALUE_PER_MG_L = 210

const Control = { READ: 0x01, READ_REPLY: 0x81, READ_ERROR: 0xc1, WRITE: 0x04, WRITE_REPLY: 0x84, WRITE_ERROR: 0xc4 }
const Identifier = {
  ADDRESS: 0xff02,
  HANDSHAKE: 0xff04,
  TEST_STATE: 0x9002,
  RESULT: 0x9003,
  BATTERY: 0x9004,
  USE_COUNT: 0x9005,
  CALIBRATION_DATE: 0x9007
}

const EVENT_BY_TEST_STATE = {
  0: createPhaseEvent(MeasurementPhase.WARMING_UP),
  1: createPhaseEvent(MeasurementPhase.READY),
  2: createPhaseEvent(MeasurementPhase.ANALYZING),
  3: createErrorEvent(DetectorErrorCode.WEAK_BLOW),
  4: createErrorEvent(DetectorErrorCode.NO_BLOW),
  5: createPhaseEvent(MeasurementPhase.ANALYZING),
  6: createErrorEvent(DetectorErrorCode.CALIBRATION_NEEDED)
}

const FRAME_FORMAT = {
  startByte: START_BYTE,
  endByte: END_BYTE,
  maxFrameLength: HEADER_LENGTH + MAX_DATA_LENGTH + TRAILER_LENGTH,
  isValidFrame: (frame) =>
    frame[7] === START_BYTE &&
    frame.length === HEADER_LENGTH + readUint16LE(frame, 9) + TRAILER_LENGTH &&
    sumBytes(frame.slice(0, -TRAILER_LENGTH)) === frame[frame.length - TRAILER_LENGTH]
}

function encodeRequest (address, control, identifier, payload = []) {
  const data = [identifier & 0xff, identifier >> 8, ...payload]
  const body = [START_BYTE, ...address, START_BYTE, control, data.length, 0, ...data]
  return Uint8Array.of(...body, sumBytes(body), END_BYTE)
}

function decodeReadReply (identifier, payload) {
  if (identifier === Identifier.TEST_STATE) return EVENT_BY_TEST_STATE[payload[0]]
  if (identifier === Identifier.CALIBRATION_DATE) return createCalibrationEvent(`20${formatHex(payload.slice(0, 3))}`)
  if (payload.length !== 2) return undefined

  const value = readUint16LE(payload, 0)
  if (identifier === Identifier.RESULT) return createReadingEvent(Big(value).div(RAW_VALUE_PER_MG_L).toFixed(2, Big.roundHalfUp), UNIT)
  if (identifier === Identifier.BATTERY) return createStatusEvent(value <= 100 ? { batteryPercent: value } : {})
  if (identifier === Identifier.USE_COUNT) return createStatusEvent({ useCount: value })
}

function createProtocol () {
  const readFrames = createFrameReader(FRAME_FORMAT)
  let address = null
  let isHandshakeComplete = false
  let isMeasurementRequested = false

  const encodeAddressRequest = () => encodeRequest(BROADCAST_ADDRESS, Control.READ, Identifier.ADDRESS)
  const encodeRead = (identifier) => encodeRequest(address, Control.READ, identifier)

  function handleFrame (frame) {
    const control = frame[8]
    const data = frame.slice(HEADER_LENGTH, -TRAILER_LENGTH)

    if (control === Control.READ_ERROR || control === Control.WRITE_ERROR) {
      // A refused status request is still an answer, and does not prevent a measurement.
      return { event: isMeasurementRequested ? createErrorEvent(DetectorErrorCode.SENSOR_ERROR) : createStatusEvent({}) }
    }
    if (control === Control.WRITE_REPLY && address && !isHandshakeComplete) {
      isHandshakeComplete = true
      return {
        event: createStatusEvent({ serial: formatHex(address) }),
        write: isMeasurementRequested ? encodeRead(Identifier.TEST_STATE) : undefined
      }
    }
    if (control !== Control.READ_REPLY) return {}

    const identifier = readUint16LE(data, 0)
    if (identifier === Identifier.ADDRESS && !isHandshakeComplete) {
      address = frame.slice(1, 7)
      return { write: encodeRequest(address, Control.WRITE, Identifier.HANDSHAKE, [0x01]) }
    }
    return { event: decodeReadReply(identifier, data.slice(2)) }
  }

  return guardProtocol({
    // A generator, because the later requests need the address from the first reply.
    * createStatusRequests () {
      yield encodeAddressRequest()
      if (isHandshakeComplete) yield * [Identifier.BATTERY, Identifier.USE_COUNT, Identifier.CALIBRATION_DATE].map(encodeRead)
    },

    startMeasurement () {
      isMeasurementRequested = true
      return { writes: [isHandshakeComplete ? encodeRead(Identifier.TEST_STATE) : encodeAddressRequest()] }
    },

    handleNotification (bytes) {
      const outputs = readFrames(bytes).map(handleFrame)
      return {
        events: outputs.map(({ event }) => event).filter(Boolean),
        writes: outputs.map(({ write }) => write).filter(Boolean)
      }
    }
  })
}

function identifyModel ({ name }) {
  return MODEL_PATTERNS.find(({ namePattern }) => namePattern.test(name ?? ''))?.model
}

/** @type {import('.').DetectorAdapter} */
export const titanAdapter = {
  id: 'titan',
  // The protocol's sources do not name the maker.
  maker: 'Generic',
  models: MODEL_PATTERNS.map(({ model }) => model),
  unit: UNIT,
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  writeCharacteristicUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notifyCharacteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  prefersWriteWithResponse: false,
  serialSource: 'protocol',
  hasBatteryService: false,
  matchesAdvertisement: (advertisement) => identifyModel(advertisement) !== undefined,
  identifyModel,
  createProtocol
}
