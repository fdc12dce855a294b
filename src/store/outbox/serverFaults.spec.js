import { createApiError, createHtmlResponse } from '../../../test/fakes/httpServer'
import {
  advanceTime, createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, setAirplaneMode, waitUntilIdle
} from '../../../test/support'
import { selectAuthStatus } from '../auth'
import { deleteDetector } from '../detectors'
import { retryCheck, sendNow } from '.'

const FIRST_RETRY_DELAY_MS = 30 * 1000

beforeEach(() => jest.useFakeTimers())

describe('record upload', () => {
  it('stores one record when the response is lost after the server committed', async () => {
    const app = await createTestApp()
    app.server.loseNextResponse('createCheck')
    const checkId = await recordCheck(app)
    expect(getSyncState(app, checkId)).toBe('queued')

    await advanceTime(FIRST_RETRY_DELAY_MS)

    expect(getSyncState(app, checkId)).toBe('sent')
    expect(app.server.checks).toHaveLength(1)
  })

  it.each([403, 404, 408, 429, 500, 503])('retries after status %i', async status => {
    const app = await createTestApp()
    app.server.failNextRequest('createCheck', status)
    const checkId = await recordCheck(app)

    await advanceTime(FIRST_RETRY_DELAY_MS)

    expect(getSyncState(app, checkId)).toBe('sent')
  })

  it.each([400, 409, 413, 415, 422])('marks the check failed with the reason after status %i', async status => {
    const app = await createTestApp()
    app.server.failNextRequest('createCheck', createApiError(status, 'invalid', 'The unit is unknown.'))
    const checkId = await recordCheck(app)

    await app.store.dispatch(sendNow())

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'failed', errorMessage: 'The unit is unknown.', nextAttemptAt: null })
  })

  it('sends a failed check with its photo when the driver retries it', async () => {
    const app = await createTestApp()
    app.server.failNextRequest('createCheck', 422)
    const checkId = await recordCheck(app)

    await app.store.dispatch(retryCheck(checkId))

    expect(getCheck(app, checkId)).toMatchObject({ photos: { face: 'stored' }, sync: { state: 'sent' } })
  })

  it('sends the good checks behind a refused one', async () => {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    const checkIds = [await recordCheck(app), await recordCheck(app), await recordCheck(app)]
    app.server.failNextRequest('createCheck', 422)

    await setAirplaneMode(app, false)

    expect(checkIds.map(checkId => getSyncState(app, checkId))).toEqual(['failed', 'sent', 'sent'])
  })

  it('sends a second check submitted during a slow upload, one request at a time', async () => {
    const app = await createTestApp()
    const hold = app.server.holdNextRequest('createCheck')
    const checkIds = [await recordCheck(app), await recordCheck(app)]
    expect(checkIds.map(checkId => getSyncState(app, checkId))).toEqual(['uploading', 'queued'])

    hold.release()
    await waitUntilIdle()

    expect(app.server.getRequests('createCheck').map(({ body }) => body.id)).toEqual(checkIds)
    expect(checkIds.map(checkId => getSyncState(app, checkId))).toEqual(['sent', 'sent'])
  })

  it('sends a queued check whose detector was deleted', async () => {
    const app = await createTestApp()
    app.server.failNextRequest('createCheck', 503)
    const checkId = await recordCheck(app)
    await app.store.dispatch(deleteDetector(app.server.detectors[0].id))

    await advanceTime(FIRST_RETRY_DELAY_MS)

    expect(getCheck(app, checkId)).toMatchObject({ detector: { maker: 'BACtrack' }, sync: { state: 'sent' } })
  })
})

describe('photo upload', () => {
  it('keeps a check queued when a photo fails after its record succeeded', async () => {
    const app = await createTestApp()
    app.server.failNextRequest('uploadPhoto', 503)

    const checkId = await recordCheck(app)

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', isRecordStored: true })
    expect(app.services.photoFiles.files.size).toBe(1)
  })

  it('retries only the photo that failed', async () => {
    const app = await createTestApp()
    app.server.failNextRequest('uploadPhoto', 503)
    const checkId = await recordCheck(app)

    await advanceTime(FIRST_RETRY_DELAY_MS)

    expect(getSyncState(app, checkId)).toBe('sent')
    expect(app.server.getRequests('createCheck')).toHaveLength(1)
  })

  it('uploads the whole check again when a server restored from a backup no longer has it', async () => {
    const app = await createTestApp()
    app.server.interceptNextRequest('uploadPhoto', handle => handle())
    app.server.failNextRequest('uploadPhoto', 503)
    const checkId = await recordCheck(app, { method: 'ocr' })
    app.server.checks.length = 0

    await advanceTime(10 * 60 * 1000)

    expect(getServerCheck(app, checkId)).toMatchObject({ meter_photo_key: expect.any(String), face_photo_key: expect.any(String) })
  })

  it('allows a photo 60 seconds', async () => {
    const app = await createTestApp()
    app.server.holdNextRequest('uploadPhoto')
    const checkId = await recordCheck(app)

    await advanceTime(59999)
    expect(getSyncState(app, checkId)).toBe('uploading')
    await advanceTime(1)

    expect(getSyncState(app, checkId)).toBe('queued')
  })

  it('marks a refused photo unavailable and keeps its file', async () => {
    const app = await createTestApp()
    app.server.failNextRequest('uploadPhoto', 415)

    const checkId = await recordCheck(app, { method: 'ocr' })

    expect(getCheck(app, checkId)).toMatchObject({ photos: { meter: 'unavailable', face: 'stored' }, sync: { state: 'sent' } })
    expect([...app.services.photoFiles.files.keys()]).toEqual([`${checkId}-meter.jpg`])
  })
})

describe.each(['createCheck', 'uploadPhoto'])('a captive portal that answers %s', routeName => {
  it.each([200, 400, 401])('with status %i and HTML counts as a network error', async status => {
    const app = await createTestApp()
    app.server.interceptNextRequest(routeName, () => createHtmlResponse(status))

    const checkId = await recordCheck(app)

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', errorCode: 'network' })
    expect(selectAuthStatus(app.store.getState())).toBe('signed_in')
  })

  it('with unrelated JSON counts as a network error', async () => {
    const app = await createTestApp()
    app.server.interceptNextRequest(routeName, () => new Response('{"captive":true}'))

    const checkId = await recordCheck(app)

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', errorCode: 'network' })
  })
})

describe('a result that the server changes to detected', () => {
  async function recordCheckBelowStaleThreshold () {
    const app = await createTestApp()
    app.server.organization.threshold_mg_l = '0.150'
    const restartedApp = await app.restart()
    app.server.organization.threshold_mg_l = '0.000'
    return { app: restartedApp, checkId: await recordCheck(restartedApp, { valueRaw: '0.10' }) }
  }

  it('replaces the result of the phone', async () => {
    const { app, checkId } = await recordCheckBelowStaleThreshold()

    expect(getServerCheck(app, checkId).result).toBe('detected')
    expect(getCheck(app, checkId)).toMatchObject({ result: 'detected', sync: { isResultChanged: true } })
  })

  it('notifies the driver not to drive', async () => {
    const { app } = await recordCheckBelowStaleThreshold()

    expect([...app.services.notifications.displayed.values()]).toEqual([expect.objectContaining({ title: 'Do not drive' })])
  })
})
