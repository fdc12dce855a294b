import { useInterval } from '@mantine/hooks'
import { useState } from 'react'

const UPDATE_INTERVAL_MS = 15_000

/** Returns the time in epoch milliseconds, and renders again as it advances. */
export function useCurrentTime () {
  const [nowMs, setNowMs] = useState(Date.now)
  useInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS, { autoInvoke: true })
  return nowMs
}
