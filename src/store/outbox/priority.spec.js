import { advanceTime, createTestApp, getCheck, getSyncState, recordCheck, setAirplaneMode, waitUntilIdle } from '../../../test/support'
import { LOCATION_TIMEOUT_MS } from '../../domain/uploadSchedule'
import { sendNow } from '.'

const FIRST_RETRY_DELAY_MS = 30 * 1000

beforeEach(() => jest.useFakeTimers())

it('uploads records before photos, and detected checks first', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)
  const notDetectedId = await recordCheck(app)
  const detectedId = await recordCheck(app, { valueRaw: '0.20' })

  await setAirplaneMode(app, false)

  const uploads = app.server.requests.filter(({ name }) => ['createCheck', 'uploadPhoto'].includes(name))
  expect(uploads.map(({ name, body, params }) => [name, body.id ?? params.id])).toEqual([
    ['createCheck', detectedId], ['createCheck', notDetectedId], ['uploadPhoto', detectedId], ['uploadPhoto', notDetectedId]
  ])
})

describe('during a slow photo upload', () => {
  async function startSlowPhotoUpload (app) {
    app.server.holdNextRequest('uploadPhoto')
    return recordCheck(app)
  }

  it('uploads a detected record at once', async () => {
    const app = await createTestApp()
    await startSlowPhotoUpload(app)

    const detectedId = await recordCheck(app, { valueRaw: '0.20', hasFacePhoto: false, isSubmitted: false })

    expect(getCheck(app, detectedId).sync.isRecordStored).toBe(true)
  })

  it('uploads the interrupted photo afterward, without a back-off', async () => {
    const app = await createTestApp()
    const interruptedId = await startSlowPhotoUpload(app)

    await recordCheck(app, { valueRaw: '0.20' })

    expect(getCheck(app, interruptedId)).toMatchObject({ photos: { face: 'stored' }, sync: { state: 'sent' } })
  })

  it('uploads a record when its wait for the location ends', async () => {
    const app = await createTestApp()
    await startSlowPhotoUpload(app)
    app.services.location.getCurrentPosition = () => new Promise(() => {})
    const detectedId = await recordCheck(app, { valueRaw: '0.20' })

    await advanceTime(LOCATION_TIMEOUT_MS)

    expect(getSyncState(app, detectedId)).toBe('sent')
  })

  it.each([
    ['when its back-off ends', () => advanceTime(FIRST_RETRY_DELAY_MS)],
    ['on "Send now"', ({ store }) => { store.dispatch(sendNow()) }]
  ])('retries a record %s', async (_, trigger) => {
    const app = await createTestApp()
    app.server.failNextRequest('createCheck', 503)
    const failedOnceId = await recordCheck(app)
    await startSlowPhotoUpload(app)

    await trigger(app)
    await waitUntilIdle()

    expect(getSyncState(app, failedOnceId)).toBe('sent')
  })

  it('lets the photo continue while no record is due', async () => {
    const app = await createTestApp()
    await startSlowPhotoUpload(app)

    await recordCheck(app, { isSubmitted: false })
    await advanceTime(FIRST_RETRY_DELAY_MS)

    expect(app.server.getRequests('uploadPhoto')).toHaveLength(1)
  })
})
