import { useEffect, useState } from 'react'

import { useServices } from '../services'

const DEFAULT_INTERVAL_MS = 5000

/** Returns the current time in epoch milliseconds, updated every `intervalMs` and on return to the foreground. */
export function useNow (intervalMs = DEFAULT_INTERVAL_MS) {
  const { appState } = useServices()
  const [nowMs, setNowMs] = useState(Date.now)

  useEffect(() => {
    const updateNow = () => setNowMs(Date.now())
    const unsubscribe = appState.subscribe(updateNow)
    const intervalId = setInterval(updateNow, intervalMs)
    return () => {
      clearInterval(intervalId)
      unsubscribe()
    }
  }, [appState, intervalMs])

  return nowMs
}
