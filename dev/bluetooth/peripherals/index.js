import { al88Profile } from './al88'
import { bactrackCSeriesProfile } from './bactrackCSeries'
import { bactrackMobileProfile } from './bactrackMobile'
import { titanProfile } from './titan'

/**
 * The device side of a protocol, for one connection. Frames are arrays of bytes.
 *
 * @typedef {object} Firmware
 * @property {object[]} characteristics With their properties, and a `value` where they are readable.
 * @property {(bytes: Uint8Array) => { reply?: number[], startsMeasurement?: boolean }} handleRequest
 * @property {(stage: string, countdownSeconds?: number) => number[]} encodeStage
 * @property {(valueMgL: string) => number[]} encodeResult
 * @property {Record<string, number[]>} faultFrames The frame for each fault id that the protocol has.
 */

export const PERIPHERALS = [
  { ...bactrackCSeriesProfile, deviceId: 'C4:7F:51:00:00:01', label: 'BACtrack C8', serial: '1240417', rssi: -48 },
  { ...bactrackCSeriesProfile, deviceId: 'C4:7F:51:00:00:02', label: 'BACtrack C8 (second unit)', serial: '1240982', rssi: -84 },
  { ...bactrackMobileProfile, deviceId: 'D8:A9:8B:00:00:03', label: 'BACtrack Mobile', serial: 'M2019-5531', rssi: -61 },
  { ...titanProfile, deviceId: 'E2:15:04:00:00:04', label: 'Titan', serial: '303030300350', rssi: -68 },
  { ...al88Profile, deviceId: 'F0:C7:7F:00:00:05', label: 'AL88', serial: null, rssi: -76 }
]
