import { QueryClient, QueryObserver } from '@tanstack/react-query'

import { createEventRefetcher } from './eventRefetcher'
import refetchRules from './refetchRules.json'

let queryClient
let refetchForEvent

/** Mounts a query whose requests each take `responseTimeMs`, and returns the mock that counts them. */
function observeRoute (route, { responseTimeMs = 0, hasData = true } = {}) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, responseTimeMs, 'response')))
  const options = { queryKey: [route], queryFn, staleTime: Infinity, initialData: hasData ? 'initial' : undefined }
  new QueryObserver(queryClient, options).subscribe(() => {})
  return queryFn
}

async function sendEventBurst ({ durationMs, intervalMs }) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += intervalMs) {
    refetchForEvent({ type: 'check.created' })
    await jest.advanceTimersByTimeAsync(intervalMs)
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  queryClient = new QueryClient()
  refetchForEvent = createEventRefetcher(queryClient)
})

afterEach(() => {
  queryClient.clear()
  jest.useRealTimers()
})

describe('createEventRefetcher', () => {
  it('refetches at once for the first event', async () => {
    const fetchChecks = observeRoute('/admin/checks')

    refetchForEvent({ type: 'check.created' })
    await jest.advanceTimersByTimeAsync(refetchRules.delayMs)

    expect(fetchChecks).toHaveBeenCalledTimes(1)
  })

  it('refetches a list twice a second during a burst, and once after its last event', async () => {
    const fetchMisses = observeRoute('/admin/missed-checks')

    await sendEventBurst({ durationMs: 2_000, intervalMs: 10 })
    await jest.advanceTimersByTimeAsync(5_000)

    expect(fetchMisses).toHaveBeenCalledTimes(5)
  })

  it('refetches once for events that arrive together', async () => {
    const fetchTotals = observeRoute('/admin/dashboard')

    refetchForEvent({ type: 'check.created' })
    await jest.advanceTimersByTimeAsync(1)
    refetchForEvent({ type: 'reservation.updated' })
    await jest.advanceTimersByTimeAsync(5_000)

    expect(fetchTotals).toHaveBeenCalledTimes(1)
  })

  it('does not make a second check wait for the interval of the other routes', async () => {
    const fetchChecks = observeRoute('/admin/checks')

    await sendEventBurst({ durationMs: 400, intervalMs: 200 })

    expect(fetchChecks).toHaveBeenCalledTimes(2)
  })

  it.each([
    ['shown-check', 1],
    ['other-check', 0]
  ])('answers an update of %s with %d requests for alerts', async (id, expectedCount) => {
    const fetchAlerts = observeRoute('/admin/alerts')
    queryClient.setQueryData(['/admin/alerts'], { items: [{ check: { id: 'shown-check' } }] })

    refetchForEvent({ type: 'check.updated', id })
    await jest.advanceTimersByTimeAsync(1_000)

    expect(fetchAlerts).toHaveBeenCalledTimes(expectedCount)
  })

  it('repeats a request for alerts that was in flight when a check was updated', async () => {
    const fetchAlerts = observeRoute('/admin/alerts', { responseTimeMs: 100, hasData: false })

    refetchForEvent({ type: 'check.updated', id: 'new-check' })
    await jest.advanceTimersByTimeAsync(1_000)

    expect(fetchAlerts).toHaveBeenCalledTimes(2)
  })

  it('shows new data during a burst although each response takes longer than the interval', async () => {
    observeRoute('/admin/checks', { responseTimeMs: 800 })

    await sendEventBurst({ durationMs: 2_000, intervalMs: 10 })

    expect(queryClient.getQueryData(['/admin/checks'])).toBe('response')
  })

  it('repeats a first request that was in flight when the event arrived', async () => {
    const fetchChecks = observeRoute('/admin/checks', { responseTimeMs: 100, hasData: false })

    refetchForEvent({ type: 'check.created' })
    await jest.advanceTimersByTimeAsync(1_000)

    expect(fetchChecks).toHaveBeenCalledTimes(2)
  })

  it('refetches alerts while another route is slow', async () => {
    observeRoute('/admin/timeline', { responseTimeMs: 10_000, hasData: false })
    const fetchAlerts = observeRoute('/admin/alerts')

    refetchForEvent({ type: 'alert.created' })
    await jest.advanceTimersByTimeAsync(refetchRules.delayMs)

    expect(fetchAlerts).toHaveBeenCalledTimes(1)
  })

  it.each([
    ['ready', 1],
    ['resync', 1],
    ['user.updated', 1],
    ['check.created', 0],
    ['heartbeat', 0]
  ])('answers %s with %d requests for the list of users', async (eventType, expectedCount) => {
    const fetchUsers = observeRoute('/admin/users')

    refetchForEvent({ type: eventType })
    await jest.advanceTimersByTimeAsync(1_000)

    expect(fetchUsers).toHaveBeenCalledTimes(expectedCount)
  })
})
