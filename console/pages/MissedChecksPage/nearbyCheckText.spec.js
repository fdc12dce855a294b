import { describeNearbyCheck } from './nearbyCheckText'

const checkWindow = { opens_at: '2027-01-11T08:00:00Z', closes_at: '2027-01-11T09:15:00Z' }

describe('describeNearbyCheck', () => {
  it.each([
    ['07:40', false, '20 min before the window opened'],
    ['09:27', false, '12 min after the window closed'],
    ['08:50', true, 'In the window, received 1 h 10 min later']
  ])('explains a check measured at %s', (time, isInsideWindow, expected) => {
    const check = { measured_at: `2027-01-11T${time}:00Z`, received_at: '2027-01-11T10:00:00Z', is_inside_window: isInsideWindow }

    expect(describeNearbyCheck(check, checkWindow)).toBe(expected)
  })
})
