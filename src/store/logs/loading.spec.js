import { LOG_PAGE_SIZE } from '../../../test/fakes/logsRoutes'
import { setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { buildReview, LOG_ID } from '../../../test/support/buildLog'
import { createLogsTestApp } from '../../../test/support/createLogsTestApp'
import { loadMoreLogs, openLog, refreshLog, refreshLogs, selectLog, selectLogs, selectReturnedLogCount } from '.'
import { receiveLog } from './slice'

const SECOND_PAGE_LOG_ID = `approved-${LOG_PAGE_SIZE}`

function buildApprovedLogs () {
  return Array.from({ length: LOG_PAGE_SIZE + 1 }, (_, index) => ({ id: `approved-${index}`, ...buildReview('approved') }))
}

describe('loading logs', () => {
  it('loads a returned log that is older than a full page of approved ones', async () => {
    const { store } = await createLogsTestApp({ logs: [...buildApprovedLogs(), buildReview('returned', 'Add the customer.')] })

    expect(selectReturnedLogCount(store.getState())).toBe(1)
  })

  it('appends the next page', async () => {
    const { store } = await createLogsTestApp({ logs: buildApprovedLogs() })

    await store.dispatch(loadMoreLogs('approved'))

    expect(selectLogs(store.getState())).toHaveLength(LOG_PAGE_SIZE + 1)
  })

  it('drops later pages at a refresh', async () => {
    const { store } = await createLogsTestApp({ logs: buildApprovedLogs() })
    await store.dispatch(loadMoreLogs('approved'))

    await store.dispatch(refreshLogs())

    expect(selectLogs(store.getState())).toHaveLength(LOG_PAGE_SIZE)
  })

  it('keeps the open log at a refresh', async () => {
    const { store } = await createLogsTestApp({ logs: buildApprovedLogs() })
    await store.dispatch(loadMoreLogs('approved'))
    store.dispatch(openLog(SECOND_PAGE_LOG_ID))

    await store.dispatch(refreshLogs())

    expect(selectLog(store.getState(), SECOND_PAGE_LOG_ID)).toBeDefined()
  })

  it('keeps a log that arrived while a refresh was running', async () => {
    const { store, server } = await createLogsTestApp()
    const heldRequest = server.holdNextRequest('listLogs', { isCommitted: true })
    const refresh = store.dispatch(refreshLogs())
    await waitUntilIdle()
    server.logs.push({ ...server.logs[0], id: 'new-log' })

    await store.dispatch(refreshLog('new-log'))
    heldRequest.release()
    await refresh

    expect(selectLog(store.getState(), 'new-log')).toBeDefined()
  })

  it('ignores a response that is older than the cached log', async () => {
    const { store, server } = await createLogsTestApp()
    const olderLog = { ...server.logs[0] }
    server.changeLog(LOG_ID, buildReview('approved'))
    await store.dispatch(refreshLog(LOG_ID))

    store.dispatch(receiveLog(olderLog))

    expect(selectLog(store.getState(), LOG_ID).status).toBe('approved')
  })

  it('removes a log that the server no longer has', async () => {
    const { store, server } = await createLogsTestApp()
    server.logs = []

    await store.dispatch(refreshLog(LOG_ID))

    expect(selectLogs(store.getState())).toEqual([])
  })

  it('has the cached logs after an offline restart', async () => {
    const app = await createLogsTestApp()
    await setAirplaneMode(app, true)

    const { store } = await app.restart()

    expect(selectLogs(store.getState())).toHaveLength(1)
  })
})
