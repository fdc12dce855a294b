// Stands in for react-native-nitro-modules, so that react-native-vision-camera's real JavaScript runs above it.
import { View } from 'react-native'

function createImage ({ width, height }, nativeCamera) {
  const image = {
    width,
    height,
    dispose: () => nativeCamera.undisposedObjects.delete(image),
    resizeAsync: async (resizedWidth, resizedHeight) => (
      Object.assign(createImage({ width: resizedWidth, height: resizedHeight }, nativeCamera), { isResized: true })
    ),
    async saveToTemporaryFileAsync (format, quality) {
      if (nativeCamera.saveError) throw nativeCamera.saveError
      nativeCamera.savedImage = { width, height, format, quality, isResized: image.isResized }
      return '/cache/photo.jpg'
    }
  }
  nativeCamera.undisposedObjects.add(image)
  return image
}

function createPhoto (nativeCamera) {
  const photo = {
    toImageAsync: async () => createImage(nativeCamera.photoSize, nativeCamera),
    dispose: () => nativeCamera.undisposedObjects.delete(photo)
  }
  nativeCamera.undisposedObjects.add(photo)
  return photo
}

const createSubscription = () => ({ remove () {} })

function createSession (nativeCamera) {
  let handleStarted, handleStopped
  const controller = {
    addSubjectAreaChangedListener: createSubscription,
    configure: async () => {},
    // CameraX rejects both modes while the camera is closed, and on a camera without a torch.
    async setTorchMode (torchMode) {
      if (!nativeCamera.isRunning || !nativeCamera.hasTorch) throw new Error('The torch is unavailable')
      nativeCamera.torchMode = torchMode
    }
  }

  return {
    async configure (connections) {
      if (connections.length > 0 && nativeCamera.configurationError) throw nativeCamera.configurationError
      return [controller]
    },
    async start () {
      nativeCamera.isRunning = true
      handleStarted()
    },
    async stop () {
      if (!nativeCamera.isRunning) return
      Object.assign(nativeCamera, { isRunning: false, torchMode: 'off' })
      handleStopped()
    },
    addOnStartedListener (listener) {
      handleStarted = listener
      return createSubscription()
    },
    addOnStoppedListener (listener) {
      handleStopped = listener
      return createSubscription()
    },
    addOnErrorListener: createSubscription
  }
}

/** The simulated camera's settings and state. */
export const nativeCamera = {}

export function resetNativeCamera () {
  Object.assign(nativeCamera, {
    photoSize: { width: 1440, height: 1920 },
    hasTorch: true,
    configurationError: null,
    saveError: null,
    isRunning: false,
    torchMode: 'off',
    savedImage: null,
    undisposedObjects: new Set()
  })
}

const cameraFactory = {
  createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener: createSubscription }),
  createCameraSession: async () => createSession(nativeCamera),
  createPreviewOutput: () => ({}),
  createPhotoOutput: () => ({ capturePhoto: async () => createPhoto(nativeCamera) }),
  createOrientationManager: () => ({ currentOrientation: 'up', startOrientationUpdates () {}, stopOrientationUpdates () {} })
}

export const NitroModules = { createHybridObject: () => cameraFactory }
export const getHostComponent = () => View
export const callback = listener => ({ f: listener })
