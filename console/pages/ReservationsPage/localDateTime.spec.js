import { parseTypedTime, toInstant, validateLocalDateTime } from './localDateTime'

describe('parseTypedTime', () => {
  it.each([
    ['9', '09:00'], ['17', '17:00'], ['930', '09:30'], ['130', '01:30'], ['0930', '09:30'], [' 9.30 ', '09:30'], ['１７：４５', '17:45'], ['0:00', '00:00'],
    ['9,30', '09:30'], ['9 30', '09:30'], ['9 : 30', '09:30'], ['9H30', '09:30'], ['９時３０分', '09:30'], ['17時', '17:00']
  ])('reads %j as %s', (text, expectedTime) => {
    expect(parseTypedTime(text)).toBe(expectedTime)
  })

  it.each(['', '24:00', '9:60', '9:3', '93', '5 pm'])('reads nothing from %j', (text) => {
    expect(parseTypedTime(text)).toBeNull()
  })
})

describe('toInstant', () => {
  it('reads the time in the given time zone', () => {
    expect(toInstant({ date: '2027-01-11', time: '5' }, 'Asia/Tokyo')).toBe('2027-01-10T20:00:00.000Z')
  })

  it('keeps an unedited instant in the second pass of a repeated hour', () => {
    const storedInstant = '2027-11-07T06:30:00Z'

    expect(toInstant({ date: '2027-11-07', time: '01:30' }, 'America/New_York', storedInstant)).toBe(storedInstant)
  })

  it('replaces the stored instant once the time is edited', () => {
    expect(toInstant({ date: '2027-01-11', time: '10:00' }, 'Asia/Tokyo', '2027-01-11T00:00:00Z')).toBe('2027-01-11T01:00:00.000Z')
  })
})

describe('validateLocalDateTime', () => {
  it('refuses a time that daylight saving skips', () => {
    expect(validateLocalDateTime({ date: '2027-03-14', time: '2:30' }, 'America/New_York')).toBe('The clocks go forward on this day, so there is no 02:30')
  })
})
