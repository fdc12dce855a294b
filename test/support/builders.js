import { randomUUID } from 'node:crypto'

const MINUTE_MS = 60 * 1000
const DRIVER_ID = '00000000-0000-4000-8000-000000000001'

function addMinutes (instant, minuteCount) {
  return new Date(new Date(instant).getTime() + minuteCount * MINUTE_MS).toISOString()
}

export function buildOrganization (overrides) {
  return {
    id: randomUUID(),
    name: 'Minato Logistics',
    time_zone: 'Asia/Tokyo',
    threshold_mg_l: '0.000',
    pre_window_min: 60,
    post_window_min: 60,
    log_plan: false,
    contact_phone: '03-5550-0100',
    ...overrides
  }
}

export function buildUser (overrides) {
  return { id: DRIVER_ID, display_name: 'Aiko Mori', email: 'aiko@example.com', role: 'driver', ...overrides }
}

/** Builds a standalone detector that the default driver owns. */
export function buildDetector (overrides) {
  return {
    id: randomUUID(),
    owner: { id: DRIVER_ID, display_name: 'Aiko Mori' },
    maker: 'Tanita',
    model: 'EA-100',
    serial: 'T-2041',
    kind: 'standalone',
    unit: 'mg_l_breath',
    ble_adapter_id: null,
    ble_device_id: null,
    created_at: '2027-01-04T00:00:00Z',
    ...overrides
  }
}

export function buildVehicle (overrides) {
  return { id: randomUUID(), name: 'Hiace 2', plate: 'SHN 400 · 21-87', odometer_km: 48210, ...overrides }
}

/** Builds the default driver's reservation, by default from now for two hours, with windows that match its times. */
export function buildReservation (overrides = {}) {
  const startAt = overrides.start_at ?? new Date().toISOString()
  const endAt = overrides.end_at ?? addMinutes(startAt, 120)
  const { id, name, plate } = buildVehicle()
  return {
    id: randomUUID(),
    vehicle: { id, name, plate },
    driver: { id: DRIVER_ID, display_name: 'Aiko Mori' },
    start_at: startAt,
    end_at: endAt,
    status: 'booked',
    in_use_at: null,
    returned_at: null,
    take_home_return_at: null,
    pre_window: { opens_at: addMinutes(startAt, -60), closes_at: addMinutes(startAt, 15) },
    post_window: { opens_at: addMinutes(endAt, -15), closes_at: addMinutes(endAt, 60) },
    pre_check: null,
    post_check: null,
    ...overrides
  }
}

/** Builds a check as the server returns it. */
export function buildCheck (overrides = {}) {
  const measuredAt = overrides.measured_at ?? new Date().toISOString()
  const detector = { id: randomUUID(), maker: 'BACtrack', model: 'C8', serial: '1240417', kind: 'ble' }
  return {
    id: randomUUID(),
    driver_id: DRIVER_ID,
    detector_id: detector.id,
    reservation_id: null,
    vehicle_id: null,
    type: 'pre',
    value_raw: '0.000',
    unit: 'mg_l_breath',
    value_mg_l: '0.000',
    threshold_mg_l: '0.000',
    result: 'not_detected',
    method: 'ble',
    ocr_corrected: false,
    ocr_recognized_value: null,
    meter_photo_key: null,
    face_photo_key: 'face.jpg',
    lat: '35.628471',
    lng: '139.738760',
    measured_at: measuredAt,
    received_at: measuredAt,
    clock_skew_seconds: 0,
    vehicle: null,
    detector,
    ...overrides
  }
}
