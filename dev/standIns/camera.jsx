import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react'
import { Image } from 'react-native'

import { DISPLAY_TEXT_FRAME, getDisplaySceneUri, getFaceSceneUri, SCENE_HEIGHT, SCENE_WIDTH } from './scenes'

async function encodeAsJpeg (sceneUri) {
  const image = new window.Image()
  image.src = sceneUri
  await image.decode()
  const canvas = Object.assign(document.createElement('canvas'), { width: SCENE_WIDTH, height: SCENE_HEIGHT })
  canvas.getContext('2d').drawImage(image, 0, 0)
  return canvas.toDataURL('image/jpeg', 0.7)
}

function buildRecognitionResult (text) {
  if (text === '') return { text, blocks: [] }
  const element = { text, frame: DISPLAY_TEXT_FRAME }
  return { text, blocks: [{ ...element, lines: [{ ...element, elements: [element] }] }] }
}

/** Returns a camera that photographs drawn scenes, and a recognizer that returns the text drawn on a photo. */
export function createCameraAndRecognizer (simulatedPhone) {
  const textByPhotoUri = new Map()

  function CameraView ({ ref, position, isActive, onReady, onError, style }) {
    const { displayText, isCameraBroken } = useSyncExternalStore(simulatedPhone.subscribe, simulatedPhone.getSettings)
    const sceneUri = position === 'front' ? getFaceSceneUri() : getDisplaySceneUri(displayText)

    const reportStart = useEffectEvent(() => isCameraBroken ? onError?.(new Error('The camera is in use')) : onReady?.())
    useEffect(() => {
      if (isActive) reportStart()
    }, [isActive, isCameraBroken])

    useImperativeHandle(ref, () => ({
      async capturePhoto () {
        const uri = await encodeAsJpeg(sceneUri)
        textByPhotoUri.set(uri, displayText)
        return { uri, width: SCENE_WIDTH, height: SCENE_HEIGHT }
      }
    }))

    return <Image source={{ uri: sceneUri }} resizeMode='cover' style={style} />
  }

  return {
    camera: { CameraView },
    textRecognizer: { recognizeText: async uri => buildRecognitionResult(textByPhotoUri.get(uri)) }
  }
}
