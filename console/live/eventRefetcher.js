import { throttleAsync } from './throttleAsync'

const REFETCH_INTERVAL_MS = 500

// Route prefixes whose responses show the subject of an event.
const ROUTES_BY_SUBJECT = {
  check: ['/admin/checks', '/admin/alerts', '/admin/dashboard', '/admin/timeline', '/admin/reservations', '/admin/missed-checks', '/admin/logs'],
  alert: ['/admin/alerts', '/admin/checks', '/admin/dashboard', '/admin/timeline', '/admin/missed-checks'],
  reservation: ['/admin/reservations', '/admin/timeline', '/admin/dashboard', '/admin/missed-checks', '/admin/alerts'],
  log: ['/admin/logs', '/admin/dashboard', '/admin/timeline', '/admin/reservations', '/admin/vehicles'],
  detector: ['/admin/detectors']
}
const ALL_ROUTES = [...new Set(Object.values(ROUTES_BY_SUBJECT).flat()), '/admin/users', '/admin/settings', '/me']

// `ready` and `resync` follow a gap in the events, and users, vehicles and settings appear on every page.
function getAffectedRoutes (eventType) {
  if (eventType === 'heartbeat') return []
  const [subject] = eventType.split('.')
  return ROUTES_BY_SUBJECT[subject] ?? ALL_ROUTES
}

async function refetchRoute (queryClient, routePrefix) {
  const predicate = ({ queryKey }) => queryKey[0].startsWith(routePrefix)
  // A request in flight may have been answered before the event, so it finishes first and is then repeated.
  await queryClient.refetchQueries({ predicate, fetchStatus: 'fetching' }, { cancelRefetch: false })
  await queryClient.invalidateQueries({ predicate })
}

/** Returns `refetchForEvent(eventType)`. Each route is throttled separately, so a slow list cannot delay an alert. */
export function createEventRefetcher (queryClient) {
  const refetchersByRoute = Object.fromEntries(ALL_ROUTES.map((routePrefix) => {
    return [routePrefix, throttleAsync(() => refetchRoute(queryClient, routePrefix), REFETCH_INTERVAL_MS)]
  }))

  return function refetchForEvent (eventType) {
    for (const routePrefix of getAffectedRoutes(eventType)) refetchersByRoute[routePrefix]()
  }
}
