import { createHtmlResponse } from '../../../test/fakes/httpServer'
import { buildCheck, createFakeServer, createTestApp, getCheck, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { NetworkError } from '../../api'
import { loadCheckPhoto, loadMoreHistory, refreshHistory, selectChecks, selectHasMoreHistory, selectMoreHistoryLoadState } from '.'

const HOUR_MS = 60 * 60 * 1000

/** Builds checks newest first, an hour apart, starting `firstAgeHours` ago. */
function buildChecks (checkCount, firstAgeHours = 1) {
  return Array.from({ length: checkCount }, (_, index) => (
    buildCheck({ measured_at: new Date(Date.now() - (firstAgeHours + index) * HOUR_MS).toISOString() })
  ))
}

function createAppWithHistory (checks) {
  return createTestApp({ server: createFakeServer({ checks: [...checks] }) })
}

const getIds = checks => checks.map(({ id }) => id)
const getListedIds = ({ store }) => getIds(selectChecks(store.getState()))

describe('the list', () => {
  it('merges unsent checks with those of the server, newest first', async () => {
    const checks = buildChecks(2)
    const app = await createAppWithHistory(checks)
    await setAirplaneMode(app, true)

    const checkId = await recordCheck(app)

    expect(getListedIds(app)).toEqual([checkId, ...getIds(checks)])
  })

  it('shows a check once, and still queued, when the server has its record but not its photo', async () => {
    const app = await createTestApp()
    app.server.failNextRequest('uploadPhoto', 503)
    await recordCheck(app)

    await app.store.dispatch(refreshHistory())

    expect(selectChecks(app.store.getState()).map(({ sync }) => sync.state)).toEqual(['queued'])
  })

  it('keeps the view of an unchanged check when another changes', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app)
    const view = getCheck(app, checkId)

    await recordCheck(app)

    expect(getCheck(app, checkId)).toBe(view)
  })
})

describe('paging', () => {
  it('loads older pages until the end', async () => {
    const checks = buildChecks(120)
    const app = await createAppWithHistory(checks)

    await app.store.dispatch(loadMoreHistory())
    await app.store.dispatch(loadMoreHistory())

    expect(getListedIds(app)).toEqual(getIds(checks))
    expect(selectHasMoreHistory(app.store.getState())).toBe(false)
  })

  it('keeps the list and reports the error when a page fails', async () => {
    const app = await createAppWithHistory(buildChecks(60))
    await setAirplaneMode(app, true)

    await app.store.dispatch(loadMoreHistory())

    expect(getListedIds(app)).toHaveLength(50)
    expect(selectMoreHistoryLoadState(app.store.getState())).toMatchObject({ isLoading: false, isOffline: true })
  })

  it('keeps the loaded pages through a refresh that adds a check', async () => {
    const [newCheck, ...checks] = buildChecks(81)
    const app = await createAppWithHistory(checks)
    await app.store.dispatch(loadMoreHistory())
    app.server.checks.push(newCheck)

    await app.store.dispatch(refreshHistory())

    expect(getListedIds(app)).toEqual(getIds([newCheck, ...checks]))
  })

  it('leaves no gap when a refresh adds more than a page', async () => {
    const checks = buildChecks(140)
    const app = await createAppWithHistory(checks.slice(60))
    await app.store.dispatch(loadMoreHistory())
    app.server.checks.push(...checks.slice(0, 60))

    await app.store.dispatch(refreshHistory())
    await app.store.dispatch(loadMoreHistory())

    expect(getListedIds(app)).toEqual(getIds(checks.slice(0, 100)))
  })

  it('leaves no gap when a refresh ends while a page is loading', async () => {
    const [newCheck, ...checks] = buildChecks(81)
    const app = await createAppWithHistory(checks)
    const hold = app.server.holdNextRequest('listChecks')
    app.store.dispatch(loadMoreHistory())
    await waitUntilIdle()
    app.server.checks.push(newCheck)
    await app.store.dispatch(refreshHistory())

    hold.release()
    await waitUntilIdle()

    expect(getListedIds(app)).toEqual(getIds([newCheck, ...checks]))
  })

  it('stores only the first page for an offline start', async () => {
    const checks = buildChecks(80)
    const app = await createAppWithHistory(checks)
    await app.store.dispatch(loadMoreHistory())
    await setAirplaneMode(app, true)

    expect(getListedIds(await app.restart())).toEqual(getIds(checks.slice(0, 50)))
  })
})

describe('loadCheckPhoto', () => {
  it('gives the local file of an unsent photo', async () => {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    const checkId = await recordCheck(app)

    expect(await app.store.dispatch(loadCheckPhoto({ checkId, kind: 'face' }))).toBe(`${app.services.photoFiles.directoryUri}/${checkId}-face.jpg`)
  })

  it('downloads a sent photo as a data URI', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app)

    expect(await app.store.dispatch(loadCheckPhoto({ checkId, kind: 'face' }))).toBe('data:image/jpeg;base64,/9j/2Q==')
  })

  it('rejects the page of a captive portal', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app)
    app.server.interceptNextRequest('getPhoto', () => createHtmlResponse(200))

    await expect(app.store.dispatch(loadCheckPhoto({ checkId, kind: 'face' }))).rejects.toThrow(NetworkError)
  })
})
