import { useCallback, useEffect, useState } from 'react'

import { useServices } from '../services'

/** Tracks a permission, checking it again on each return from the system settings. `status` is null until known. */
export function usePermission (name) {
  const { appState, permissions } = useServices()
  const [status, setStatus] = useState(null)

  useEffect(() => {
    const checkStatus = () => permissions.checkPermission(name).then(setStatus)
    checkStatus()
    return appState.subscribe(isActive => isActive && checkStatus())
  }, [appState, name, permissions])

  const requestPermission = useCallback(() => permissions.requestPermission(name).then(setStatus), [name, permissions])
  return { status, requestPermission }
}
