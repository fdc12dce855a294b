import { describeAlert } from './alertText'

const TIME_ZONE = 'Asia/Tokyo'
const NOW_MS = Date.parse('2027-01-11T08:45:00+09:00')

const driver = { display_name: 'Daichi Ono' }
const vehicle = { name: 'Canter 3' }
const reservation = { driver, vehicle, start_at: '2027-01-11T09:00:00+09:00' }
const check = { driver, vehicle, type: 'pre', method: 'ble', ocr_corrected: false, measured_at: '2027-01-11T08:39:00+09:00' }

describe('describeAlert', () => {
  it('names the driver, time, vehicle and method of a detection', () => {
    expect(describeAlert({ kind: 'detected', check, reservation }, NOW_MS, TIME_ZONE)).toEqual({
      title: 'Alcohol detected: Daichi Ono',
      description: 'Pre-drive at 08:39 · Canter 3, reserved from 09:00 · Bluetooth reading'
    })
  })

  it('leaves out the vehicle of a check that has none', () => {
    const { description } = describeAlert({ kind: 'detected', check: { ...check, vehicle: null }, reservation: null }, NOW_MS, TIME_ZONE)

    expect(description).toBe('Pre-drive at 08:39 · Bluetooth reading')
  })

  it('adds the date to a detection that is still pinned after midnight', () => {
    const nextDayMs = Date.parse('2027-01-12T00:01:00+09:00')

    const { description } = describeAlert({ kind: 'detected', check, reservation: null }, nextDayMs, TIME_ZONE)

    expect(description).toContain('Pre-drive at 11 Jan 2027, 08:39')
  })

  it('names both values of a downward correction', () => {
    const correctedCheck = { ...check, method: 'ocr', ocr_corrected: true, unit: 'mg_l_breath', ocr_recognized_value: '0.15', value_raw: '0.00' }

    const { description } = describeAlert({ kind: 'downward_correction', check: correctedCheck, reservation: null }, NOW_MS, TIME_ZONE)

    expect(description).toContain('First read as 0.15 mg/L, changed to 0.00 mg/L')
  })

  it('names the reservation that a take-home collides with', () => {
    expect(describeAlert({ kind: 'take_home_conflict', check: null, reservation }, NOW_MS, TIME_ZONE)).toEqual({
      title: 'Vehicle taken home: Canter 3',
      description: 'It won’t be back for Daichi Ono’s reservation from 09:00'
    })
  })
})
