import { useAsyncAction } from './useAsyncAction'

/** Returns RefreshControl props whose spinner shows only for a refresh that the user started. */
export function usePullToRefresh (refresh) {
  const { run, isPending } = useAsyncAction(refresh)
  return { refreshing: isPending, onRefresh: run }
}
