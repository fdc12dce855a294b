import {
  buildDetector, createFakeServer, createTestApp, recordCheck, setAirplaneMode, signInAs, waitUntilIdle
} from '../../../test/support'
import { NetworkError } from '../../api'
import {
  createDetector, deleteDetector, refreshDetectors, saveDetectorStatus, savePairing, selectDetector, selectDetectors,
  selectDetectorStatus, selectLastUsedDetectorId, selectPairing, updateDetector
} from '.'

const INPUT = { maker: 'Titan', model: 'Deimos', serial: '', kind: 'ble', unit: 'mg_l_breath' }
const PAIRING = { adapterId: 'titan', deviceId: 'C4:7F:51:00:00:02' }

it('loads every page of a long list', async () => {
  const detectors = Array.from({ length: 501 }, () => buildDetector({ owner: null }))

  const { store } = await createTestApp({ server: createFakeServer({ detectors }) })

  expect(selectDetectors(store.getState())).toHaveLength(501)
})

it('lists a new detector with its pairing', async () => {
  const { store } = await createTestApp()

  const { id } = await store.dispatch(createDetector(INPUT, PAIRING))

  expect(selectDetector(store.getState(), id)).toMatchObject(INPUT)
  expect(selectPairing(store.getState(), id)).toEqual(PAIRING)
})

it('keeps a new detector when an earlier refresh ends afterward', async () => {
  const { store, server } = await createTestApp()
  const hold = server.holdNextRequest('listDetectors', { isCommitted: true })
  store.dispatch(refreshDetectors())
  await waitUntilIdle()
  const { id } = await store.dispatch(createDetector(INPUT))

  hold.release()
  await waitUntilIdle()

  expect(selectDetector(store.getState(), id)).toBeDefined()
})

it('shows an edit in place', async () => {
  const { store, server } = await createTestApp()

  await store.dispatch(updateDetector(server.detectors[0].id, INPUT))

  expect(selectDetectors(store.getState()).map(({ maker }) => maker)).toEqual(['Titan', 'Tanita'])
})

it('forgets the pairing of a deleted detector', async () => {
  const { store } = await createTestApp()
  const { id } = await store.dispatch(createDetector(INPUT, PAIRING))

  await store.dispatch(deleteDetector(id))

  expect([selectDetector(store.getState(), id), selectPairing(store.getState(), id)]).toEqual([undefined, undefined])
})

it('keeps a detector whose deletion fails offline', async () => {
  const app = await createTestApp()
  await setAirplaneMode(app, true)

  await expect(app.store.dispatch(deleteDetector(app.server.detectors[0].id))).rejects.toThrow(NetworkError)
  expect(selectDetectors(app.store.getState())).toHaveLength(2)
})

it('keeps a pairing through a restart and a switch of driver', async () => {
  const app = await createTestApp()
  app.store.dispatch(savePairing({ detectorId: 'company-detector', pairing: PAIRING }))
  const restartedApp = await app.restart()

  await signInAs(restartedApp, app.server.otherDriver)

  expect(selectPairing(restartedApp.store.getState(), 'company-detector')).toEqual(PAIRING)
})

it('merges the statuses that a detector reports', async () => {
  const { store } = await createTestApp()

  store.dispatch(saveDetectorStatus({ detectorId: 'detector', status: { batteryPercent: 80, useCount: 41 } }))
  store.dispatch(saveDetectorStatus({ detectorId: 'detector', status: { useCount: 42 } }))

  expect(selectDetectorStatus(store.getState(), 'detector')).toEqual({ batteryPercent: 80, useCount: 42, updatedAt: expect.any(Number) })
})

it('remembers the detector of the last check', async () => {
  const app = await createTestApp()

  await recordCheck(app, { method: 'ocr' })

  expect(selectLastUsedDetectorId(app.store.getState())).toBe(app.server.detectors[1].id)
})
