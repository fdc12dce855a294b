import { selectLaunchStatus } from '../../src/store/app'
import { selectAuthStatus, selectDriverId } from '../../src/store/auth'
import { attachFacePhoto, leaveCheckFlow, recordReading, skipFacePhoto, startCheck, submitCheck } from '../../src/store/checkFlow'
import { selectChecks } from '../../src/store/checks'
import { selectDetectors } from '../../src/store/detectors'
import { retryCheck, selectEntry, selectOutboxSummary } from '../../src/store/outbox'
import { refreshAll } from '../../src/store/refresh'
import { advanceTime, buildDetector, createFakeServer, createTestApp, signInAs, waitUntilIdle } from '../support'

const LONGEST_BACKOFF_MS = 31 * 60 * 1000

/**
 * One phone and one server, with a model of what the app has promised its drivers.
 * `expectedChecks` maps a check id to `{ driverId, measuredAt, valueRaw, photoKinds, promisedPhotoKinds }`.
 * `photoKinds` are the photos whose files were saved. `promisedPhotoKinds` is null until the app shows the check as saved.
 */
export class Simulation {
  expectedChecks = new Map()
  violations = new Set()
  writeDelayMs = 0
  isFlowRunning = false

  static async create () {
    const simulation = new Simulation()
    simulation.attachApp(await createTestApp({ server: createFakeServer({ detectors: [buildDetector({ owner: null })] }) }))
    simulation.instrumentServices()
    return simulation
  }

  get state () { return this.app.store.getState() }
  get isReady () { return !this.app.isKilled() && selectLaunchStatus(this.state) === 'ready' }

  dispatch (action) {
    return this.app.store.dispatch(action)
  }

  attachApp (app) {
    Object.assign(this, { app, server: app.server, services: app.services, isFlowRunning: false })
    app.store.subscribe(() => this.observeScreens(app))
    this.observeScreens(app)
  }

  instrumentServices () {
    const { keyValueStorage, photoFiles } = this.services
    const { setItem } = keyValueStorage
    const { savePhoto } = photoFiles

    keyValueStorage.setItem = async (key, value) => {
      await setItem(key, value)
      if (this.writeDelayMs > 0) await new Promise(resolve => setTimeout(resolve, this.writeDelayMs))
    }
    photoFiles.savePhoto = async (temporaryUri, fileName) => {
      await savePhoto(temporaryUri, fileName)
      const { checkId, kind } = temporaryUri.match(/\/(?<checkId>[^/]+)\/(?<kind>\w+)$/).groups
      this.expectedChecks.get(checkId).photoKinds.push(kind)
    }
  }

  /** Runs after every action, as a screen would. It records what is promised and checks what is claimed. */
  observeScreens (app) {
    const state = app.store.getState()
    if (app.isKilled() || selectLaunchStatus(state) !== 'ready') return

    for (const check of selectChecks(state)) {
      const expected = this.expectedChecks.get(check.id)
      const stored = this.server.checks.find(({ id }) => id === check.id)
      if (expected.driverId !== selectDriverId(state)) this.violations.add(`${check.id} is shown to another driver`)
      if (check.sync.isRecordStored && !stored) this.violations.add(`${check.id} is shown as received before it is`)
      // A check that was shown as not saved and then lost in a crash can return from the server without its photos.
      if (check.sync.isSaved) expected.promisedPhotoKinds ??= selectEntry(state, check.id) ? expected.photoKinds : []
      if (check.sync.state === 'sent' && expected.promisedPhotoKinds.some(kind => !stored?.[`${kind}_photo_key`])) {
        this.violations.add(`${check.id} is shown as sent before its photos are stored`)
      }
    }
  }

  async runCheckFlow ({ valueRaw, method, facePhoto, ending }) {
    const { store } = this.app
    const checkId = await store.dispatch(startCheck({ type: 'pre', detectorId: selectDetectors(this.state)[0].id }))
    const driverId = selectDriverId(this.state)
    this.expectedChecks.set(checkId, { driverId, measuredAt: new Date().toISOString(), valueRaw, photoKinds: [], promisedPhotoKinds: null })

    await store.dispatch(recordReading({ valueRaw, unit: 'mg_l_breath', method, meterPhotoUri: `file:///tmp/${checkId}/meter` }))
    if (facePhoto === 'take') await store.dispatch(attachFacePhoto(`file:///tmp/${checkId}/face`)).catch(() => {})
    if (facePhoto === 'skip') await store.dispatch(skipFacePhoto())
    if (ending === 'submit') store.dispatch(submitCheck(checkId))
    if (ending !== 'stay') store.dispatch(leaveCheckFlow())
  }

  /** The flow is not awaited, so later commands can interrupt a flow that waits for a slow write. */
  startCheckFlow (options) {
    if (!this.isReady || this.isFlowRunning || selectDetectors(this.state).length === 0) return

    const { app } = this
    this.isFlowRunning = true
    this.runCheckFlow(options)
      .catch(error => this.violations.add(`The check flow threw ${error.stack}`))
      .finally(() => { if (app === this.app) this.isFlowRunning = false })
  }

  async crashAndRestart () {
    this.attachApp(await this.app.crashAndRestart())
  }

  async removeFaults () {
    this.server.clearFaults()
    this.server.isReachable = true
    this.writeDelayMs = 0
    this.services.keychain.emptyReadCount = 0
    this.services.photoFiles.isFull = false
    Object.assign(this.services.keyValueStorage, { isFull: false, failingReadCount: 0 })
    this.app.killAfterCalls(Infinity)

    if (this.app.isKilled()) await this.crashAndRestart()
    await this.app.appStore.launch()
    await advanceTime(LONGEST_BACKOFF_MS)
    this.dispatch(leaveCheckFlow())
  }

  /** Does only what the app asks of `driver`: signing in, and retrying failed checks. Timers must do the rest. */
  async drainOutbox (driver) {
    await this.dispatch(refreshAll())
    if (selectDriverId(this.state) !== driver.id || selectAuthStatus(this.state) !== 'signed_in') await signInAs(this.app, driver)
    for (const { id, sync } of selectChecks(this.state)) {
      if (sync.state === 'failed') this.dispatch(retryCheck(id))
    }
    await waitUntilIdle()
    if (selectOutboxSummary(this.state).unsentCount > 0) await advanceTime(LONGEST_BACKOFF_MS)
    if (selectOutboxSummary(this.state).unsentCount > 0) this.violations.add(`The outbox of ${driver.email} does not drain`)
  }
}
