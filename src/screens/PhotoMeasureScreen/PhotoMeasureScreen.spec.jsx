import { screen } from '@testing-library/react-native'

import { createTestApp } from '../../../test/support'
import { buildLine, buildRecognitionResult } from '../../../test/support/recognitionResult'
import { getChecks, getRouteNames, pressButton, renderCheckStep, runAndSettle } from '../../../test/support/screenActions'

async function renderPhotoMeasure (cameraPermission = 'granted') {
  const testApp = await createTestApp()
  testApp.services.permissions.statuses.camera = cameraPermission
  return renderCheckStep(testApp, { route: 'PhotoMeasure', kind: 'standalone' })
}

function photographDisplay (app, text, frame) {
  app.services.textRecognizer.result = buildRecognitionResult([buildLine(text, frame)])
  return pressButton(app, 'Take photo')
}

async function renderReview (text) {
  const app = await renderPhotoMeasure()
  await photographDisplay(app, text)
  return app
}

async function retakePhoto (app, text) {
  await pressButton(app, 'Retake photo')
  await photographDisplay(app, text)
}

async function typeValue (app, buttonName, text) {
  await pressButton(app, buttonName)
  await app.user.paste(screen.getByLabelText('Value on the display (mg/L)'), text)
  await pressButton(app, 'Use this value')
}

describe('PhotoMeasureScreen', () => {
  it('shows the photo and the value read, and creates no check before confirmation', async () => {
    const app = await renderReview('O.l5')

    expect(screen.getByLabelText('Photo of the detector’s display')).toBeOnTheScreen()
    expect(screen.getByText('0.15 mg/L')).toBeOnTheScreen()
    expect(getChecks(app)).toEqual([])
  })

  it('records a confirmed value with its photo and opens the face photo', async () => {
    const app = await renderReview('0.00')

    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([
      { value_raw: '0.00', method: 'ocr', ocr_corrected: false, ocr_recognized_value: '0.00', photos: { meter: 'pending' } }
    ])
    expect(getRouteNames(app)).toEqual(['Tabs', 'FacePhoto'])
  })

  it('ignores a value outside the frame guide', async () => {
    await photographDisplay(await renderPhotoMeasure(), '0.00', { top: 20 })

    expect(screen.getByText('Couldn’t read the display')).toBeOnTheScreen()
  })

  it('uses the value of the retaken photo', async () => {
    const app = await renderReview('0.00')

    await retakePhoto(app, '0.12')

    expect(screen.getByText('0.12 mg/L')).toBeOnTheScreen()
  })

  it('records a retake that replaces a detected value as a correction of it', async () => {
    const app = await renderReview('0.15')

    await retakePhoto(app, '0.00')
    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([{ value_raw: '0.00', ocr_corrected: true, ocr_recognized_value: '0.15' }])
  })

  it('records %BAC when the display shows it on a detector registered as mg/L', async () => {
    const app = await renderReview('0.04%BAC')

    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([{ unit: 'percent_bac', value_mg_l: '0.200' }])
  })

  it('records the time of the photo, however late it is confirmed', async () => {
    const photoTime = '2027-01-11T05:00:00.000Z'
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(photoTime))
    const app = await renderReview('0.00')
    clockSpy.mockReturnValue(Date.parse('2027-01-11T09:00:00.000Z'))

    await pressButton(app, 'This matches the display')
    clockSpy.mockRestore()

    expect(getChecks(app)).toMatchObject([{ measured_at: photoTime }])
  })

  it.each([['Stay', ['Tabs', 'PhotoMeasure']], ['Leave', ['Tabs']]])('asks before leaving an unconfirmed value, and obeys "%s"', async (answer, expectedRouteNames) => {
    const app = await renderReview('0.15')

    await pressButton(app, 'Back')
    await pressButton(app, answer)

    expect(getRouteNames(app)).toEqual(expectedRouteNames)
  })

  it('turns the torch on', async () => {
    const app = await renderPhotoMeasure()

    await app.user.press(screen.getByRole('switch', { name: 'Torch' }))

    expect(screen.UNSAFE_getByType(app.services.camera.CameraView).props.isTorchOn).toBe(true)
  })
})

describe('correcting the value', () => {
  it.each(['0.05', '0,05', '.05', ' ０．０５ '])('records "%s" as a correction and keeps the value read', async text => {
    const app = await renderReview('0.00')

    await typeValue(app, 'Correct the value', text)
    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([{ value_mg_l: '0.050', result: 'detected', ocr_corrected: true, ocr_recognized_value: '0.00' }])
  })

  it('does not mark the same number as corrected', async () => {
    const app = await renderReview('0.10')

    await typeValue(app, 'Correct the value', '0.1')
    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([{ ocr_corrected: false }])
  })

  it.each([
    ['', /Type the number as the display shows it/],
    ['0.0.5', /Type the number as the display shows it/],
    ['15', /above the highest value/]
  ])('refuses "%s" and keeps the text', async (text, expectedMessage) => {
    await typeValue(await renderReview('0.00'), 'Correct the value', text)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    expect(screen.getByLabelText('Value on the display (mg/L)')).toHaveDisplayValue(text)
  })

  it('returns to the value read on going back', async () => {
    const app = await renderReview('0.15')

    await pressButton(app, 'Correct the value')
    await pressButton(app, 'Back')

    expect(screen.getByText('0.15 mg/L')).toBeOnTheScreen()
  })
})

describe('a failed read', () => {
  it.each([
    ['Err', 'Couldn’t read the display'],
    ['8.88', '8.88 mg/L is out of range']
  ])('of "%s" offers only a retake the first time', async (text, expectedTitle) => {
    await renderReview(text)

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Retake photo' })).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /Type the value|Correct the value|This matches/ })).toBeNull()
  })

  it('allows typing the value the second time, as a correction with the photo attached', async () => {
    const app = await renderReview('015')
    await retakePhoto(app, '015')

    await typeValue(app, 'Type the value', '0.00')
    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([{ value_raw: '0.00', ocr_corrected: true, ocr_recognized_value: null, photos: { meter: 'pending' } }])
  })

  it('includes an error from the recognizer', async () => {
    const app = await renderPhotoMeasure()
    app.services.textRecognizer.recognizeText = () => Promise.reject(new Error('Text recognition failed'))

    await pressButton(app, 'Take photo')

    expect(screen.getByText('Couldn’t read the display')).toBeOnTheScreen()
  })
})

describe('camera problems', () => {
  it.each(['denied', 'blocked'])('links to the settings when the permission is %s', async permissionStatus => {
    const app = await renderPhotoMeasure(permissionStatus)

    await pressButton(app, 'Open settings')

    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1)
  })

  it('shows the camera on return from granting the permission', async () => {
    const { services } = await renderPhotoMeasure('blocked')

    services.permissions.statuses.camera = 'granted'
    await runAndSettle(() => services.appState.setActive(true))

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  })

  it('reports a failed capture and allows another', async () => {
    const app = await renderPhotoMeasure()
    app.services.camera.captureError = new Error('Capture failed')

    await pressButton(app, 'Take photo')

    expect(screen.getByText('The photo didn’t work. Try again.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  })

  it('restarts a camera that failed', async () => {
    const app = await renderPhotoMeasure()
    await runAndSettle(() => screen.UNSAFE_getByType(app.services.camera.CameraView).props.onError(new Error('Camera in use')))

    await pressButton(app, 'Try again')

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  })
})
