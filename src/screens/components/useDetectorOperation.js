import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { DetectorErrorCode } from '../../bluetooth'
import { useServices } from '../../services'

// The driver resolves these in the system settings, so the operation restarts when the app returns.
const SETTINGS_ERROR_CODES = [
  DetectorErrorCode.BLUETOOTH_OFF,
  DetectorErrorCode.PERMISSION_BLOCKED,
  DetectorErrorCode.LOCATION_SERVICES_OFF
]

/**
 * Runs a Bluetooth operation while the screen is focused, and again whenever `runOperation` changes.
 * Leaving the screen aborts it. Moving the app to the background aborts it with the error code `cancelled`.
 *
 * @param {(signal: AbortSignal) => Promise<unknown>} runOperation A memoized function.
 * @param {{ resumesInForeground?: boolean }} [options] Whether a backgrounded operation restarts without a tap.
 */
export function useDetectorOperation (runOperation, { resumesInForeground = false } = {}) {
  const { appState, permissions } = useServices()
  const isFocused = useIsFocused()
  const [errorCode, setErrorCode] = useState(null)
  const shouldRun = isFocused && errorCode === null
  const shouldRestartInForeground = SETTINGS_ERROR_CODES.includes(errorCode) ||
    (resumesInForeground && errorCode === DetectorErrorCode.CANCELLED)

  useEffect(() => {
    if (!shouldRun) return

    const abortController = new AbortController()
    let isCurrent = true
    const unsubscribe = appState.subscribe(isActive => {
      if (!isActive) abortController.abort()
    })
    runOperation(abortController.signal).catch(error => {
      if (isCurrent) setErrorCode(error.code)
    })

    return () => {
      isCurrent = false
      unsubscribe()
      abortController.abort()
    }
  }, [appState, runOperation, shouldRun])

  useEffect(() => {
    if (!shouldRestartInForeground) return

    return appState.subscribe(isActive => {
      if (isActive) setErrorCode(null)
    })
  }, [appState, shouldRestartInForeground])

  // On Android only a request reveals that a permission is blocked; a check reports it as denied.
  async function requestPermission () {
    const permissionStatus = await permissions.requestPermission('bluetooth')
    setErrorCode(permissionStatus === 'blocked' ? DetectorErrorCode.PERMISSION_BLOCKED : null)
  }

  return { errorCode, requestPermission, retry: () => setErrorCode(null) }
}
