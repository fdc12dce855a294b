import Big from 'big.js'
import { encodeAscii, formatHex } from '../../../src/bluetooth/bytes'
import { SERIAL_CHARACTERISTIC } from '../../../src/bluetooth/uuids'

const CHARACTERISTIC = {
  serviceUuid: '862bfff0-7d59-4359-8b59-a96db28bc679',
  uuid: '862bfff1-7d59-4359-8b59-a96db28bc679'
}
const STATE_BY_STAGE = { warming_up: 0x01, ready: 0x02, blowing: 0x03, analyzing: 0x05 }
// A real detector repeats its previous result in every frame that is not a result.
const PREVIOUS_RESULT = 0x15
const REPLY_BY_REQUEST = { '08': [0x88, 0x78, 0x05], '050A': [0x85, 0x0a, 0x2a, 0x00] }

function encodeStatus (state, countdownSeconds = 0, value = PREVIOUS_RESULT) {
  return [0x80, state, countdownSeconds, value >> 8, value & 0xff, 0xe7]
}

export const bactrackCSeriesProfile = {
  adapterId: 'bactrack-c-series',
  name: 'BACtrack',
  advertisedServiceUuids: ['d12efff0-1243-47a9-952c-f962382d49bb'],
  createFirmware: ({ serial }) => ({
    characteristics: [
      { ...CHARACTERISTIC, isWritableWithResponse: true, isNotifiable: true },
      { ...SERIAL_CHARACTERISTIC, value: encodeAscii(serial) }
    ],
    handleRequest: (bytes) => ({ reply: REPLY_BY_REQUEST[formatHex(bytes)], startsMeasurement: formatHex(bytes) === '0001' }),
    encodeStage: (stage, countdownSeconds) => encodeStatus(STATE_BY_STAGE[stage], countdownSeconds),
    encodeResult: (valueMgL) => encodeStatus(0x06, 0, Big(valueMgL).times(200).round().toNumber()),
    faultFrames: {
      no_blow: encodeStatus(0x07),
      weak_blow: encodeStatus(0x08),
      sensor_error: encodeStatus(0x09),
      low_battery: encodeStatus(0x0a),
      temperature_out_of_range: encodeStatus(0x0b),
      calibration_needed: encodeStatus(0x0e),
      over_range: encodeStatus(0x0f)
    }
  })
}
