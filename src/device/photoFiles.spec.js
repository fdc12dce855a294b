import { files } from '../../test/fakes/nativeModules'
import { NativeModules } from 'react-native'

import { photoFiles } from './photoFiles'

const TEMPORARY_URI = 'file:///cache/photo.jpg'

function interruptNextCopy () {
  NativeModules.ReactNativeBlobUtil.cp.mockImplementationOnce((sourcePath, destinationPath, reportError) => {
    files.set(destinationPath, 'truncated')
    reportError('No space left on device')
  })
}

beforeEach(() => {
  files.clear()
  files.set('/cache/photo.jpg', 'pixels')
})

it('moves a photo into the documents directory', async () => {
  await photoFiles.savePhoto(TEMPORARY_URI, 'face.jpg')

  expect(Object.fromEntries(files)).toEqual({ '/documents/face.jpg': 'pixels' })
})

it('has no photo after an interrupted save', async () => {
  interruptNextCopy()

  await expect(photoFiles.savePhoto(TEMPORARY_URI, 'face.jpg')).rejects.toThrow('No space left')

  expect(await photoFiles.hasPhoto('face.jpg')).toBe(false)
})

it('saves a photo over the remains of earlier attempts', async () => {
  files.set('/documents/face.jpg', 'old pixels')
  files.set('/documents/face.jpg.partial', 'truncated')

  await photoFiles.savePhoto(TEMPORARY_URI, 'face.jpg')

  expect(Object.fromEntries(files)).toEqual({ '/documents/face.jpg': 'pixels' })
})

it('deletes a saved photo', async () => {
  await photoFiles.savePhoto(TEMPORARY_URI, 'face.jpg')

  await photoFiles.deletePhoto('face.jpg')

  expect(files.size).toBe(0)
})

it('resolves when deleting a missing photo', async () => {
  await expect(photoFiles.deletePhoto('face.jpg')).resolves.toBeUndefined()
})

it('describes a photo as a file part of FormData', async () => {
  expect(await photoFiles.getUploadPart('face.jpg')).toEqual({ uri: 'file:///documents/face.jpg', type: 'image/jpeg', name: 'face.jpg' })
})
