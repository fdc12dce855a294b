import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { useServices } from '../../services'
import { selectIsAppActive } from '../../store/app'

/** Requests the camera permission once, and checks it again on each return from the system settings. */
function useCameraPermission () {
  const { appState, permissions } = useServices()
  const [permissionStatus, setPermissionStatus] = useState(null)

  useEffect(() => {
    permissions.requestPermission('camera').then(setPermissionStatus)
    return appState.subscribe(isActive => {
      if (isActive) permissions.checkPermission('camera').then(setPermissionStatus)
    })
  }, [appState, permissions])

  return permissionStatus
}

/**
 * Owns the permission and state of one camera view. `problem` is 'denied', 'failed' or null.
 * `viewProps` go to `CameraView`, and are null until the permission is granted.
 */
export function useCamera () {
  const permissionStatus = useCameraPermission()
  const isFocused = useIsFocused()
  const isAppActive = useSelector(selectIsAppActive)
  const cameraRef = useRef(null)
  const [viewStatus, setViewStatus] = useState('starting')
  const viewProps = {
    ref: cameraRef,
    isActive: isFocused && isAppActive,
    onReady: () => setViewStatus('ready'),
    onError: () => setViewStatus('failed')
  }

  return {
    problem: getProblem(permissionStatus, viewStatus),
    isReady: viewStatus === 'ready',
    viewProps: permissionStatus === 'granted' ? viewProps : null,
    capturePhoto: () => cameraRef.current.capturePhoto(),
    restart: () => setViewStatus('starting')
  }
}

function getProblem (permissionStatus, viewStatus) {
  if (permissionStatus === 'denied' || permissionStatus === 'blocked') return 'denied'
  if (permissionStatus === 'unavailable' || viewStatus === 'failed') return 'failed'
  return null
}
