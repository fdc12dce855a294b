import {
  buildDetector, buildVehicle, createFakeServer, createTestApp, getCheck, recordCheck, setAirplaneMode, storeQueuedChecks
} from '../../../test/support'
import { saveState } from '../persistence'
import { selectDriverEntries, selectOutboxSummary } from '.'
// What version 1 leaves on a phone. Never edit it: later versions add a fixture and must still open this one.
import storedVersion1 from './fixtures/storedVersion1.json'

const STORAGE_KEY = 'persist:outbox'
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00Z') }))

function mapValues (object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]))
}

/** Replaces each distinct UUID with its order of appearance, and each message with its type. */
function normalizeValues (stored) {
  const json = JSON.stringify(stored, (key, value) => key === 'message' ? typeof value : value)
  const ids = [...new Set(json.match(UUID_PATTERN))]
  return JSON.parse(json.replace(UUID_PATTERN, id => `id-${ids.indexOf(id)}`))
}

async function launchWithVersion1 () {
  const app = await createTestApp()
  app.kill()
  // redux-persist encodes each top-level value, and then the whole.
  app.services.keyValueStorage.values.set(STORAGE_KEY, JSON.stringify(mapValues(storedVersion1.outbox, JSON.stringify)))
  for (const fileName of storedVersion1.photoFileNames) app.services.photoFiles.files.set(fileName, 'file:///tmp/photo.jpg')
  return app.crashAndRestart()
}

describe('version 1', () => {
  const [sentId, failedId, queuedId] = Object.keys(storedVersion1.outbox.entries)

  it('is what the app writes', async () => {
    const app = await createTestApp({ server: createFakeServer({ detectors: [buildDetector()], vehicles: [buildVehicle()] }) })
    await recordCheck(app)
    app.server.failNextRequest('createCheck', 422)
    await recordCheck(app, { type: 'post', hasFacePhoto: false })
    await setAirplaneMode(app, true)
    await recordCheck(app, { method: 'ocr', valueRaw: '0.05', vehicleId: app.server.vehicles[0].id })

    await app.store.dispatch(saveState())

    const outbox = mapValues(JSON.parse(app.services.keyValueStorage.values.get(STORAGE_KEY)), JSON.parse)
    expect(normalizeValues({ outbox, photoFileNames: [...app.services.photoFiles.files.keys()] })).toEqual(normalizeValues(storedVersion1))
  })

  it('opens with its sent and failed checks', async () => {
    const app = await launchWithVersion1()

    expect([sentId, failedId].map(checkId => getCheck(app, checkId).sync.state)).toEqual(['sent', 'failed'])
  })

  it('sends its queued check with both photos', async () => {
    const { server } = await launchWithVersion1()

    expect(server.checks).toEqual([expect.objectContaining({ id: queuedId, value_raw: '0.05', measured_at: '2027-01-11T00:00:00.000Z' })])
    expect(server.photos.size).toBe(2)
  })
})

describe('a long outbox', () => {
  it('survives a restart when it is larger than the 2 MB that Android can read as one value', async () => {
    const app = await createTestApp()
    await storeQueuedChecks(app, 2500)
    app.server.holdNextRequest('createCheck')
    const restartedApp = await app.crashAndRestart()
    await recordCheck(restartedApp)
    app.server.holdNextRequest('createCheck')

    const { store, services } = await restartedApp.crashAndRestart()

    expect([...services.keyValueStorage.values.values()].join('').length).toBeGreaterThan(2 * 1024 * 1024)
    expect(selectOutboxSummary(store.getState()).queuedCount).toBe(2501)
  })

  it('drains and then keeps only the latest 100 sent checks', async () => {
    const app = await createTestApp()
    const checkIds = await storeQueuedChecks(app, 120)

    const { store, server, services } = await app.crashAndRestart()

    expect(server.photos.size).toBe(240)
    expect(services.photoFiles.files.size).toBe(0)
    expect(selectDriverEntries(store.getState()).map(({ record }) => record.id)).toEqual(checkIds.slice(20))
  })
})
