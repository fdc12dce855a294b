import { DetectorError, DetectorErrorCode } from '../errors'
import { al88Adapter } from './al88'
import { bactrackCSeriesAdapter } from './bactrackCSeries'
import { bactrackMobileAdapter } from './bactrackMobile'
import { titanAdapter } from './titan'

/**
 * One detector protocol. An adapter is pure: it knows no library, timer or store.
 *
 * @typedef {object} DetectorAdapter
 * @property {string} id Stored with each detector, so it never changes.
 * @property {string} maker
 * @property {string[]} models
 * @property {'mg_l_breath'|'percent_bac'} unit
 * @property {string} serviceUuid
 * @property {string} writeCharacteristicUuid
 * @property {string} notifyCharacteristicUuid
 * @property {boolean} prefersWriteWithResponse Applies where the characteristic declares both write types.
 * @property {'gatt'|'protocol'|null} serialSource The Device Information service, a `device_status` event, or none.
 * @property {boolean} hasBatteryService
 * @property {(advertisement: { name: string|null, serviceUuids: string[] }) => boolean} matchesAdvertisement
 * @property {(identity: { name: string|null, serial: string|null }) => string|undefined} identifyModel
 * @property {() => import('../protocol').Protocol} createProtocol
 */

/** @type {DetectorAdapter[]} */
export const detectorAdapters = [
  bactrackCSeriesAdapter,
  bactrackMobileAdapter,
  titanAdapter,
  al88Adapter
]

/** Throws `unsupported_detector` for an unknown id, which a newer release may have stored. */
export function getAdapter (adapterId) {
  const adapter = detectorAdapters.find(({ id }) => id === adapterId)
  if (!adapter) throw new DetectorError(DetectorErrorCode.UNSUPPORTED_DETECTOR)
  return adapter
}

/** Returns the model, or all of the adapter's models where `identity` does not tell them apart. */
export function describeModel (adapter, identity) {
  return adapter.identifyModel(identity) ?? adapter.models.join(' / ')
}
