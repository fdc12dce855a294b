import { act, render } from '@testing-library/react-native'
import { createRef } from 'react'

import { nativeCamera, resetNativeCamera } from '../../test/fakes/nitroCamera'
import { camera } from './camera'

jest.mock('react-native-nitro-modules', () => require('../../test/fakes/nitroCamera'))

async function renderCamera (initialProps) {
  const props = { ref: createRef(), position: 'back', isActive: true, onReady: jest.fn(), onError: jest.fn(), ...initialProps }
  const view = render(<camera.CameraView {...props} />)
  await act(async () => {})

  return {
    ...props,
    capturePhoto: () => props.ref.current.capturePhoto(),
    updateProps: changedProps => act(async () => view.rerender(<camera.CameraView {...props} {...changedProps} />))
  }
}

beforeEach(resetNativeCamera)

describe('session', () => {
  it('reports ready each time it starts', async () => {
    const { onReady, updateProps } = await renderCamera()

    await updateProps({ isActive: false })
    await updateProps({ isActive: true })

    expect(onReady).toHaveBeenCalledTimes(2)
  })

  it('reports a camera that cannot be configured', async () => {
    nativeCamera.configurationError = new Error('No front camera')

    const { onError } = await renderCamera({ position: 'front' })

    expect(onError).toHaveBeenCalledWith(nativeCamera.configurationError)
  })
})

describe('torch', () => {
  it('is lit again after the session restarts', async () => {
    const { updateProps } = await renderCamera({ isTorchOn: true })

    await updateProps({ isActive: false })
    await updateProps({ isActive: true })

    expect(nativeCamera.torchMode).toBe('on')
  })

  it('causes no camera error when it is missing', async () => {
    nativeCamera.hasTorch = false

    const { onError } = await renderCamera({ isTorchOn: true })

    expect(onError).not.toHaveBeenCalled()
  })
})

describe('capturePhoto', () => {
  it.each([
    [{ width: 3024, height: 4032 }, { width: 960, height: 1280 }],
    [{ width: 1920, height: 1080 }, { width: 1280, height: 720 }],
    [{ width: 480, height: 640 }, { width: 480, height: 640 }]
  ])('redraws a %j photo as a %j JPEG', async (photoSize, expectedSize) => {
    nativeCamera.photoSize = photoSize
    const { capturePhoto } = await renderCamera()

    expect(await capturePhoto()).toEqual({ uri: 'file:///cache/photo.jpg', ...expectedSize })
    expect(nativeCamera.savedImage).toMatchObject({ ...expectedSize, format: 'jpg', isResized: true })
  })

  it('releases the native buffers when saving fails', async () => {
    nativeCamera.saveError = new Error('Disk full')
    const { capturePhoto } = await renderCamera()

    await expect(capturePhoto()).rejects.toThrow('Disk full')

    expect(nativeCamera.undisposedObjects.size).toBe(0)
  })
})
