export const RESULT_APPEARANCES = {
  not_detected: { icon: 'check-bold', tone: 'success', fillColor: 'successSolid' },
  detected: { icon: 'hand-back-right', tone: 'danger', fillColor: 'dangerSolid' }
}

export const VEHICLE_ICON = 'van-utility'

export const DETECTOR_KIND_ICONS = { ble: 'bluetooth', standalone: 'camera-outline' }
