import { advanceTime, setAirplaneMode, signInAs, waitUntilIdle } from '../../../test/support'
import { buildReview, LOG_ID } from '../../../test/support/buildLog'
import { changeValues, createLogsTestApp, getEdit } from '../../../test/support/createLogsTestApp'
import { signOut } from '../signOut'
import { closeLog, openLog, refreshLogs, selectIsLogPlanOn, selectLog } from '.'

const DEBOUNCE_DELAY_MS = 1000
const RETRY_DELAY_MS = 30_000

async function switchDriver (app, driver) {
  await app.store.dispatch(signOut())
  await signInAs(app, driver)
  await advanceTime(DEBOUNCE_DELAY_MS)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('sending edits', () => {
  it('sends a burst of typing in one request', async () => {
    const app = await createLogsTestApp()

    for (const destination of ['K', 'Ka', 'Kawasaki']) changeValues(app, { destination })
    await advanceTime(DEBOUNCE_DELAY_MS)

    expect(app.server.logs[0].destination).toBe('Kawasaki')
    expect(app.server.getRequests('updateLog')).toHaveLength(1)
  })

  it('sends at once when the app leaves the foreground', async () => {
    const app = await createLogsTestApp()
    changeValues(app, { destination: 'Kawasaki' })

    app.services.appState.setActive(false)
    await waitUntilIdle()

    expect(app.server.logs[0].destination).toBe('Kawasaki')
  })

  it('sends an offline edit when the network returns', async () => {
    const app = await createLogsTestApp()
    await setAirplaneMode(app, true)
    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS)

    await setAirplaneMode(app, false)
    await advanceTime(DEBOUNCE_DELAY_MS)

    expect(app.server.logs[0].destination).toBe('Kawasaki')
  })

  it('retries after a server error', async () => {
    const app = await createLogsTestApp()
    app.server.failNextRequest('updateLog', 503)

    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS + RETRY_DELAY_MS)

    expect(app.server.logs[0].destination).toBe('Kawasaki')
  })

  it('backs off while the server keeps failing', async () => {
    const app = await createLogsTestApp()
    for (let index = 0; index < 20; index += 1) app.server.failNextRequest('updateLog', 503)

    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(10 * 60 * 1000)

    expect(app.server.getRequests('updateLog')).toHaveLength(3)
  })

  it('sends an edit from the background task', async () => {
    const app = await createLogsTestApp()
    app.server.failNextRequest('updateLog', 503)
    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS)

    await app.services.backgroundTask.run()

    expect(app.server.logs[0].destination).toBe('Kawasaki')
  })

  it('keeps a refused edit and does not send it again', async () => {
    const app = await createLogsTestApp()
    app.server.failNextRequest('updateLog', 422)

    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS + RETRY_DELAY_MS)

    expect(getEdit(app)).toMatchObject({ values: { destination: 'Kawasaki' }, syncState: 'refused' })
    expect(app.server.getRequests('updateLog')).toHaveLength(1)
  })

  it('sends text typed during a slow request afterward', async () => {
    const app = await createLogsTestApp()
    const heldRequest = app.server.holdNextRequest('updateLog')
    changeValues(app, { destination: 'Kawa' })
    await advanceTime(DEBOUNCE_DELAY_MS)

    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS)
    heldRequest.release()
    await waitUntilIdle()

    expect(app.server.logs[0].destination).toBe('Kawasaki')
  })
})

describe('keeping edits', () => {
  it('keeps an offline edit through a restart', async () => {
    const app = await createLogsTestApp()
    await setAirplaneMode(app, true)
    changeValues(app, { odo_end: '48,296' })
    await advanceTime(DEBOUNCE_DELAY_MS)

    const restartedApp = await app.restart()

    expect(getEdit(restartedApp).values).toEqual({ odo_end: '48,296' })
  })

  it('keeps an unsent edit through a refresh', async () => {
    const app = await createLogsTestApp()
    changeValues(app, { destination: 'Kawasaki' })
    app.server.changeLog(LOG_ID, { destination: 'Chiba' })

    await app.store.dispatch(refreshLogs())

    expect(getEdit(app).values).toEqual({ destination: 'Kawasaki' })
  })

  it('keeps a sent edit until its form closes', async () => {
    const app = await createLogsTestApp()
    app.store.dispatch(openLog(LOG_ID))
    changeValues(app, { destination: 'Kawasaki ' })
    await advanceTime(DEBOUNCE_DELAY_MS)
    expect(getEdit(app).syncState).toBe('sent')

    app.store.dispatch(closeLog(LOG_ID))

    expect(getEdit(app)).toBeUndefined()
  })

  it('keeps a mistyped odometer, which the server never received', async () => {
    const app = await createLogsTestApp()

    changeValues(app, { odo_end: '48296.5' })
    await advanceTime(DEBOUNCE_DELAY_MS)

    expect(getEdit(app).values).toEqual({ odo_end: '48296.5' })
  })

  it('hides a driver\'s edit from the next driver', async () => {
    const app = await createLogsTestApp()
    changeValues(app, { destination: 'Kawasaki' })

    await switchDriver(app, app.server.otherDriver)

    expect(getEdit(app)).toBeUndefined()
    expect(app.server.getRequests('updateLog')).toHaveLength(0)
  })

  it('sends the edit when its driver signs in again', async () => {
    const app = await createLogsTestApp()
    changeValues(app, { destination: 'Kawasaki' })
    await switchDriver(app, app.server.otherDriver)

    await switchDriver(app, app.server.driver)

    expect(app.server.logs[0].destination).toBe('Kawasaki')
  })

  it('keeps the edit and loads the new status when the log was submitted elsewhere', async () => {
    const app = await createLogsTestApp()
    app.server.changeLog(LOG_ID, buildReview('approved'))

    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS + RETRY_DELAY_MS)

    expect(selectLog(app.store.getState(), LOG_ID).status).toBe('approved')
    expect(getEdit(app).values).toEqual({ destination: 'Kawasaki' })
    expect(app.server.getRequests('updateLog')).toHaveLength(1)
  })

  it('learns from a refusal that the plan is off', async () => {
    const app = await createLogsTestApp()
    app.server.organization.log_plan = false

    changeValues(app, { destination: 'Kawasaki' })
    await advanceTime(DEBOUNCE_DELAY_MS)

    expect(selectIsLogPlanOn(app.store.getState())).toBe(false)
  })
})
