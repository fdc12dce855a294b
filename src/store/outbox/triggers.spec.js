import {
  advanceTime, createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, setAirplaneMode, waitUntilIdle
} from '../../../test/support'
import { sendNow } from '.'

const SECOND_MS = 1000
const DAY_MS = 24 * 60 * 60 * SECOND_MS

beforeEach(() => jest.useFakeTimers())

async function createAppWithQueuedCheck () {
  const app = await createTestApp()
  app.server.failNextRequest('createCheck', 503)
  return { app, checkId: await recordCheck(app) }
}

it('retries after 30 s, 2 min, 10 min and then every 30 min', async () => {
  const app = await createTestApp()
  const attemptTimesMs = []
  for (let index = 0; index < 6; index += 1) {
    app.server.interceptNextRequest('createCheck', () => {
      attemptTimesMs.push(Date.now())
      throw new TypeError('Network request failed')
    })
  }
  await recordCheck(app)

  await advanceTime(2 * 60 * 60 * SECOND_MS)

  const delaysInSeconds = attemptTimesMs.slice(1).map((timeMs, index) => (timeMs - attemptTimesMs[index]) / SECOND_MS)
  expect(delaysInSeconds).toEqual([30, 120, 600, 1800, 1800])
})

it('retries a detected check 30 seconds after Submit, despite its earlier failure', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)

  const checkId = await recordCheck(app, { valueRaw: '0.20' })

  expect(getCheck(app, checkId).sync.nextAttemptAt).toBe(Date.now() + 30 * SECOND_MS)
})

it.each([
  ['on "Send now"', ({ store }) => store.dispatch(sendNow())],
  ['on foreground', ({ services }) => services.appState.setActive(true)],
  ['on network return', ({ services }) => [false, true].forEach(services.networkState.setOnline)],
  ['on a change of network while online', ({ services }) => services.networkState.setOnline(true)],
  ['when the push gateway reconnects', ({ services }) => services.pushGateway.emitMessage({ type: 'resync' })],
  ['from the background task', ({ services }) => services.backgroundTask.run()],
  ['at launch', app => app.restart()]
])('sends a queued check before its back-off ends %s', async (_, trigger) => {
  const { app, checkId } = await createAppWithQueuedCheck()

  await trigger(app)
  await waitUntilIdle()

  expect(getServerCheck(app, checkId).face_photo_key).not.toBeNull()
})

it('keeps the background task running until the upload ends', async () => {
  const { app } = await createAppWithQueuedCheck()
  const hold = app.server.holdNextRequest('uploadPhoto')
  const handleFinish = jest.fn()

  app.services.backgroundTask.run().then(handleFinish)
  await waitUntilIdle()
  expect(handleFinish).not.toHaveBeenCalled()
  hold.release()
  await waitUntilIdle()

  expect(handleFinish).toHaveBeenCalled()
})

it('retries at once a request that fails after the network returned', async () => {
  const app = await createTestApp()
  app.server.holdNextRequest('createCheck')
  const checkId = await recordCheck(app)
  await setAirplaneMode(app, true)
  await setAirplaneMode(app, false)

  await advanceTime(15 * SECOND_MS)

  expect(getSyncState(app, checkId)).toBe('sent')
})

it('sends on the timer when NetInfo wrongly says offline and never reports recovery', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)
  const checkId = await recordCheck(app)
  app.server.isReachable = true

  await advanceTime(30 * SECOND_MS)

  expect(getSyncState(app, checkId)).toBe('sent')
})

describe('the phone’s clock', () => {
  it('sends a check measured while the clock was a day ahead, with the clock at upload', async () => {
    const correctTimeMs = Date.now()
    jest.setSystemTime(correctTimeMs + DAY_MS)
    const { app, checkId } = await createAppWithQueuedCheck()

    await advanceTime(30 * SECOND_MS)

    expect(getSyncState(app, checkId)).toBe('sent')
    expect(app.server.getRequests('createCheck').at(-1).body).toMatchObject({
      measured_at: new Date(correctTimeMs + DAY_MS).toISOString(),
      device_time: new Date(correctTimeMs + DAY_MS + 30 * SECOND_MS).toISOString()
    })
  })

  it('retries on time when the clock jumps back while a retry is pending', async () => {
    const { app, checkId } = await createAppWithQueuedCheck()
    const measuredAt = getCheck(app, checkId).measured_at
    jest.setSystemTime(Date.now() - DAY_MS)

    await advanceTime(30 * SECOND_MS)

    expect(getServerCheck(app, checkId).measured_at).toBe(measuredAt)
  })
})

describe('the unsent notification', () => {
  const getTitles = ({ services }) => [...services.notifications.displayed.values()].map(({ title }) => title)

  it('shows after a failed upload', async () => {
    const { app } = await createAppWithQueuedCheck()

    expect(getTitles(app)).toEqual(['Check not sent yet'])
  })

  it('shows when the app leaves the foreground during an upload', async () => {
    const app = await createTestApp()
    app.server.holdNextRequest('createCheck')
    await recordCheck(app)
    expect(getTitles(app)).toEqual([])

    app.services.appState.setActive(false)

    expect(getTitles(app)).toEqual(['Check not sent yet'])
  })

  it('is removed once everything is sent, also by a later launch', async () => {
    const { app } = await createAppWithQueuedCheck()

    await app.crashAndRestart()

    expect(getTitles(app)).toEqual([])
  })

  it('does not disturb the upload when it cannot be displayed', async () => {
    const app = await createTestApp()
    jest.spyOn(app.services.notifications, 'displayNotification').mockRejectedValue(new Error('Not permitted'))
    app.server.failNextRequest('createCheck', 503)
    const checkId = await recordCheck(app)

    await advanceTime(30 * SECOND_MS)

    expect(getSyncState(app, checkId)).toBe('sent')
  })
})
