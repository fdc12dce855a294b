import { useEffect, useImperativeHandle, useRef, useState } from 'react'
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera'

const MAX_PHOTO_SIDE_PX = 1280
const JPEG_QUALITY_PERCENT = 80

async function saveResizedImage (image) {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height))
  const width = Math.round(image.width * scale)
  const height = Math.round(image.height * scale)

  // Needed at scale 1 too: on iOS only resizing turns the orientation flag into upright pixels.
  const resizedImage = await image.resizeAsync(width, height)
  const path = await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT).finally(() => resizedImage.dispose())
  return { uri: `file://${path}`, width, height }
}

async function captureUprightPhoto (photoOutput) {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {})
  const image = await photo.toImageAsync().finally(() => photo.dispose())
  return saveResizedImage(image).finally(() => image.dispose())
}

// A camera without a torch rejects the call, and still takes photos.
function ignoreTorchError () {}

/** A live preview. `ref.capturePhoto()` resolves to `{ uri, width, height }` of a temporary JPEG without EXIF data. */
function CameraView ({ ref, position, isActive, isTorchOn, onReady, onError, style }) {
  const cameraRef = useRef(null)
  const [isRunning, setIsRunning] = useState(false)
  const photoOutput = usePhotoOutput({ targetResolution: CommonResolutions.FHD_4_3, containerFormat: 'jpeg' })

  useImperativeHandle(ref, () => ({ capturePhoto: () => captureUprightPhoto(photoOutput) }), [photoOutput])

  // The `torchMode` prop is applied before the session runs, and reports that failure as a camera error.
  useEffect(() => {
    if (isRunning) cameraRef.current.controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(ignoreTorchError)
  }, [isRunning, isTorchOn])

  function handleStarted () {
    setIsRunning(true)
    onReady()
  }

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={position}
      isActive={isActive}
      outputs={[photoOutput]}
      // The photo's aspect ratio takes priority over the screen's, so that the preview shows the same field of view.
      constraints={[{ resolutionBias: photoOutput }]}
      // The motion sensor's orientation is arbitrary while the phone points down at a detector.
      orientationSource='interface'
      // Android's default SurfaceView ignores the parent's clipping.
      implementationMode='compatible'
      resizeMode='cover'
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  )
}

export const camera = { CameraView }
