import { buildDetector } from '../../test/support/builders'
import { findDetectorForPairing, getBatteryLevel, getDeviceIdSuffix, getSignalLevel, searchDetectors } from './detectors'

describe('getBatteryLevel', () => {
  it.each([[0, 'low'], [20, 'low'], [21, 'medium'], [50, 'medium'], [51, 'good']])('rates %i percent as %s', (percent, expectedLevel) => {
    expect(getBatteryLevel(percent)).toBe(expectedLevel)
  })
})

describe('getSignalLevel', () => {
  it.each([[-60, 'strong'], [-61, 'medium'], [-72, 'medium'], [-73, 'weak']])('rates %i dBm as %s', (rssi, expectedLevel) => {
    expect(getSignalLevel(rssi)).toBe(expectedLevel)
  })
})

describe('getDeviceIdSuffix', () => {
  it.each(['C4:7F:51:00:4F:2A', '0b6e7c1d-52aa-4c0e-9d11-73c5e0a14f2a'])('ends %s in 4F2A', deviceId => {
    expect(getDeviceIdSuffix(deviceId)).toBe('4F2A')
  })
})

describe('searchDetectors', () => {
  it('matches every word regardless of order, letter case and character width', () => {
    const expectedDetector = buildDetector({ serial: 'T-2041' })

    expect(searchDetectors([buildDetector({ serial: 'T-9' }), expectedDetector], ' ２０４１ TANITA')).toEqual([expectedDetector])
  })
})

describe('findDetectorForPairing', () => {
  const detector = buildDetector({ kind: 'ble', serial: 'ab12', ble_adapter_id: 'titan' })

  it('finds the record with the reported serial', () => {
    expect(findDetectorForPairing([detector], { adapterId: 'titan', serial: 'AB12' })).toBe(detector)
  })

  it('ignores the same serial under another protocol', () => {
    expect(findDetectorForPairing([detector], { adapterId: 'bactrack-mobile', serial: 'AB12' })).toBeUndefined()
  })

  it('never matches a detector that reports no serial', () => {
    expect(findDetectorForPairing([{ ...detector, serial: '' }], { adapterId: 'titan', serial: null })).toBeUndefined()
  })
})
