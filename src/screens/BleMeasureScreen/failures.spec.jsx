import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { buildLine, buildRecognitionResult } from '../../../test/support/recognitionResult'
import { createPairedTestApp, getChecks, getRouteNames, pressButton, renderCheckStep, runAndSettle } from '../../../test/support/screenActions'
import { DetectorErrorCode } from '../../bluetooth'
import { selectCheckFlow } from '../../store/checkFlow'

const TITLES_BY_ERROR_CODE = {
  bluetooth_off: 'Bluetooth is off',
  bluetooth_unsupported: 'This phone can’t use Bluetooth detectors',
  permission_denied: 'Allow Bluetooth',
  permission_blocked: 'Bluetooth isn’t allowed',
  location_services_off: 'Location is off',
  scan_failed: 'Your phone paused the search',
  detector_not_found: 'Detector not found',
  connection_failed: 'Couldn’t connect',
  connection_lost: 'Connection lost, try again',
  unsupported_detector: 'This detector isn’t supported',
  wrong_serial: 'That’s a different detector',
  timeout: 'The detector took too long',
  no_blow: 'No breath received',
  weak_blow: 'Blow harder and longer',
  low_battery: 'Detector battery is low',
  temperature_out_of_range: 'Detector is too hot or too cold',
  calibration_needed: 'Detector needs calibration',
  sensor_error: 'The sensor reported a fault',
  over_range: 'Too high to measure',
  cancelled: 'Stopped when you left the app'
}

async function renderFailure (errorCode, permissionOverrides) {
  const testApp = await createPairedTestApp()
  Object.assign(testApp.services.permissions, permissionOverrides)
  testApp.services.bleDetector.scriptMeasurementError(errorCode)
  return renderCheckStep(testApp, { route: 'BleMeasure', kind: 'ble' })
}

afterEach(() => jest.restoreAllMocks())

describe('BleMeasureScreen failures', () => {
  it.each(Object.values(DetectorErrorCode))('explains %s, offers a photo and creates no check', async errorCode => {
    const app = await renderFailure(errorCode)

    expect(screen.getByRole('heading', { name: TITLES_BY_ERROR_CODE[errorCode] })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Use photo instead' })).toBeEnabled()
    expect(getChecks(app)).toEqual([])
  })

  it('measures again on "Try again"', async () => {
    const app = await renderFailure('weak_blow')
    app.services.bleDetector.scriptReading({ value: '0.00' })

    await pressButton(app, 'Try again')

    expect(getChecks(app)).toHaveLength(1)
  })

  it('continues the same check with the same detector on "Use photo instead"', async () => {
    const app = await renderFailure('connection_lost')
    const { checkId, detectorId } = selectCheckFlow(app.store.getState())
    app.services.textRecognizer.result = buildRecognitionResult([buildLine('0.010')])

    await pressButton(app, 'Use photo instead')
    await pressButton(app, 'Take photo')
    await pressButton(app, 'This matches the display')

    expect(getChecks(app)).toMatchObject([{ id: checkId, detector_id: detectorId, method: 'ocr', unit: 'percent_bac', value_mg_l: '0.050' }])
  })

  it('shows "Do not drive." and the call button when the detector is over range', async () => {
    await renderFailure('over_range')

    expect(screen.getByText('Do not drive.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Call administrator' })).toBeOnTheScreen()
  })

  it('offers no retry on a phone without Bluetooth', async () => {
    await renderFailure('bluetooth_unsupported')

    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull()
  })

  it('offers to pair again when the detector is not found', async () => {
    const app = await renderFailure('detector_not_found')

    await pressButton(app, 'Pair again')

    expect(getRouteNames(app)).toEqual(['Tabs', 'PairDetector'])
  })

  it.each([
    ['permission_blocked', 'Open settings', 'openSettings'],
    ['location_services_off', 'Open location settings', 'openLocationSettings'],
    ['bluetooth_off', 'Open Bluetooth settings', 'openBluetoothSettings']
  ])('links %s to the settings and measures on return', async (errorCode, buttonName, methodName) => {
    const app = await renderFailure(errorCode)

    await pressButton(app, buttonName)
    await runAndSettle(() => app.services.appState.setActive(false))
    await runAndSettle(() => app.services.appState.setActive(true))

    expect(app.services.permissions[methodName]).toHaveBeenCalledTimes(1)
    expect(app.services.bleDetector.isActive('measurement')).toBe(true)
  })

  it('measures once the driver grants the permission', async () => {
    const app = await renderFailure('permission_denied', { requestResults: { bluetooth: 'granted' } })

    await pressButton(app, 'Continue')

    expect(app.services.bleDetector.isActive('measurement')).toBe(true)
  })

  it('links to the settings when the permission request is blocked', async () => {
    const app = await renderFailure('permission_denied', { requestResults: { bluetooth: 'blocked' } })

    await pressButton(app, 'Continue')

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen()
  })

  it.each([
    ['Android 12 and newer', false, 'Allow nearby devices'],
    ['Android 11 and older', true, 'Allow location to find detectors']
  ])('names the permission as %s do', async (_, isLocationRequiredForBluetooth, expectedTitle) => {
    jest.replaceProperty(Platform, 'OS', 'android')

    await renderFailure('permission_denied', { isLocationRequiredForBluetooth })

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen()
  })
})
