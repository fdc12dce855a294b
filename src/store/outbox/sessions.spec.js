import { advanceTime, createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, setAirplaneMode, signInAs, waitUntilIdle } from '../../../test/support'
import { selectAuthStatus } from '../auth'
import { recordReading, selectCheckFlow, startCheck } from '../checkFlow'
import { selectChecks } from '../checks'
import { selectOutboxSummary } from '.'

const HOUR_MS = 60 * 60 * 1000

beforeEach(() => jest.useFakeTimers())

describe('a token that expires with checks queued', () => {
  async function createExpiredApp () {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    const checkId = await recordCheck(app)
    app.server.expireTokens()
    await setAirplaneMode(app, false)
    return { app, checkId }
  }

  it('pauses the checks without failing them', async () => {
    const { app, checkId } = await createExpiredApp()

    await advanceTime(HOUR_MS)

    expect(app.server.getRequests('createCheck')).toHaveLength(1)
    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', errorCode: 'session_expired', nextAttemptAt: null })
    expect(selectOutboxSummary(app.store.getState())).toMatchObject({ isPaused: true, nextAttemptAt: null })
  })

  it('lets the driver record another check', async () => {
    const { app } = await createExpiredApp()

    const checkId = await recordCheck(app)

    expect(selectAuthStatus(app.store.getState())).toBe('expired')
    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', isSaved: true })
  })

  it('sends the checks when the driver signs in again', async () => {
    const { app, checkId } = await createExpiredApp()

    await signInAs(app, app.server.driver)

    expect(getSyncState(app, checkId)).toBe('sent')
  })

  it('neither sends nor shows the checks when a different driver signs in', async () => {
    const { app } = await createExpiredApp()

    await signInAs(app, app.server.otherDriver)
    await advanceTime(HOUR_MS)

    expect(app.server.checks).toEqual([])
    expect(selectChecks(app.store.getState())).toEqual([])
    expect(selectOutboxSummary(app.store.getState()).unsentCount).toBe(0)
  })

  it('sends the checks under their own driver, who returns after a different driver', async () => {
    const { app, checkId } = await createExpiredApp()
    await signInAs(app, app.server.otherDriver)

    await signInAs(await app.restart(), app.server.driver)

    expect(getServerCheck(app, checkId)).toMatchObject({ driver_id: app.server.driver.id, face_photo_key: expect.any(String) })
  })
})

it('does not use the token of a driver who signs in while a photo is being read', async () => {
  const app = await createTestApp()
  let finishRead
  jest.spyOn(app.services.photoFiles, 'hasPhoto').mockReturnValueOnce(new Promise(resolve => { finishRead = resolve }))
  await recordCheck(app)
  await signInAs(app, app.server.otherDriver)

  finishRead(true)
  await waitUntilIdle()

  expect(app.server.getRequests('uploadPhoto')).toEqual([])
})

describe('a slow sign-in that completes during a check', () => {
  it('keeps the reading of the same driver', async () => {
    const app = await createTestApp()
    const checkId = await app.store.dispatch(startCheck({ type: 'pre', detectorId: app.server.detectors[0].id }))
    await signInAs(app, app.server.driver)

    await app.store.dispatch(recordReading({ valueRaw: '0.20', unit: 'mg_l_breath', method: 'ble' }))
    await waitUntilIdle()

    expect(getServerCheck(app, checkId).result).toBe('detected')
  })

  it('ends the check flow of a different driver', async () => {
    const app = await createTestApp()
    await app.store.dispatch(startCheck({ type: 'pre', detectorId: app.server.detectors[0].id }))

    await signInAs(app, app.server.otherDriver)

    expect(selectCheckFlow(app.store.getState())).toBeNull()
  })

  it('does not leave the check of a different driver waiting for its face photo', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app, { hasFacePhoto: false, isSubmitted: false })
    await signInAs(app, app.server.otherDriver)

    await signInAs(app, app.server.driver)

    expect(getSyncState(app, checkId)).toBe('sent')
  })
})

describe('a driver who is deactivated with checks queued', () => {
  it('sends the checks measured before, with their photos', async () => {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    const checkId = await recordCheck(app)
    app.server.deactivateDriver()

    await setAirplaneMode(app, false)

    expect(getCheck(app, checkId)).toMatchObject({ photos: { face: 'stored' }, sync: { state: 'sent' } })
  })

  it('offers sign-in, so that another driver can use the phone', async () => {
    const app = await createTestApp()
    app.server.deactivateDriver()
    await advanceTime(1000)

    const checkId = await recordCheck(app)

    expect(selectAuthStatus(app.store.getState())).toBe('expired')
    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', errorMessage: expect.stringContaining('deactivated') })
  })

  it('sends them even when a check measured afterward is rejected first', async () => {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    const earlierId = await recordCheck(app)
    app.server.deactivateDriver()
    await advanceTime(1000)
    const laterDetectedId = await recordCheck(app, { valueRaw: '0.20' })

    await setAirplaneMode(app, false)

    expect([getSyncState(app, earlierId), getSyncState(app, laterDetectedId)]).toEqual(['sent', 'queued'])
  })
})
