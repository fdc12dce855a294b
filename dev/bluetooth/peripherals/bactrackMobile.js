import Big from 'big.js'
import { encodeAscii, formatHex } from '../../../src/bluetooth/bytes'
import { BATTERY_CHARACTERISTIC, SERIAL_CHARACTERISTIC } from '../../../src/bluetooth/uuids'

const SERVICE_UUID = '3caa0001-0060-4787-9da2-533c53b399a0'
const STATE_BY_STAGE = { warming_up: 1, ready: 2, blowing: 3, analyzing: 4 }
const USE_COUNT = 118
const ACKNOWLEDGEMENT = [0x02, 0xa0, 0x72, 0xe0]

export function encodeMobileFrame (command, data) {
  return [0x02, command, ...data, data.reduce((xor, byte) => xor ^ byte), 0xe0]
}

function encodeStatus (state, countdownSeconds = 0, value = 0) {
  return encodeMobileFrame(0x81, [state, value >> 8, value & 0xff, countdownSeconds, 0, USE_COUNT, 0, 0, 0])
}

function encodeError (errorNumber) {
  return encodeMobileFrame(0x82, [errorNumber, 0])
}

export const bactrackMobileProfile = {
  adapterId: 'bactrack-mobile',
  name: null,
  advertisedServiceUuids: [SERVICE_UUID],
  createFirmware: ({ serial }) => ({
    characteristics: [
      { serviceUuid: SERVICE_UUID, uuid: '3caa0002-0060-4787-9da2-533c53b399a0', isWritableWithResponse: true },
      { serviceUuid: SERVICE_UUID, uuid: '3caa0003-0060-4787-9da2-533c53b399a0', isNotifiable: true },
      { ...SERIAL_CHARACTERISTIC, value: encodeAscii(serial) },
      { ...BATTERY_CHARACTERISTIC, value: Uint8Array.of(76) }
    ],
    handleRequest: (bytes) => formatHex(bytes) === '027203E0' ? { reply: ACKNOWLEDGEMENT, startsMeasurement: true } : {},
    encodeStage: (stage, countdownSeconds) => encodeStatus(STATE_BY_STAGE[stage], countdownSeconds),
    encodeResult: (valueMgL) => encodeStatus(5, 0, Big(valueMgL).times(2000).round().toNumber()),
    faultFrames: {
      no_blow: encodeError(0x01),
      weak_blow: encodeError(0x02),
      temperature_out_of_range: encodeError(0x03),
      low_battery: encodeError(0x04),
      calibration_needed: encodeError(0x06),
      sensor_error: encodeError(0x0a),
      over_range: encodeError(0x0b)
    }
  })
}
