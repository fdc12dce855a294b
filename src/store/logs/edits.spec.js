import { advanceTime, setAirplaneMode, signInAs, waitUntilIdle } from '../../../test/support'
import { buildReview, LOG_ID } from '../../../test/support/buildLog'
import { createLogsTestApp } from '../../../test/support/createLogsTestApp'
import { ApiError, NetworkError } from '../../api'
import { signOut } from '../signOut'
import { closeLog, editLog, openLog, refreshLogs, selectIsLogPlanOn, selectLog, selectLogEdit, submitLog } from '.'

const DEBOUNCE_DELAY_MS = 1000
const RETRY_DELAY_MS = 30_000

function changeValues ({ store }, values) {
  store.dispatch(editLog({ logId: LOG_ID, values }))
}

function getEdit ({ store }) {
  return selectLogEdit(store.getState(), LOG_ID)
}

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

describe('submitLog', () => {
  it('saves the latest edit before it submits', async () => {
    const app = await createLogsTestApp()
    changeValues(app, { odo_end: '48,296' })

    await app.store.dispatch(submitLog(LOG_ID))

    expect(app.server.logs[0]).toMatchObject({ status: 'submitted', odo_end: 48296 })
    expect(getEdit(app)).toBeUndefined()
  })

  it('rejects offline and keeps the draft', async () => {
    const app = await createLogsTestApp()
    await setAirplaneMode(app, true)
    changeValues(app, { odo_end: '48296' })

    await expect(app.store.dispatch(submitLog(LOG_ID))).rejects.toBeInstanceOf(NetworkError)

    expect(getEdit(app).values).toEqual({ odo_end: '48296' })
  })

  it('shows the log as submitted after a retry when the first response was lost', async () => {
    const app = await createLogsTestApp({ logs: [{ odo_end: 48296 }] })
    app.server.loseNextResponse('submitLog')
    await expect(app.store.dispatch(submitLog(LOG_ID))).rejects.toBeInstanceOf(NetworkError)

    await expect(app.store.dispatch(submitLog(LOG_ID))).rejects.toMatchObject({ code: 'log_status_changed' })

    expect(selectLog(app.store.getState(), LOG_ID).status).toBe('submitted')
  })

  it('does not submit when the edit is refused', async () => {
    const app = await createLogsTestApp()
    app.server.failNextRequest('updateLog', 422)
    changeValues(app, { odo_end: '48296' })

    await expect(app.store.dispatch(submitLog(LOG_ID))).rejects.toBeInstanceOf(ApiError)

    expect(app.server.logs[0].status).toBe('draft')
  })
})
