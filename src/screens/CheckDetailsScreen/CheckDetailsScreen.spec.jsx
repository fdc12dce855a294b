import { act, screen } from '@testing-library/react-native'

import { buildCheck, createFakeServer, createTestApp, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { installTokyoClock } from '../../../test/support/schedule'

installTokyoClock('08:42')

async function renderDetails (testApp, checkId) {
  const app = await renderApp({ testApp, route: 'CheckDetails', params: { checkId } })
  await act(waitUntilIdle)
  return app
}

async function renderServerCheck (overrides) {
  const check = buildCheck({ face_photo_key: null, ...overrides })
  return renderDetails(await createTestApp({ server: createFakeServer({ checks: [check] }) }), check.id)
}

async function renderRefusedCheck () {
  const testApp = await createTestApp()
  testApp.server.failNextRequest('createCheck', 422)
  return renderDetails(testApp, await recordCheck(testApp))
}

describe('CheckDetailsScreen', () => {
  it('shows the next attempt of a queued check', async () => {
    const testApp = await createTestApp()
    await setAirplaneMode(testApp, true)

    await renderDetails(testApp, await recordCheck(testApp))

    expect(screen.getByText('Queued')).toBeOnTheScreen()
    expect(screen.getByText('Next try')).toBeOnTheScreen()
  })

  it('shows the server’s reason for a failed check', async () => {
    await renderRefusedCheck()

    expect(screen.getByText('The value is not valid.')).toBeOnTheScreen()
  })

  it('sends a failed check on "Try again"', async () => {
    const { user, server } = await renderRefusedCheck()

    await user.press(screen.getByRole('button', { name: 'Try again' }))
    await act(waitUntilIdle)

    expect(server.checks).toHaveLength(1)
    expect(screen.queryByText('This check was refused')).toBeNull()
  })

  it('shows both photos of a sent photo check', async () => {
    const testApp = await createTestApp()

    await renderDetails(testApp, await recordCheck(testApp, { method: 'ocr' }))

    expect(screen.getByLabelText('Display photo').props.source.uri).toMatch(/^data:image\/jpeg/)
    expect(screen.getByLabelText('Face photo').props.source.uri).toMatch(/^data:image\/jpeg/)
  })

  it('retries a photo that failed to load', async () => {
    const testApp = await createTestApp()
    testApp.server.failNextRequest('getPhoto', 503)
    const { user } = await renderDetails(testApp, await recordCheck(testApp))

    await user.press(screen.getByRole('button', { name: 'Try again' }))

    expect(await screen.findByLabelText('Face photo')).toBeOnTheScreen()
  })

  it('says that a photo is not available', async () => {
    await renderServerCheck()

    expect(screen.getByText('Not available')).toBeOnTheScreen()
  })

  it('shows the value first read for a corrected check', async () => {
    await renderServerCheck({ method: 'ocr', ocr_corrected: true, ocr_recognized_value: '0.08' })

    expect(screen.getByText('First read as 0.08')).toBeOnTheScreen()
  })

  it('shows a %BAC reading as the detector displayed it', async () => {
    await renderServerCheck({ unit: 'percent_bac', value_raw: '0.040', value_mg_l: '0.200', result: 'detected' })

    expect(screen.getByText('0.040 %BAC')).toBeOnTheScreen()
  })
})
