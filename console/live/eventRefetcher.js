import refetchRules from './refetchRules.json'
import { throttleAsync } from './throttleAsync'

// The shift-start benchmark reads the same rules. An event refetches its `routes` (route prefixes), and its
// `routesIfShown` only where they hold its record. During a burst, new checks appear at once, while totals,
// the timeline and changes to records that are already shown wait longer.
const { delayMs, intervalMs, intervalMsByRoute, intervalMsIfShown, rulesByEventType } = refetchRules

const ALL_ROUTES = [
  ...new Set(Object.values(rulesByEventType).flatMap((rule) => rule.routes)),
  '/admin/users', '/admin/vehicles', '/admin/settings', '/me'
]
// `ready` and `resync` follow a gap in the events, and users, vehicles and settings appear on every page.
const DEFAULT_RULE = { routes: ALL_ROUTES }

function createRoutePredicate (routePrefix) {
  return ({ queryKey }) => queryKey[0].startsWith(routePrefix)
}

function mayHoldRecord (queryClient, routePrefix, recordId) {
  return queryClient.getQueryCache().findAll({ predicate: createRoutePredicate(routePrefix) }).some(({ state }) => {
    return state.fetchStatus === 'fetching' || JSON.stringify(state.data ?? null).includes(recordId)
  })
}

async function refetchRoute (queryClient, routePrefix) {
  const predicate = createRoutePredicate(routePrefix)
  // A request in flight may have been answered before the event, so it finishes first and is then repeated.
  await queryClient.refetchQueries({ predicate, fetchStatus: 'fetching' }, { cancelRefetch: false })
  await queryClient.invalidateQueries({ predicate })
}

function createRouteRefetchers (queryClient, getIntervalMs) {
  return Object.fromEntries(ALL_ROUTES.map((routePrefix) => {
    const timing = { delayMs, intervalMs: getIntervalMs(routePrefix) }
    return [routePrefix, throttleAsync(() => refetchRoute(queryClient, routePrefix), timing)]
  }))
}

/** Returns `refetchForEvent({ type, id })`. Each route is throttled separately, so a slow list cannot delay an alert. */
export function createEventRefetcher (queryClient) {
  const refetchers = createRouteRefetchers(queryClient, (routePrefix) => intervalMsByRoute[routePrefix] ?? intervalMs)
  const refetchersIfShown = createRouteRefetchers(queryClient, () => intervalMsIfShown)

  return function refetchForEvent ({ type, id }) {
    const { routes, routesIfShown = [] } = rulesByEventType[type] ?? DEFAULT_RULE
    for (const routePrefix of routes) refetchers[routePrefix]()
    for (const routePrefix of routesIfShown) {
      if (mayHoldRecord(queryClient, routePrefix, id)) refetchersIfShown[routePrefix]()
    }
  }
}
