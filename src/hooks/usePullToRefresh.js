import { useState } from 'react'

/** Returns RefreshControl props whose spinner shows only for a refresh that the user started. */
export function usePullToRefresh (refresh) {
  const [refreshing, setRefreshing] = useState(false)

  async function onRefresh () {
    setRefreshing(true)
    try {
      await refresh()
    } finally {
      setRefreshing(false)
    }
  }

  return { refreshing, onRefresh }
}
