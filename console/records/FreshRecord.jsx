import { useRecordQuery } from '../api/queries'
import { QueryState } from '../ui'

/** Renders `children(record)` only after a new fetch, because a form filled from the cache would save outdated values. */
export function FreshRecord ({ route, id, children }) {
  const query = useRecordQuery(route, id)
  return <QueryState query={query.isFetchedAfterMount ? query : {}}>{children}</QueryState>
}
