import Big from 'big.js'
import { formatHex, readUint16LE, sumBytes } from '../../../src/bluetooth/bytes'

const SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e'
// The protocol has no state for a blow in progress.
const TEST_STATE_BY_STAGE = { warming_up: 0, ready: 1, analyzing: 2 }
const PAYLOAD_BY_IDENTIFIER = { 0x9004: [54, 0], 0x9005: [0x37, 0x01], 0x9007: [0x26, 0x09, 0x14, 0x10, 0x30, 0x00] }

export function encodeTitanFrame (address, control, data) {
  const body = [0x68, ...address, 0x68, control, data.length, 0, ...data]
  return [...body, sumBytes(body), 0x16, 0x0d, 0x0a]
}

function createFirmware ({ serial }) {
  const address = serial.match(/../g).map((digits) => parseInt(digits, 16))
  const encodeReply = (identifier, payload) => encodeTitanFrame(address, 0x81, [identifier & 0xff, identifier >> 8, ...payload])
  const encodeTestState = (state) => encodeReply(0x9002, [state])
  const errorFrame = encodeTitanFrame(address, 0xc1, [0x01])
  let isHandshakeComplete = false

  function handleRequest (bytes) {
    if (sumBytes(bytes.slice(0, -2)) !== bytes.at(-2)) return {}
    const identifier = readUint16LE(bytes, 11)
    if (identifier === 0xff02) return { reply: encodeReply(identifier, address) }
    if (formatHex(bytes.slice(1, 7)) !== serial) return {}
    if (identifier === 0xff04) {
      isHandshakeComplete = true
      return { reply: encodeTitanFrame(address, 0x84, []) }
    }
    if (identifier === 0x9002 && isHandshakeComplete) return { startsMeasurement: true }
    return { reply: identifier in PAYLOAD_BY_IDENTIFIER ? encodeReply(identifier, PAYLOAD_BY_IDENTIFIER[identifier]) : errorFrame }
  }

  function encodeResult (valueMgL) {
    const value = Big(valueMgL).times(210).round().toNumber()
    return [...encodeTestState(5), ...encodeReply(0x9003, [value & 0xff, value >> 8])]
  }

  return {
    characteristics: [
      { serviceUuid: SERVICE_UUID, uuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e', isWritableWithoutResponse: true },
      { serviceUuid: SERVICE_UUID, uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e', isNotifiable: true }
    ],
    handleRequest,
    encodeStage: (stage) => stage in TEST_STATE_BY_STAGE ? encodeTestState(TEST_STATE_BY_STAGE[stage]) : [],
    encodeResult,
    faultFrames: {
      weak_blow: encodeTestState(3),
      no_blow: encodeTestState(4),
      calibration_needed: encodeTestState(6),
      sensor_error: errorFrame,
      over_range: encodeResult('2.50')
    }
  }
}

export const titanProfile = { adapterId: 'titan', name: 'HLX-0350', advertisedServiceUuids: [], createFirmware }
