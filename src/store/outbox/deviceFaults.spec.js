import {
  advanceTime, createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, setAirplaneMode, waitUntilIdle
} from '../../../test/support'
import { selectLaunchStatus } from '../app'
import { selectAuthStatus } from '../auth'
import { selectOutboxSummary, sendNow } from '.'

beforeEach(() => jest.useFakeTimers())

/** Returns a killed app that left one queued photo check in storage. The server is reachable again. */
async function createKilledAppWithQueuedCheck () {
  const app = await createTestApp()
  app.server.isReachable = false
  const checkId = await recordCheck(app, { method: 'ocr' })
  app.kill()
  app.server.isReachable = true
  return { app, checkId, services: app.services }
}

describe('storage at launch', () => {
  it('waits for a slow read and keeps the queued check', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    const { getItem } = services.keyValueStorage
    services.keyValueStorage.getItem = key => new Promise(resolve => setTimeout(resolve, 20000)).then(() => getItem(key))

    const restartedApp = await app.crashAndRestart()
    await advanceTime(19999)
    expect(selectLaunchStatus(restartedApp.store.getState())).toBe('loading')
    await advanceTime(1)

    expect(getSyncState(restartedApp, checkId)).toBe('sent')
  })

  it('repeats a read that fails once', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    const { getItem } = services.keyValueStorage
    const readOutbox = jest.fn(getItem).mockRejectedValueOnce(new Error('Database is locked'))
    services.keyValueStorage.getItem = key => key === 'persist:outbox' ? readOutbox(key) : getItem(key)

    const restartedApp = await app.crashAndRestart()

    expect(getSyncState(restartedApp, checkId)).toBe('sent')
  })

  it.each([
    ['reads keep failing', storage => { storage.failingReadCount = Infinity }],
    ['the outbox is not JSON', storage => storage.values.set('persist:outbox', '{"entries":')],
    ['the outbox is from a newer release', storage => storage.values.set('persist:outbox', '{"_persist":"{\\"version\\":2}"}')]
  ])('reports a storage error and writes nothing when %s', async (_, breakStorage) => {
    const { app, services } = await createKilledAppWithQueuedCheck()
    breakStorage(services.keyValueStorage)
    const storedValues = new Map(services.keyValueStorage.values)

    const { store } = await app.crashAndRestart()
    await advanceTime(60000)

    expect(selectLaunchStatus(store.getState())).toBe('storage_error')
    expect(services.keyValueStorage.values).toEqual(storedValues)
  })

  it('sends the queued check when the launch is retried after a storage error', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    services.keyValueStorage.failingReadCount = Infinity
    const restartedApp = await app.crashAndRestart()
    services.keyValueStorage.failingReadCount = 0

    await restartedApp.appStore.launch()
    await waitUntilIdle()

    expect(getSyncState(restartedApp, checkId)).toBe('sent')
  })
})

describe('full storage', () => {
  async function recordCheckOfflineWithFullStorage () {
    const app = await createTestApp()
    await setAirplaneMode(app, true)
    app.services.keyValueStorage.isFull = true
    return { app, checkId: await recordCheck(app) }
  }

  it('does not claim that the check is saved', async () => {
    const { app, checkId } = await recordCheckOfflineWithFullStorage()

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', isSaved: false })
    expect(selectOutboxSummary(app.store.getState()).unsavedCount).toBe(1)
  })

  it('still sends the check from memory', async () => {
    const { app, checkId } = await recordCheckOfflineWithFullStorage()

    await setAirplaneMode(app, false)

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'sent', isSaved: true })
  })

  it('saves the check at the next attempt once there is space', async () => {
    const { app, checkId } = await recordCheckOfflineWithFullStorage()
    app.services.keyValueStorage.isFull = false

    await advanceTime(30000)

    expect(getCheck(app, checkId).sync.isSaved).toBe(true)
    expect(getSyncState(await app.crashAndRestart(), checkId)).toBe('queued')
  })

  it('keeps the reading when the display photo cannot be saved', async () => {
    const app = await createTestApp()
    app.services.photoFiles.isFull = true

    const checkId = await recordCheck(app, { method: 'ocr', hasFacePhoto: false })

    expect(getCheck(app, checkId)).toMatchObject({ photos: { meter: 'unavailable' }, sync: { state: 'sent' } })
  })
})

describe('the keychain', () => {
  it('stays signed in and sends when it returns nothing once', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    services.keychain.emptyReadCount = 1

    const restartedApp = await app.crashAndRestart()

    expect(selectAuthStatus(restartedApp.store.getState())).toBe('signed_in')
    expect(getSyncState(restartedApp, checkId)).toBe('sent')
  })

  it('recovers without a sign-in when it was locked throughout the launch', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    services.keychain.emptyReadCount = Infinity
    const restartedApp = await app.crashAndRestart()
    expect(selectAuthStatus(restartedApp.store.getState())).toBe('expired')
    services.keychain.emptyReadCount = 0

    await advanceTime(2 * 60 * 1000)

    expect(selectAuthStatus(restartedApp.store.getState())).toBe('signed_in')
    expect(getSyncState(restartedApp, checkId)).toBe('sent')
  })
})

describe('photo files', () => {
  it('uploads from the new location after the documents path changes', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    services.photoFiles.directoryUri = 'file:///container-2/Documents/photos'

    await app.crashAndRestart()

    expect(app.server.getRequests('uploadPhoto')[0].body[0].uri).toBe(`file:///container-2/Documents/photos/${checkId}-meter.jpg`)
  })

  it('sends the check and marks the photo unavailable when its file is missing', async () => {
    const { app, checkId, services } = await createKilledAppWithQueuedCheck()
    services.photoFiles.files.delete(`${checkId}-meter.jpg`)

    const restartedApp = await app.crashAndRestart()

    expect(getCheck(restartedApp, checkId)).toMatchObject({ photos: { meter: 'unavailable', face: 'stored' }, sync: { state: 'sent' } })
  })

  it('retries a photo when the file system fails to answer', async () => {
    const app = await createTestApp()
    jest.spyOn(app.services.photoFiles, 'hasPhoto').mockRejectedValueOnce(new Error('I/O error'))
    const checkId = await recordCheck(app)

    await app.store.dispatch(sendNow())

    expect(getServerCheck(app, checkId).face_photo_key).not.toBeNull()
  })

  it('deletes the files once the server has stored them', async () => {
    const app = await createTestApp()

    await recordCheck(app, { method: 'ocr' })

    expect(app.server.photos.size).toBe(2)
    expect(app.services.photoFiles.files.size).toBe(0)
  })
})
