import { screen } from '@testing-library/react-native'

import { createPairedTestApp, getChecks, getRouteNames, pressButton, renderCheckStep, runAndSettle } from '../../../test/support/screenActions'

async function renderFacePhoto ({ value = '0.00', cameraPermission = 'granted', isStorageFull = false } = {}) {
  const testApp = await createPairedTestApp()
  const { bleDetector, keyValueStorage, permissions } = testApp.services
  permissions.statuses.camera = cameraPermission
  keyValueStorage.isFull = isStorageFull
  bleDetector.scriptReading({ value })

  const app = await renderCheckStep(testApp, { route: 'BleMeasure', kind: 'ble' })
  await runAndSettle()
  return app
}

function expectResultWithFacePhoto (app, expectedPhotoState) {
  expect(getRouteNames(app)).toEqual(['Tabs', 'Result'])
  expect(getChecks(app)).toMatchObject([{ value_raw: '0.00', photos: { face: expectedPhotoState } }])
}

describe('FacePhotoScreen', () => {
  it('attaches the photo and opens the result in one tap', async () => {
    const app = await renderFacePhoto()

    await pressButton(app, 'Take photo')

    expectResultWithFacePhoto(app, 'pending')
  })

  it('opens the result without a photo on going back', async () => {
    const app = await renderFacePhoto()

    await runAndSettle(() => app.navigation.goBack())

    expectResultWithFacePhoto(app, 'unavailable')
  })

  it('continues without a photo when the camera permission is blocked', async () => {
    const app = await renderFacePhoto({ cameraPermission: 'blocked' })

    await pressButton(app, 'Continue without photo')

    expectResultWithFacePhoto(app, 'unavailable')
  })

  it('takes the photo on return from granting the permission', async () => {
    const app = await renderFacePhoto({ cameraPermission: 'blocked' })

    await runAndSettle(() => app.services.appState.setActive(false))
    app.services.permissions.statuses.camera = 'granted'
    await runAndSettle(() => app.services.appState.setActive(true))
    await pressButton(app, 'Take photo')

    // Leaving the app made the check due, so its photo is uploaded without a submit.
    expectResultWithFacePhoto(app, 'stored')
  })

  it('continues without a photo after the capture fails', async () => {
    const app = await renderFacePhoto()
    app.services.camera.captureError = new Error('Capture failed')

    await pressButton(app, 'Take photo')
    await pressButton(app, 'Continue without photo')

    expectResultWithFacePhoto(app, 'unavailable')
  })

  it('does not reopen the result when a slow save ends after the driver has left', async () => {
    const app = await renderFacePhoto()
    const { photoFiles } = app.services
    const { savePhoto } = photoFiles
    let finishSave
    photoFiles.savePhoto = (...saveArguments) => new Promise(resolve => { finishSave = () => resolve(savePhoto(...saveArguments)) })
    await pressButton(app, 'Take photo')
    await pressButton(app, 'Close')
    await runAndSettle(() => app.navigation.goBack())

    await runAndSettle(finishSave)

    expect(getRouteNames(app)).toEqual(['Tabs'])
  })

  it('allows another photo after the file could not be saved', async () => {
    const app = await renderFacePhoto()
    app.services.photoFiles.isFull = true
    await pressButton(app, 'Take photo')

    app.services.photoFiles.isFull = false
    await pressButton(app, 'Take photo')

    expectResultWithFacePhoto(app, 'pending')
  })

  it.each(['granted', 'blocked'])('shows a detected reading at once when the camera permission is %s', async cameraPermission => {
    await renderFacePhoto({ value: '0.20', cameraPermission })

    expect(screen.getByText('Do not drive.')).toBeOnTheScreen()
    expect(screen.getByText('Alcohol detected: 0.200 mg/L.')).toBeOnTheScreen()
  })

  it('keeps a reading that storage refused on screen until a retry saves it', async () => {
    const app = await renderFacePhoto({ isStorageFull: true })
    expect(screen.getByText('Your reading of 0.000 mg/L isn’t saved yet')).toBeOnTheScreen()

    app.services.keyValueStorage.isFull = false
    await pressButton(app, 'Try again')

    expect(screen.queryByText(/isn’t saved yet/)).toBeNull()
    expect(getChecks(app)).toMatchObject([{ sync: { isSaved: true } }])
  })
})
