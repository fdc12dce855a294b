import { notifications } from '@mantine/notifications'
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'

const ERROR_REFETCH_INTERVAL_MS = 5_000
// Some figures change with the clock alone, so no event announces them.
const REFETCH_INTERVAL_MS = 60_000

export const SESSION_QUERY_KEY = ['/me']

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleRequestError }),
  mutationCache: new MutationCache({ onError: handleRequestError }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      // The library's retries pause in a hidden tab, where alerts must still arrive; the interval retries instead.
      retry: false,
      refetchInterval: (query) => query.state.error ? ERROR_REFETCH_INTERVAL_MS : REFETCH_INTERVAL_MS,
      refetchIntervalInBackground: true
    },
    mutations: { networkMode: 'always' }
  }
})

/** Sets the signed-in `user`, or null for the sign-in page, and drops everything that the previous session loaded. */
export function replaceSession (user) {
  notifications.clean()
  queryClient.setQueryData(SESSION_QUERY_KEY, user)
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_KEY[0] })
}

function handleRequestError (error) {
  // The session's data is undefined until the first response, and null on the sign-in page.
  const user = queryClient.getQueryData(SESSION_QUERY_KEY)
  if (error.status !== 401 || user === null) return

  replaceSession(null)
  if (user) notifications.show({ color: 'warning', autoClose: false, title: 'You’ve been signed out', message: 'Sign in again to see new checks and alerts.' })
}
