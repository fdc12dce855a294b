import { setAirplaneMode } from '../../../test/support'
import { LOG_ID } from '../../../test/support/buildLog'
import { changeValues, createLogsTestApp, getEdit } from '../../../test/support/createLogsTestApp'
import { ApiError, NetworkError } from '../../api'
import { selectLog, submitLog } from '.'

beforeEach(() => jest.useFakeTimers())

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
