import { screen } from '@testing-library/react-native'

import { buildDiscoveredDetector } from '../../../test/fakes/bleDetector'
import { buildDetector, createFakeServer, createTestApp } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { createPairedTestApp, getRouteNames, pressButton, renderCheckStep, runAndSettle } from '../../../test/support/screenActions'
import { refreshDetectors, selectPairing } from '../../store/detectors'

const NEAR_DEVICE = buildDiscoveredDetector({ deviceId: 'C4:7F:51:00:4F:2A', rssi: -48 })
const FAR_DEVICE = buildDiscoveredDetector({ deviceId: 'C4:7F:51:00:91:C0', rssi: -84 })
const COMPANY_DETECTOR = buildDetector({ owner: null, maker: 'BACtrack', model: 'C8', serial: '1240417', kind: 'ble', ble_adapter_id: 'bactrack-c-series' })

function emitDevices (app, devices = [NEAR_DEVICE, FAR_DEVICE]) {
  return runAndSettle(() => app.services.bleDetector.emitDetectors(devices))
}

async function renderAddFlow (detectors = []) {
  const app = await renderApp({ route: 'AddDetector', server: createFakeServer({ detectors }) })
  await pressButton(app, /Bluetooth detector/)
  await emitDevices(app)
  return app
}

function renderCompanyPairing () {
  return renderApp({ route: 'PairDetector', params: { detectorId: COMPANY_DETECTOR.id }, server: createFakeServer({ detectors: [COMPANY_DETECTOR] }) })
}

function getPairing ({ store }, detector) {
  return selectPairing(store.getState(), detector.id)
}

describe('adding a Bluetooth detector', () => {
  it('tells identical detectors apart by signal strength and device id', async () => {
    await renderAddFlow()

    expect(screen.getByText('Very close · ends in 4F2A')).toBeOnTheScreen()
    expect(screen.getByText('Farther · ends in 91C0')).toBeOnTheScreen()
  })

  it('stops the scan and connects to the selected device', async () => {
    const app = await renderAddFlow()

    await pressButton(app, /ends in 91C0/)

    expect(app.services.bleDetector.isActive('scan')).toBe(false)
    expect(app.services.bleDetector.calls.pairing).toMatchObject([{ deviceId: FAR_DEVICE.deviceId }])
  })

  it('saves what the detector reported and returns to where adding began', async () => {
    const app = await renderAddFlow()
    app.services.bleDetector.scriptPairing()

    await pressButton(app, /ends in 4F2A/)
    await pressButton(app, 'Save detector')

    expect(app.server.detectors).toMatchObject([
      { maker: 'BACtrack', model: 'C8', serial: '1240417', kind: 'ble', unit: 'percent_bac', ble_adapter_id: 'bactrack-c-series' }
    ])
    expect(getPairing(app, app.server.detectors[0])).toMatchObject({ deviceId: NEAR_DEVICE.deviceId })
    expect(getRouteNames(app)).toEqual(['Tabs'])
  })

  it('pairs a detector that is already on record instead of adding it again', async () => {
    const app = await renderAddFlow([COMPANY_DETECTOR])
    app.services.bleDetector.scriptPairing()

    await pressButton(app, /ends in 4F2A/)
    await pressButton(app, 'Done')

    expect(getPairing(app, COMPANY_DETECTOR)).toMatchObject({ deviceId: NEAR_DEVICE.deviceId })
    expect(getRouteNames(app)).toEqual(['Tabs'])
  })

  it('does not offer a device that is paired as another detector', async () => {
    const app = await renderApp({ route: 'PairDetector', testApp: await createPairedTestApp() })

    await emitDevices(app, [buildDiscoveredDetector()])

    expect(screen.getByText('Paired')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /ends in/ })).toBeNull()
  })

  it('leads an unlisted detector to the standalone form', async () => {
    const app = await renderAddFlow()

    await pressButton(app, 'My detector isn’t listed')

    expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'DetectorForm', params: { kind: 'standalone' } })
    expect(app.services.bleDetector.isActive('scan')).toBe(false)
  })

  it('explains the permission before requesting it', async () => {
    const testApp = await createTestApp()
    const { bleDetector, permissions } = testApp.services
    const requestPermission = jest.spyOn(permissions, 'requestPermission')
    bleDetector.scriptScanError('permission_denied')
    const app = await renderApp({ route: 'PairDetector', testApp })
    expect(requestPermission).not.toHaveBeenCalledWith('bluetooth')

    await pressButton(app, 'Continue')

    expect(requestPermission).toHaveBeenCalledWith('bluetooth')
    expect(bleDetector.isActive('scan')).toBe(true)
  })

  it('scans only while the app is in the foreground', async () => {
    const { services: { appState, bleDetector } } = await renderAddFlow()

    await runAndSettle(() => appState.setActive(false))
    expect(bleDetector.isActive('scan')).toBe(false)
    await runAndSettle(() => appState.setActive(true))

    expect(bleDetector.isActive('scan')).toBe(true)
  })

  it('releases the connection and scans again on "Cancel"', async () => {
    const app = await renderAddFlow()
    await pressButton(app, /ends in 4F2A/)

    await pressButton(app, 'Cancel')

    expect(app.services.bleDetector.isActive('pairing')).toBe(false)
    expect(app.services.bleDetector.isActive('scan')).toBe(true)
  })
})

describe('pairing a detector on record', () => {
  it('lists only devices of its protocol', async () => {
    await emitDevices(await renderCompanyPairing(), [NEAR_DEVICE, { ...FAR_DEVICE, adapterId: 'titan' }])

    expect(screen.getAllByRole('button', { name: /ends in/ })).toHaveLength(1)
  })

  it('saves no pairing with a device of another serial, and scans again', async () => {
    const app = await renderCompanyPairing()
    await emitDevices(app)
    app.services.bleDetector.scriptPairingError('wrong_serial')

    await pressButton(app, /ends in 91C0/)
    await pressButton(app, 'Try again')

    expect(app.services.bleDetector.calls.pairing).toMatchObject([{ expectedSerial: '1240417' }])
    expect(getPairing(app, COMPANY_DETECTOR)).toBeUndefined()
    expect(app.services.bleDetector.isActive('scan')).toBe(true)
  })

  it('continues a waiting check whose detector was deleted during the scan', async () => {
    const testApp = await createTestApp({ server: createFakeServer({ detectors: [COMPANY_DETECTOR] }) })
    const app = await renderCheckStep(testApp, { route: 'PairDetector', params: { detectorId: COMPANY_DETECTOR.id, isForCheck: true }, kind: 'ble' })
    app.server.detectors.pop()
    await runAndSettle(() => app.store.dispatch(refreshDetectors()))
    await emitDevices(app)
    app.services.bleDetector.scriptPairing()

    await pressButton(app, /ends in 4F2A/)

    expect(getRouteNames(app)).toEqual(['Tabs', 'BleMeasure'])
  })

  it('measures with the new pairing when a check is waiting', async () => {
    const testApp = await createPairedTestApp()
    const params = { detectorId: testApp.server.detectors[0].id, isForCheck: true }
    const app = await renderCheckStep(testApp, { route: 'PairDetector', params, kind: 'ble' })
    await emitDevices(app)
    app.services.bleDetector.scriptPairing()

    await pressButton(app, /ends in 4F2A/)

    expect(app.services.bleDetector.calls.measurement).toMatchObject([{ deviceId: NEAR_DEVICE.deviceId }])
  })
})
