import {
  advanceTime, buildReservation, createFakeServer, createTestApp, getCheck, getServerCheck, getSyncState, recordCheck, waitUntilIdle
} from '../../../test/support'
import { selectChecks } from '../checks'
import { refreshDetectors } from '../detectors'
import { attachFacePhoto, leaveCheckFlow, recordReading, skipFacePhoto, startCheck, submitCheck } from '.'

const READING = { valueRaw: '0.040', unit: 'percent_bac', method: 'ble' }

beforeEach(() => jest.useFakeTimers())

function startBluetoothCheck ({ store, server }) {
  return store.dispatch(startCheck({ type: 'pre', detectorId: server.detectors[0].id }))
}

describe('a reading', () => {
  it('is converted and judged on the phone', async () => {
    const app = await createTestApp()
    app.server.isReachable = false
    const checkId = await startBluetoothCheck(app)

    await app.store.dispatch(recordReading(READING))

    expect(getCheck(app, checkId)).toMatchObject({ value_raw: '0.040', value_mg_l: '0.200', result: 'detected' })
  })

  it('keeps the time of its photo when it is confirmed later', async () => {
    const app = await createTestApp()
    const checkId = await startBluetoothCheck(app)
    const measuredAtMs = Date.now()
    await advanceTime(60000)

    await app.store.dispatch(recordReading({ ...READING, method: 'ocr', meterPhotoUri: 'file:///tmp/meter.jpg', measuredAtMs }))

    expect(getCheck(app, checkId).measured_at).toBe(new Date(measuredAtMs).toISOString())
  })

  it('is not replaced by a second one', async () => {
    const app = await createTestApp()
    await startBluetoothCheck(app)
    await app.store.dispatch(recordReading(READING))

    await app.store.dispatch(recordReading({ ...READING, valueRaw: '0.000' }))

    expect(selectChecks(app.store.getState())).toEqual([expect.objectContaining({ value_raw: '0.040' })])
  })

  it('makes no check above 2.000 mg/L', async () => {
    const app = await createTestApp()
    await startBluetoothCheck(app)

    await expect(app.store.dispatch(recordReading({ ...READING, valueRaw: '0.401' }))).rejects.toThrow(RangeError)
    expect(selectChecks(app.store.getState())).toEqual([])
  })

  it('is recorded when a refresh removed the detector during the measurement', async () => {
    const app = await createTestApp()
    const checkId = await startBluetoothCheck(app)
    app.server.detectors.length = 0
    await app.store.dispatch(refreshDetectors())

    await app.store.dispatch(recordReading(READING))

    expect(getCheck(app, checkId).detector.maker).toBe('BACtrack')
  })

  it('takes the vehicle of its reservation', async () => {
    const reservation = buildReservation()
    const app = await createTestApp({ server: createFakeServer({ reservations: [reservation] }) })

    const checkId = await recordCheck(app, { reservationId: reservation.id })

    expect(getServerCheck(app, checkId)).toMatchObject({ reservation_id: reservation.id, vehicle_id: reservation.vehicle.id })
  })
})

describe('when a check is due', () => {
  it('uploads a detected record before the face photo is taken, without showing it as sent', async () => {
    const app = await createTestApp()

    const checkId = await recordCheck(app, { valueRaw: '0.20', hasFacePhoto: false, isSubmitted: false })

    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', isRecordStored: true })
  })

  it('holds a not-detected check for 2 minutes', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app, { isSubmitted: false })

    await advanceTime(2 * 60 * 1000 - 1)
    expect(getCheck(app, checkId).sync).toMatchObject({ state: 'queued', isHeld: true, isRecordStored: false })
    await advanceTime(1)

    expect(getSyncState(app, checkId)).toBe('sent')
  })

  it.each([
    ['on Submit', ({ store }, checkId) => store.dispatch(submitCheck(checkId))],
    ['on leaving the flow', ({ store }) => store.dispatch(leaveCheckFlow())],
    ['on leaving the app', ({ services }) => services.appState.setActive(false)]
  ])('sends a not-detected check %s', async (_, trigger) => {
    const app = await createTestApp()
    const checkId = await recordCheck(app, { isSubmitted: false })

    trigger(app, checkId)
    await waitUntilIdle()

    expect(getSyncState(app, checkId)).toBe('sent')
  })
})

describe('location', () => {
  async function recordDetectedCheckBeforePosition () {
    const app = await createTestApp()
    const pendingPosition = {}
    app.services.location.getCurrentPosition = () => new Promise(resolve => { pendingPosition.resolve = resolve })
    return { app, pendingPosition, checkId: await recordCheck(app, { valueRaw: '0.20' }) }
  }

  it('is requested after the driver grants permission', async () => {
    const app = await createTestApp()
    app.services.permissions.statuses.location = 'denied'
    app.services.permissions.requestResults.location = 'granted'

    expect(getServerCheck(app, await recordCheck(app))).toMatchObject({ lat: '35.628471', lng: '139.738760' })
  })

  it.each([
    ['permission is denied', ({ permissions }) => { permissions.statuses.location = 'denied' }],
    ['no position is found', ({ location }) => { location.position = null }]
  ])('is empty when %s', async (_, breakLocation) => {
    const app = await createTestApp()
    breakLocation(app.services)

    expect(getServerCheck(app, await recordCheck(app))).toMatchObject({ lat: null, lng: null })
  })

  it('delays the first upload until the position arrives', async () => {
    const { app, pendingPosition, checkId } = await recordDetectedCheckBeforePosition()
    expect(getCheck(app, checkId).sync).toMatchObject({ isSaved: true, isLocating: true, isRecordStored: false })

    pendingPosition.resolve({ lat: 35.5, lng: 139.5 })
    await waitUntilIdle()

    expect(getServerCheck(app, checkId).lat).toBe('35.500000')
  })

  it('delays the first upload by at most 10 seconds', async () => {
    const { app, checkId } = await recordDetectedCheckBeforePosition()

    await advanceTime(10000)

    expect(getServerCheck(app, checkId).lat).toBeNull()
  })
})

describe('the face photo', () => {
  it('can be retaken after its file could not be saved', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app, { hasFacePhoto: false, isSubmitted: false })
    app.services.photoFiles.isFull = true
    await expect(app.store.dispatch(attachFacePhoto('file:///tmp/first.jpg'))).rejects.toThrow()
    app.services.photoFiles.isFull = false

    await app.store.dispatch(attachFacePhoto('file:///tmp/second.jpg'))

    expect(getCheck(app, checkId).photos.face).toBe('pending')
  })

  it('is unavailable when skipped', async () => {
    const app = await createTestApp()
    const checkId = await recordCheck(app, { hasFacePhoto: false, isSubmitted: false })

    await app.store.dispatch(skipFacePhoto())

    expect(getCheck(app, checkId).photos.face).toBe('unavailable')
  })

  it.each([['stored', false], ['unavailable', true]])('ends as %s when the driver leaves while it is being saved', async (expectedState, isFull) => {
    const app = await createTestApp()
    const checkId = await recordCheck(app, { hasFacePhoto: false, isSubmitted: false })
    app.services.photoFiles.isFull = isFull

    app.store.dispatch(attachFacePhoto('file:///tmp/face.jpg')).catch(() => {})
    app.store.dispatch(leaveCheckFlow())
    await waitUntilIdle()

    expect(getCheck(app, checkId)).toMatchObject({ photos: { face: expectedState }, sync: { state: 'sent' } })
  })
})
