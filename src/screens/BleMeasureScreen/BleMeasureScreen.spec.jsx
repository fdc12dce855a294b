import { screen } from '@testing-library/react-native'
import { AccessibilityInfo, Vibration } from 'react-native'

import { renderApp } from '../../../test/support/renderApp'
import { createPairedTestApp, getChecks, getRouteNames, pressButton, renderCheckStep, runAndSettle } from '../../../test/support/screenActions'
import { selectDetectorStatus } from '../../store/detectors'

async function renderMeasurement () {
  const app = await renderCheckStep(await createPairedTestApp(), { route: 'BleMeasure', kind: 'ble' })
  return { ...app, bleDetector: app.services.bleDetector }
}

function emitProgress ({ bleDetector }, progress) {
  return runAndSettle(() => bleDetector.emitProgress(progress))
}

beforeEach(() => jest.clearAllMocks())

describe('a Bluetooth check', () => {
  it('takes four taps from Home to a sent check', async () => {
    const app = await renderApp({ testApp: await createPairedTestApp() })
    app.services.bleDetector.scriptReading({ value: '0.000', unit: 'percent_bac' })

    await pressButton(app, 'Start check')
    await pressButton(app, 'Connect and measure')
    await pressButton(app, 'Take photo')
    await pressButton(app, 'Submit check')

    expect(getChecks(app)).toMatchObject([{ method: 'ble', photos: { face: 'stored' }, sync: { state: 'sent' } }])
    expect(app.server.checks).toHaveLength(1)
  })

  it('returns to the choice of detector when this one needs calibration', async () => {
    const app = await renderApp({ testApp: await createPairedTestApp(), route: 'CheckSetup' })
    app.services.bleDetector.scriptMeasurementError('calibration_needed')

    await pressButton(app, 'Connect and measure')
    await pressButton(app, 'Choose another detector')

    expect(getRouteNames(app)).toEqual(['Tabs', 'CheckSetup'])
  })
})

describe('BleMeasureScreen', () => {
  it('connects only to the paired device and verifies its serial', async () => {
    const { bleDetector } = await renderMeasurement()

    expect(bleDetector.calls.measurement).toMatchObject([{ deviceId: 'C4:7F:51:00:00:01', expectedSerial: '1240417' }])
  })

  it.each([
    ['connecting', 'Connecting', 'Connect'],
    ['warming_up', 'Warming up', 'Warm up'],
    ['ready', 'Blow now', 'Blow'],
    ['blowing', 'Keep blowing', 'Blow'],
    ['analyzing', 'Analyzing', 'Analyze']
  ])('shows phase %s as "%s"', async (phase, expectedTitle, expectedStep) => {
    await emitProgress(await renderMeasurement(), { phase })

    expect(screen.getByRole('progressbar', { name: expectedTitle })).toBeOnTheScreen()
    expect(screen.getByLabelText(`${expectedStep}, in progress`)).toBeOnTheScreen()
  })

  it('counts down the warm-up', async () => {
    await emitProgress(await renderMeasurement(), { phase: 'warming_up', countdownSeconds: 7 })

    expect(screen.getByText('7')).toBeOnTheScreen()
  })

  it('fills the ring with the progress of the blow', async () => {
    await emitProgress(await renderMeasurement(), { phase: 'blowing', blowProgress: 0.6 })

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 })
  })

  it('announces "Blow now" to screen readers', async () => {
    await emitProgress(await renderMeasurement(), { phase: 'ready' })

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Blow now/))
  })

  it('vibrates at "Blow now" and not again while the driver blows', async () => {
    const app = await renderMeasurement()

    await emitProgress(app, { phase: 'warming_up' })
    expect(Vibration.vibrate).not.toHaveBeenCalled()
    await emitProgress(app, { phase: 'ready' })
    await emitProgress(app, { phase: 'blowing' })

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1)
  })

  it('records the reading in its own unit before the face photo', async () => {
    const app = await renderMeasurement()

    await runAndSettle(() => app.bleDetector.finishMeasurement({ value: '0.20', unit: 'mg_l_breath' }))

    expect(getChecks(app)).toMatchObject([{ value_mg_l: '0.200', unit: 'mg_l_breath', result: 'detected' }])
    expect(getRouteNames(app)).toEqual(['Tabs', 'FacePhoto'])
  })

  it('keeps the battery level from a measurement that fails', async () => {
    const app = await renderMeasurement()

    await emitProgress(app, { phase: 'warming_up', status: { batteryPercent: 5 } })
    await runAndSettle(() => app.bleDetector.failMeasurement('low_battery'))

    expect(selectDetectorStatus(app.store.getState(), app.server.detectors[0].id)).toMatchObject({ batteryPercent: 5 })
  })

  it.each([
    ['going back', app => pressButton(app, 'Back')],
    ['switching to a photo', app => pressButton(app, 'Use photo instead')],
    ['backgrounding the app', app => runAndSettle(() => app.services.appState.setActive(false))]
  ])('releases the detector and creates no check on %s', async (_, leaveMeasurement) => {
    const app = await renderMeasurement()

    await leaveMeasurement(app)

    expect(app.bleDetector.isActive('measurement')).toBe(false)
    expect(getChecks(app)).toEqual([])
  })

  it('waits for a tap before measuring again after the background', async () => {
    const app = await renderMeasurement()

    await runAndSettle(() => app.services.appState.setActive(false))
    await runAndSettle(() => app.services.appState.setActive(true))

    expect(screen.getByText('Stopped when you left the app')).toBeOnTheScreen()
    expect(app.bleDetector.calls.measurement).toHaveLength(1)
  })

  it.each([
    ['goes back', app => app.navigation.goBack()],
    ['backgrounds the app', app => app.services.appState.setActive(false)]
  ])('keeps a reading that arrives just as the driver %s', async (_, leaveMeasurement) => {
    const app = await renderMeasurement()

    await runAndSettle(() => {
      app.bleDetector.finishMeasurement({ value: '0.20' })
      leaveMeasurement(app)
    })

    expect(getChecks(app)).toMatchObject([{ result: 'detected' }])
    expect(screen.getByText('Do not drive.')).toBeOnTheScreen()
  })
})

describe('leaving while the detector analyzes', () => {
  async function renderLeaveQuestion (buttonName) {
    const app = await renderMeasurement()
    await emitProgress(app, { phase: 'analyzing' })
    await pressButton(app, buttonName)
    return app
  }

  it.each(['Back', 'Use photo instead'])('by "%s" records a reading that arrives before the driver has confirmed', async buttonName => {
    const app = await renderLeaveQuestion(buttonName)

    await runAndSettle(() => app.bleDetector.finishMeasurement({ value: '0.200', unit: 'mg_l_breath' }))

    expect(getChecks(app)).toMatchObject([{ result: 'detected' }])
    expect(getRouteNames(app)).toEqual(['Tabs', 'FacePhoto'])
  })

  it('releases the connection once the driver has confirmed', async () => {
    const app = await renderLeaveQuestion('Back')

    await pressButton(app, 'Stop measuring')

    expect(app.bleDetector.isActive('measurement')).toBe(false)
  })
})
