import { useState } from 'react'

/** Tracks an async function that the user starts. `run` ignores calls while one is pending and never rejects. */
export function useAsyncAction (action) {
  const [isPending, setIsPending] = useState(false)
  const [error, setError] = useState(null)

  async function run (...args) {
    if (isPending) return
    setIsPending(true)
    setError(null)
    try {
      await action(...args)
    } catch (actionError) {
      setError(actionError)
    } finally {
      setIsPending(false)
    }
  }

  return { run, isPending, error, clearError: () => setError(null) }
}
