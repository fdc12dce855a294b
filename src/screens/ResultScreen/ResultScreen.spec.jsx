import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Linking } from 'react-native'

import { buildCheck, createFakeServer, createTestApp, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { renderApp } from '../../../test/support/renderApp'
import { installTokyoClock } from '../../../test/support/schedule'

const NOTIFIED_TEXT = 'Your administrator has been notified.'
const DETECTED_VALUE = '0.200'

installTokyoClock('08:42')

async function renderResult (testApp, valueRaw) {
  const checkId = await recordCheck(testApp, { valueRaw, isSubmitted: false })
  return renderApp({ testApp, route: 'Result', params: { checkId } })
}

async function createOfflineApp (options) {
  const testApp = await createTestApp(options)
  await setAirplaneMode(testApp, true)
  return testApp
}

async function submitCheck ({ user }) {
  await user.press(screen.getByRole('button', { name: 'Submit check' }))
  await act(waitUntilIdle)
}

describe('ResultScreen when alcohol is not detected', () => {
  it('shows the result, value, time and location', async () => {
    await renderResult(await createTestApp())

    expect(screen.getByRole('heading', { name: 'Not detected' })).toBeOnTheScreen()
    expect(screen.getAllByText('0.000 mg/L')).toHaveLength(2)
    expect(screen.getByText('Pre-drive check · today 08:42')).toBeOnTheScreen()
    expect(screen.getByText('35.6285, 139.7388')).toBeOnTheScreen()
  })

  it('shows "No location" when the permission is denied', async () => {
    const testApp = await createTestApp()
    testApp.services.permissions.statuses.location = 'blocked'

    await renderResult(testApp)

    expect(screen.getByText('No location')).toBeOnTheScreen()
  })

  it('shows the check as sent after "Submit check"', async () => {
    await submitCheck(await renderResult(await createTestApp()))

    expect(screen.getByText('Sent')).toBeOnTheScreen()
  })

  it('shows the check as queued after "Submit check" offline', async () => {
    await submitCheck(await renderResult(await createOfflineApp()))

    expect(screen.getByText('Queued')).toBeOnTheScreen()
  })

  it('sends the check when the driver leaves without submitting', async () => {
    const { navigation, server } = await renderResult(await createTestApp())

    await act(async () => navigation.goBack())
    await act(waitUntilIdle)

    expect(server.checks).toHaveLength(1)
  })

  it('shows "Do not drive." when the server changes the result', async () => {
    const testApp = await createTestApp({ server: createFakeServer({ organization: { threshold_mg_l: '0.150' } }) })
    const app = await renderResult(testApp, '0.100')
    app.server.organization.threshold_mg_l = '0.000'

    await submitCheck(app)

    expect(screen.getByText('Do not drive.')).toBeOnTheScreen()
  })
})

describe('ResultScreen when alcohol is detected', () => {
  it('says that the administrator was notified only once the server has the record', async () => {
    const testApp = await createTestApp()
    const upload = testApp.server.holdNextRequest('createCheck')
    await renderResult(testApp, DETECTED_VALUE)
    expect(screen.getByText('Do not drive.')).toBeOnTheScreen()
    expect(screen.queryByText(NOTIFIED_TEXT)).toBeNull()

    upload.release()
    await act(waitUntilIdle)

    expect(screen.getByText(NOTIFIED_TEXT)).toBeOnTheScreen()
  })

  it('says that the administrator does not know yet when offline', async () => {
    await renderResult(await createOfflineApp(), DETECTED_VALUE)

    expect(screen.getByText(/You’re offline, so your administrator doesn’t know yet/)).toBeOnTheScreen()
  })

  it('says that the administrator does not know when the check is refused', async () => {
    const testApp = await createTestApp()
    testApp.server.failNextRequest('createCheck', 422)

    await renderResult(testApp, DETECTED_VALUE)

    expect(screen.getByText(/refused, so your administrator doesn’t know/)).toBeOnTheScreen()
  })

  it('says that the administrator does not know yet when the keychain cannot be read', async () => {
    const firstApp = await createTestApp()
    firstApp.services.keychain.readSession = () => Promise.reject(new Error('Keychain is locked'))

    await renderResult(await firstApp.restart(), DETECTED_VALUE)

    expect(screen.getByText(/couldn’t send the check, so your administrator doesn’t know yet/)).toBeOnTheScreen()
  })

  it('shows the detector’s own %BAC value beside the converted one', async () => {
    const check = buildCheck({ value_raw: '0.040', unit: 'percent_bac', value_mg_l: DETECTED_VALUE, result: 'detected' })
    const testApp = await createTestApp()
    testApp.server.checks.push({ ...check, driver_id: testApp.server.driver.id })

    await renderApp({ testApp: await testApp.restart(), route: 'Result', params: { checkId: check.id } })

    expect(screen.getByText('0.040 %BAC')).toBeOnTheScreen()
  })

  it('dials the organization’s contact phone', async () => {
    const openUrlSpy = jest.spyOn(Linking, 'openURL').mockResolvedValue()
    const { user } = await renderResult(await createOfflineApp(), DETECTED_VALUE)

    await user.press(screen.getByRole('button', { name: 'Call administrator' }))

    expect(openUrlSpy).toHaveBeenCalledWith('tel:0355500100')
  })

  it('offers no call without a contact phone', async () => {
    await renderResult(await createOfflineApp({ server: createFakeServer({ organization: { contact_phone: null } }) }), DETECTED_VALUE)

    expect(screen.queryByRole('button', { name: 'Call administrator' })).toBeNull()
  })

  it('does not call the check saved when storage is full', async () => {
    const testApp = await createOfflineApp()
    testApp.services.keyValueStorage.isFull = true

    await renderResult(testApp, DETECTED_VALUE)

    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen()
    expect(screen.queryByText(/is saved/)).toBeNull()
  })

  it('announces the result to screen readers', async () => {
    await renderResult(await createTestApp(), DETECTED_VALUE)

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Detected. 0.200 milligrams per liter. Do not drive.')
  })
})
