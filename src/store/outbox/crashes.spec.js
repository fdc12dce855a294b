import { createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { attachFacePhoto, recordReading, startCheck } from '../checkFlow'

beforeEach(() => jest.useFakeTimers())

it('sends a check after the app is killed following the reading', async () => {
  const app = await createTestApp()
  const checkId = await recordCheck(app, { hasFacePhoto: false, isSubmitted: false })

  const restartedApp = await app.crashAndRestart()

  expect(getCheck(restartedApp, checkId)).toMatchObject({ photos: { face: 'unavailable' }, sync: { state: 'sent' } })
  expect(app.server.checks).toHaveLength(1)
})

it('sends a check with its photos after the app is killed following the face photo', async () => {
  const app = await createTestApp()
  const checkId = await recordCheck(app, { method: 'ocr', isSubmitted: false })

  const restartedApp = await app.crashAndRestart()

  expect(getSyncState(restartedApp, checkId)).toBe('sent')
  expect([...app.server.photos.values()]).toEqual([`${checkId}-meter.jpg`, `${checkId}-face.jpg`])
})

it('sends a face photo whose file was saved just before the app was killed', async () => {
  const app = await createTestApp()
  const checkId = await recordCheck(app, { hasFacePhoto: false, isSubmitted: false })
  app.store.dispatch(attachFacePhoto('file:///tmp/face.jpg'))

  await app.crashAndRestart()

  expect(getServerCheck(app, checkId).face_photo_key).not.toBeNull()
})

it('sends the display photo after the app is killed during a slow write of the reading', async () => {
  const app = await createTestApp()
  const { setItem } = app.services.keyValueStorage
  const slowWrite = jest.spyOn(app.services.keyValueStorage, 'setItem')
    .mockImplementation((key, value) => setItem(key, value).then(() => new Promise(() => {})))
  const checkId = await app.store.dispatch(startCheck({ type: 'pre', detectorId: app.server.detectors[1].id }))
  app.store.dispatch(recordReading({ valueRaw: '0.00', unit: 'mg_l_breath', method: 'ocr', meterPhotoUri: 'file:///tmp/meter.jpg' }))
  await waitUntilIdle()
  slowWrite.mockRestore()

  await app.crashAndRestart()

  expect(getServerCheck(app, checkId).meter_photo_key).not.toBeNull()
})

describe.each([['before', false], ['after', true]])('killed %s the server commits', (_, isCommitted) => {
  it('stores one record after the app is killed during the record upload', async () => {
    const app = await createTestApp()
    app.server.holdNextRequest('createCheck', { isCommitted })
    const checkId = await recordCheck(app)

    const restartedApp = await app.crashAndRestart()

    expect(getSyncState(restartedApp, checkId)).toBe('sent')
    expect(app.server.checks).toHaveLength(1)
  })

  it('stores the photo after the app is killed during a photo upload', async () => {
    const app = await createTestApp()
    app.server.holdNextRequest('uploadPhoto', { isCommitted })
    const checkId = await recordCheck(app)

    const restartedApp = await app.crashAndRestart()

    expect(getCheck(restartedApp, checkId)).toMatchObject({ photos: { face: 'stored' }, sync: { state: 'sent' } })
    expect(app.server.photos.size).toBe(1)
  })
})

it('continues the back-off from the stored attempt count after a restart', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)
  const checkId = await recordCheck(app, { valueRaw: '0.20', hasFacePhoto: false, isSubmitted: false })

  const restartedApp = await app.crashAndRestart()

  expect(getCheck(restartedApp, checkId).sync.nextAttemptAt).toBe(Date.now() + 2 * 60 * 1000)
})

it('deletes the files of a check that was sent just before the app was killed', async () => {
  const app = await createTestApp()
  const deletePhoto = jest.spyOn(app.services.photoFiles, 'deletePhoto').mockReturnValue(new Promise(() => {}))
  await recordCheck(app)
  app.kill()
  deletePhoto.mockRestore()

  await app.crashAndRestart()
  await waitUntilIdle()

  expect(app.services.photoFiles.files.size).toBe(0)
})
