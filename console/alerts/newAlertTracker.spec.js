import { createNewAlertTracker } from './newAlertTracker'

const oldestAlert = { id: 'oldest', created_at: '2027-01-11T08:00:00Z' }
const olderAlert = { id: 'older', created_at: '2027-01-11T08:10:00Z' }
const newerAlert = { id: 'newer', created_at: '2027-01-11T08:20:00Z' }

describe('createNewAlertTracker', () => {
  it('treats the alerts of the first list as already known', () => {
    expect(createNewAlertTracker()([olderAlert])).toEqual([])
  })

  it('returns an alert that follows an empty first list', () => {
    const selectNewAlerts = createNewAlertTracker()
    selectNewAlerts([])

    expect(selectNewAlerts([newerAlert])).toEqual([newerAlert])
  })

  it('returns each alert only once', () => {
    const selectNewAlerts = createNewAlertTracker()
    selectNewAlerts([olderAlert])
    selectNewAlerts([newerAlert, olderAlert])

    expect(selectNewAlerts([newerAlert, olderAlert])).toEqual([])
  })

  it('returns an alert that was committed after a newer one', () => {
    const selectNewAlerts = createNewAlertTracker()
    selectNewAlerts([oldestAlert])
    selectNewAlerts([newerAlert, oldestAlert])

    expect(selectNewAlerts([newerAlert, olderAlert, oldestAlert])).toEqual([olderAlert])
  })

  it('ignores an old alert that enters the page when a newer one is closed', () => {
    const selectNewAlerts = createNewAlertTracker()
    selectNewAlerts([newerAlert, olderAlert])

    expect(selectNewAlerts([olderAlert, oldestAlert])).toEqual([])
  })
})
