import { screen } from '@testing-library/react-native'

import { buildDetector, createFakeServer, setAirplaneMode } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { createPairedTestApp, getRouteNames, pressButton, runAndSettle } from '../../../test/support/screenActions'
import { refreshDetectors, saveDetectorStatus } from '../../store/detectors'

function renderDetectors (detectors) {
  return renderApp({ route: 'Detectors', server: createFakeServer({ detectors }) })
}

describe('DetectorsScreen', () => {
  it('lists the driver’s detectors before the company’s', async () => {
    await renderDetectors([buildDetector({ model: 'FC-1200', owner: null }), buildDetector()])

    const texts = screen.getAllByText(/ detectors$|^Tanita/).map(element => element.props.children)

    expect(texts).toEqual(['Your detectors', 'Tanita EA-100', 'Company detectors', 'Tanita FC-1200'])
  })

  it('marks a Bluetooth detector that another phone paired', async () => {
    await renderDetectors([buildDetector({ kind: 'ble', ble_device_id: 'C4:7F:51:00:00:09' })])

    expect(screen.getByText('Not paired on this phone')).toBeOnTheScreen()
  })

  it('shows the last battery level, use count and calibration date', async () => {
    const testApp = await createPairedTestApp()
    const status = { batteryPercent: 10, useCount: 1204, calibrationDate: '2026-09-14' }
    testApp.store.dispatch(saveDetectorStatus({ detectorId: testApp.server.detectors[0].id, status }))

    await renderApp({ route: 'Detectors', testApp })

    expect(screen.getByRole('button', { name: /BACtrack C8/ })).toHaveTextContent(/Battery low.*1,204 uses.*Calibrated 14 Sep 2026/)
  })

  it('leads from the empty state to adding a detector', async () => {
    const app = await renderDetectors([])
    expect(screen.getByText('No detectors yet')).toBeOnTheScreen()

    await pressButton(app, 'Add detector')

    expect(getRouteNames(app)).toEqual(['Tabs', 'AddDetector'])
  })

  it('shows a skeleton until the first load ends', async () => {
    const server = createFakeServer()
    server.holdNextRequest('listDetectors')

    await renderApp({ route: 'Detectors', server })

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('retries a failed first load', async () => {
    const server = createFakeServer()
    server.failNextRequest('listDetectors', 503)
    const app = await renderApp({ route: 'Detectors', server })

    await pressButton(app, 'Try again')

    expect(screen.getByText('Tanita EA-100')).toBeOnTheScreen()
  })

  it('keeps the cached list and says so when offline', async () => {
    const app = await renderDetectors([buildDetector()])

    await runAndSettle(() => setAirplaneMode(app, true))
    await runAndSettle(() => app.store.dispatch(refreshDetectors()))

    expect(screen.getByText('Tanita EA-100')).toBeOnTheScreen()
    expect(screen.getByText(/offline/i)).toBeOnTheScreen()
  })

  it('searches a long list', async () => {
    const app = await renderDetectors(Array.from({ length: 12 }, (_, index) => buildDetector({ serial: `T-${100 + index}` })))

    await app.user.paste(screen.getByLabelText('Search detectors'), 't-111')

    expect(screen.getByRole('button', { name: /Tanita/ })).toHaveTextContent(/T-111/)
  })
})
