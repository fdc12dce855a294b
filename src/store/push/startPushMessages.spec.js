import { SCRIPTED_PUSH_TOKEN } from '../../../dev/push/scriptedPushGateway'
import { signInAs, waitUntilIdle } from '../../../test/support'
import { buildReview, LOG_ID } from '../../../test/support/buildLog'
import { createLogsTestApp } from '../../../test/support/createLogsTestApp'
import { getSessionToken, refreshProfile } from '../auth'
import { selectLog, submitLog } from '../logs'
import { signOut } from '../signOut'
import { handlePushMessage } from './handlePushMessage'

async function emitMessage ({ services }, message) {
  services.pushGateway.emitMessage(message)
  await waitUntilIdle()
}

function getNotifications ({ services }) {
  return [...services.notifications.displayed.values()]
}

function getSavedPushTokens ({ server }) {
  return server.getRequests('savePushToken').map(({ body }) => body.push_token)
}

describe('registration', () => {
  it('registers the gateway with the session token', async () => {
    const { store, services } = await createLogsTestApp()

    expect(services.pushGateway.getSessionToken()).toBe(await store.dispatch(getSessionToken()))
  })

  it('stores the push token on the server', async () => {
    const app = await createLogsTestApp()

    expect(getSavedPushTokens(app)).toEqual([SCRIPTED_PUSH_TOKEN])
  })

  it('retries storing the push token once a message arrives', async () => {
    const app = await createLogsTestApp({ isSignedIn: false })
    app.server.failNextRequest('savePushToken', 503)
    await signInAs(app, app.server.driver)

    await emitMessage(app, { type: 'resync' })
    await emitMessage(app, { type: 'resync' })

    expect(getSavedPushTokens(app)).toEqual([SCRIPTED_PUSH_TOKEN, SCRIPTED_PUSH_TOKEN])
  })

  it('unregisters at sign-out', async () => {
    const { store, services } = await createLogsTestApp()

    await store.dispatch(signOut())

    expect(services.pushGateway.getSessionToken()).toBeNull()
  })

  it('unregisters when the session expires', async () => {
    const { store, services, server } = await createLogsTestApp()
    server.expireTokens()

    await store.dispatch(refreshProfile())

    expect(services.pushGateway.getSessionToken()).toBeNull()
  })
})

describe('refreshing', () => {
  it.each([
    ['user.updated', ['getProfile']],
    ['vehicle.updated', ['listVehicles', 'listReservations']],
    ['detector.updated', ['listDetectors']],
    ['reservation.updated', ['listReservations']],
    ['check.created', ['listChecks', 'listReservations']],
    ['check.updated', ['listChecks']],
    ['log.updated', ['getLog']],
    ['resync', ['getProfile', 'listVehicles', 'listDetectors', 'listReservations', 'listChecks', 'listLogs']],
    ['future.event', []]
  ])('answers %s with the requests %j', async (type, expectedNames) => {
    const app = await createLogsTestApp()
    const previousRequestCount = app.server.requests.length

    await emitMessage(app, { type, id: LOG_ID })

    expect(new Set(app.server.requests.slice(previousRequestCount).map(({ name }) => name))).toEqual(new Set(expectedNames))
  })

  it('caches the decision on a log', async () => {
    const app = await createLogsTestApp()
    app.server.changeLog(LOG_ID, buildReview('approved'))

    await emitMessage(app, { type: 'log.approved', id: LOG_ID })

    expect(selectLog(app.store.getState(), LOG_ID).status).toBe('approved')
  })
})

describe('notifications', () => {
  it('shows the scripted detected alert', async () => {
    const app = await createLogsTestApp()

    app.services.pushGateway.emitDetectedAlert()
    await waitUntilIdle()

    expect(getNotifications(app)).toMatchObject([{ title: 'Alcohol detected', body: 'Do not drive. Your administrator has been notified.' }])
  })

  it('handles a message whose notification cannot be displayed', async () => {
    const { store, services } = await createLogsTestApp()
    jest.spyOn(services.notifications, 'displayNotification').mockRejectedValue(new Error('Not permitted'))

    const handling = store.dispatch(handlePushMessage({ type: 'alert.created', id: 'alert-1', alert_kind: 'detected' }))

    await expect(handling).resolves.toBeDefined()
  })

  it('shows a missed check', async () => {
    const app = await createLogsTestApp()

    await emitMessage(app, { type: 'alert.created', id: 'alert-1', alert_kind: 'missed_pre' })

    expect(getNotifications(app)).toMatchObject([{ title: 'Pre-drive check missing' }])
  })

  it('shows nothing for an alert meant for administrators', async () => {
    const app = await createLogsTestApp()

    await emitMessage(app, { type: 'alert.created', id: 'alert-1', alert_kind: 'downward_correction' })

    expect(getNotifications(app)).toEqual([])
  })

  it('shows a returned log with its comment', async () => {
    const app = await createLogsTestApp()
    app.server.changeLog(LOG_ID, buildReview('returned', 'Add the customer.'))

    await emitMessage(app, { type: 'log.returned', id: LOG_ID })

    expect(getNotifications(app)).toMatchObject([{ title: 'Driving log returned', body: 'Hiace 2 · Friday 8 January\nAdd the customer.' }])
  })

  it('shows a decision that was made while disconnected', async () => {
    const app = await createLogsTestApp()
    app.server.changeLog(LOG_ID, buildReview('approved'))

    await emitMessage(app, { type: 'resync' })

    expect(getNotifications(app)).toMatchObject([{ title: 'Driving log approved', body: 'Hiace 2 · Friday 8 January' }])
  })

  it('shows nothing for decisions made before sign-in', async () => {
    const app = await createLogsTestApp({ logs: [buildReview('approved')] })

    await emitMessage(app, { type: 'resync' })

    expect(getNotifications(app)).toEqual([])
  })

  it('removes the notification of a returned log once it is submitted again', async () => {
    const app = await createLogsTestApp()
    app.server.changeLog(LOG_ID, buildReview('returned', 'Add the customer.'))
    await emitMessage(app, { type: 'log.returned', id: LOG_ID })

    await app.store.dispatch(submitLog(LOG_ID))

    expect(getNotifications(app)).toEqual([])
  })
})
