import { mdiBluetooth, mdiCameraOutline, mdiClockAlertOutline, mdiCloudUploadOutline, mdiImageOffOutline, mdiMapMarkerOffOutline, mdiPencilOutline } from '@mdi/js'

import { formatDuration } from '../format'

export const CHECK_TYPE_LABELS = { pre: 'Pre-drive', post: 'Post-drive' }
export const UNIT_LABELS = { mg_l_breath: 'mg/L', percent_bac: '%BAC' }
export const CONFIRMATION_METHOD_LABELS = { in_person: 'In person', video_call: 'Video call', phone_call: 'Phone call' }

export const CHECK_METHODS = {
  ble: { label: 'Bluetooth', icon: mdiBluetooth },
  ocr: { label: 'Photo', icon: mdiCameraOutline }
}

export const CHECK_MARKERS = {
  corrected: { label: 'Manually corrected', icon: mdiPencilOutline, color: 'warning' },
  clock_skew: { label: 'Phone clock wrong', icon: mdiClockAlertOutline, color: 'warning' },
  photo_missing: { label: 'Photo not received', icon: mdiImageOffOutline, color: 'neutral' },
  no_location: { label: 'No location', icon: mdiMapMarkerOffOutline, color: 'neutral' },
  received_late: { label: 'Received late', icon: mdiCloudUploadOutline, color: 'neutral' }
}

/** Returns the time between measuring `check` and receiving it, such as "24 min later". */
export function describeUploadDelay (check) {
  return `${formatDuration(Date.parse(check.received_at) - Date.parse(check.measured_at))} later`
}

/** Returns the `StatusBadge` props of each marker that `check` has, the most serious first. */
export function getMarkerBadges (check) {
  return Object.entries(CHECK_MARKERS)
    .filter(([marker]) => check.markers.includes(marker))
    .map(([marker, badge]) => marker === 'received_late' ? { ...badge, label: `Received ${describeUploadDelay(check)}` } : badge)
}

/** Returns a value in the detector's unit with the two or more decimals of a display: "0.0500" gives "0.05 mg/L". */
export function formatDisplayValue (value, unit) {
  return `${value.replace(/(\.\d\d\d*?)0+$/, '$1')} ${UNIT_LABELS[unit]}`
}

/** Says what recognition read before the driver's correction, or that it read nothing. */
export function describeCorrection (check) {
  const enteredValue = formatDisplayValue(check.value_raw, check.unit)
  if (check.ocr_recognized_value === null) return `The display couldn’t be read, so the driver typed ${enteredValue}`
  return `First read as ${formatDisplayValue(check.ocr_recognized_value, check.unit)}, changed to ${enteredValue}`
}

/** `skewSeconds` is the phone's clock minus the server's. */
export function describeClockSkew (skewSeconds) {
  return `${formatDuration(skewSeconds * 1000)} ${skewSeconds > 0 ? 'ahead' : 'behind'}`
}
