import { buildDetector } from '../../test/support/builders'
import { buildCheckView, buildSchedule, buildTokyoReservation } from '../../test/support/schedule'
import { applySetupDefaults, sortDetectorsByRelevance } from './checkSetup'

const morning = buildTokyoReservation('09:00', '11:00')
const afternoon = buildTokyoReservation('15:00', '17:00')
const reservations = [morning, afternoon]
const preCheck = buildCheckView('08:30', { vehicle_id: 'van' })
const postCheck = buildCheckView('11:05', { type: 'post' })

describe('applySetupDefaults', () => {
  it.each([
    ['the pre-check of the first reservation before it starts', '07:00', [], 'pre', morning],
    ['the pre-check again before the reservation starts', '08:40', [preCheck], 'pre', morning],
    ['the post-check of the current reservation after its pre-check', '10:00', [preCheck], 'post', morning],
    ['the pre-check of the next reservation after the current one ends', '11:10', [preCheck, postCheck], 'pre', afternoon],
    ['the pre-check again after a detection', '09:30', [buildCheckView('08:30', { result: 'detected' })], 'pre', morning]
  ])('chooses %s', (_description, time, checks, type, reservation) => {
    expect(applySetupDefaults({}, buildSchedule(time, { reservations, checks }))).toMatchObject({ type, reservation })
  })

  it('derives the type from the reservation that the driver chose', () => {
    const schedule = buildSchedule('10:50', { reservations, checks: [preCheck] })

    expect(applySetupDefaults({ reservationId: afternoon.id }, schedule)).toMatchObject({ type: 'pre', reservation: afternoon })
  })

  it('keeps the type that the driver chose', () => {
    expect(applySetupDefaults({ type: 'post' }, buildSchedule('08:30', { reservations })).type).toBe('post')
  })

  it('keeps the choice of no reservation', () => {
    expect(applySetupDefaults({ reservationId: null }, buildSchedule('08:30', { reservations }))).toEqual({ type: 'pre', reservation: null, vehicleId: null })
  })

  it('drops a chosen reservation that was cancelled meanwhile', () => {
    expect(applySetupDefaults({ reservationId: morning.id }, buildSchedule('08:30')).reservation).toBeNull()
  })

  it('follows an unreserved pre-check with a post-check for the same vehicle', () => {
    expect(applySetupDefaults({}, buildSchedule('12:00', { checks: [preCheck] }))).toEqual({ type: 'post', reservation: null, vehicleId: 'van' })
  })
})

describe('sortDetectorsByRelevance', () => {
  it('orders detectors as used last, paired, own, then the company’s', () => {
    const detectors = [
      buildDetector({ id: 'company', owner: null }),
      buildDetector({ id: 'own' }),
      buildDetector({ id: 'paired', owner: null }),
      buildDetector({ id: 'last', owner: null })
    ]

    const sortedDetectors = sortDetectorsByRelevance(detectors, { lastUsedDetectorId: 'last', pairings: { paired: {} } })

    expect(sortedDetectors.map(({ id }) => id)).toEqual(['last', 'paired', 'own', 'company'])
  })
})
