import { useIsFocused } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { useSelector } from 'react-redux'

import { usePermission } from '../../hooks'
import { selectIsAppActive } from '../../store/app'

/** Requests the camera permission once. The status is null until the driver has answered. */
function useCameraPermission () {
  const { status, requestPermission } = usePermission('camera')
  const [isAnswered, setIsAnswered] = useState(false)

  useEffect(() => {
    requestPermission().then(() => setIsAnswered(true))
  }, [requestPermission])

  return isAnswered ? status : null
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
