import { useEffect, useImperativeHandle } from 'react'

/** A camera whose view draws nothing and is ready at once. Set `captureError` to make captures reject. */
export function createFakeCamera () {
  let captureCount = 0

  function CameraView ({ ref, position, onReady }) {
    useImperativeHandle(ref, () => ({
      async capturePhoto () {
        if (camera.captureError) throw camera.captureError
        captureCount += 1
        return { uri: `file:///tmp/${position}-${captureCount}.jpg`, width: 960, height: 1280 }
      }
    }))
    useEffect(() => { onReady?.() }, [onReady])
    return null
  }

  const camera = { CameraView, captureError: null }
  return camera
}
