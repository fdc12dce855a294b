import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildDetector, buildVehicle, createFakeServer, createTestApp, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { buildTokyoReservation, installTokyoClock } from '../../../test/support/schedule'
import { selectCheckFlow } from '../../store/checkFlow'
import { savePairing } from '../../store/detectors'

installTokyoClock('08:42')

const reservation = buildTokyoReservation('09:00', '11:00')

function renderSetup (serverOptions) {
  return renderApp({ route: 'CheckSetup', server: createFakeServer({ detectors: [buildDetector()], ...serverOptions }) })
}

async function startCheck ({ user, store }, buttonName = 'Photograph the display') {
  await user.press(screen.getByRole('button', { name: buttonName }))
  await act(waitUntilIdle)
  return selectCheckFlow(store.getState())
}

describe('CheckSetupScreen', () => {
  it('starts the due pre-check of the next reservation by default', async () => {
    const app = await renderSetup({ reservations: [reservation] })

    expect(await startCheck(app)).toMatchObject({ type: 'pre', reservationId: reservation.id, vehicleId: reservation.vehicle.id })
  })

  it('opens Photo measure for a standalone detector', async () => {
    const app = await renderSetup()

    await startCheck(app)

    expect(app.navigation.getCurrentRoute().name).toBe('PhotoMeasure')
  })

  it('opens BLE measure for a paired detector', async () => {
    const testApp = await createTestApp()
    const pairing = { adapterId: 'bactrack-c-series', deviceId: 'C4:7F:51:00:00:01' }
    testApp.store.dispatch(savePairing({ detectorId: testApp.server.detectors[0].id, pairing }))
    const app = await renderApp({ testApp, route: 'CheckSetup' })

    await startCheck(app, 'Connect and measure')

    expect(app.navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'CheckSetup', 'BleMeasure'])
  })

  it('opens pairing for a Bluetooth detector that this phone has not paired', async () => {
    const app = await renderApp({ route: 'CheckSetup' })

    await startCheck(app, 'Pair and measure')

    expect(app.navigation.getCurrentRoute()).toMatchObject({ name: 'PairDetector', params: { detectorId: app.server.detectors[0].id, isForCheck: true } })
  })

  it('warns that a check outside its window will not count', async () => {
    const { user } = await renderSetup({ reservations: [reservation] })
    expect(screen.queryByText('Outside the check window')).toBeNull()

    await user.press(screen.getByRole('radio', { name: 'Post-drive' }))

    expect(screen.getByText(/won’t count for this reservation. The window opens today 10:45/)).toBeOnTheScreen()
  })

  it('starts a check without a reservation when the driver chooses none', async () => {
    const app = await renderSetup({ reservations: [reservation] })

    await app.user.press(screen.getByRole('button', { name: /Change/ }))
    await app.user.press(screen.getByRole('radio', { name: /No reservation/ }))

    expect(await startCheck(app)).toMatchObject({ reservationId: null, vehicleId: null })
  })

  it('finds a vehicle among 200 by a plate typed in full-width digits', async () => {
    const vehicles = Array.from({ length: 200 }, (_, index) => buildVehicle({ name: `Van ${index}`, plate: `SHN 400 · 21-${index}` }))
    const app = await renderSetup({ vehicles })

    await app.user.press(screen.getByRole('button', { name: /No vehicle/ }))
    fireEvent.changeText(screen.getByLabelText('Search'), '２１ １８７')
    await app.user.press(screen.getByRole('radio', { name: /Van 187/ }))

    expect((await startCheck(app)).vehicleId).toBe(vehicles[187].id)
  })

  it('offers the rest of a long detector list in a sheet', async () => {
    const detectors = Array.from({ length: 5 }, (_, index) => buildDetector({ serial: `T-${index}` }))
    const app = await renderSetup({ detectors })

    await app.user.press(screen.getByRole('button', { name: 'All 5 detectors' }))
    await app.user.press(screen.getByRole('radio', { name: /T-4/ }))

    expect((await startCheck(app)).detectorId).toBe(detectors[4].id)
  })

  it('asks for a detector and links to Detectors when there is none', async () => {
    const { user, navigation } = await renderSetup({ detectors: [] })
    expect(screen.getByRole('heading', { name: 'Add a detector first' })).toBeOnTheScreen()

    await user.press(screen.getByRole('button', { name: 'Go to Detectors' }))

    expect(navigation.getCurrentRoute().name).toBe('Detectors')
  })

  it('loads detectors again after they failed to load', async () => {
    const server = createFakeServer()
    server.failNextRequest('listDetectors', 503)
    const { user } = await renderApp({ server, route: 'CheckSetup' })

    await user.press(screen.getByRole('button', { name: 'Try again' }))

    expect(await screen.findByRole('radio', { name: /BACtrack C8/ })).toBeChecked()
  })
})
