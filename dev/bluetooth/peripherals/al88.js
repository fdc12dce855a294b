import Big from 'big.js'
import { decodeAscii, encodeAscii, sumBytes } from '../../../src/bluetooth/bytes'
import { expandUuid } from '../../../src/bluetooth/uuids'

const SERVICE_UUID = expandUuid('fff0')
const COMMAND_BY_STAGE = { warming_up: 'T03', ready: 'T06', blowing: 'T07', analyzing: 'T10' }
const BATTERY_BYTE = 0x34

export function encodeAl88Frame (command, data = '') {
  const body = [...encodeAscii(command + data.padEnd(13, '#')), BATTERY_BYTE]
  return [0x02, ...body, -sumBytes(body) & 0xff, 0x03]
}

function handleRequest (bytes) {
  if (bytes.length !== 20 || sumBytes(bytes.slice(1, -1)) !== 0) return {}
  const command = decodeAscii(bytes.slice(1, 4))
  if (command === 'A03') return { reply: encodeAl88Frame('B03', '296') }
  if (command === 'A04') return { reply: encodeAl88Frame('B04', '2026,11,02') }
  return command === 'A20' ? { reply: encodeAl88Frame('B20'), startsMeasurement: true } : {}
}

function encodeResult (valueMgL) {
  return encodeAl88Frame('T11', `0,3,${Big(valueMgL).toFixed(3)},0`)
}

export const al88Profile = {
  adapterId: 'al88',
  name: 'AL88-2296',
  advertisedServiceUuids: [],
  createFirmware: () => ({
    characteristics: [
      { serviceUuid: SERVICE_UUID, uuid: expandUuid('fff1'), isNotifiable: true },
      { serviceUuid: SERVICE_UUID, uuid: expandUuid('fff2'), isWritableWithoutResponse: true }
    ],
    handleRequest,
    encodeStage: (stage) => encodeAl88Frame(COMMAND_BY_STAGE[stage]),
    encodeResult,
    faultFrames: {
      calibration_needed: encodeAl88Frame('T02'),
      low_battery: encodeAl88Frame('T05'),
      weak_blow: encodeAl88Frame('T08'),
      sensor_error: encodeAl88Frame('T09'),
      over_range: encodeResult('2.5')
    }
  })
}
