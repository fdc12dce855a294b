import './phoneNetworking'

import { setImmediate } from 'node:timers/promises'

import { signIn } from '../../src/store/auth'
import { saveState } from '../../src/store/persistence'
import { createFakeServer, SIGN_IN_CODE } from '../fakes/server'
import { createFakeServices } from '../fakes/services'
import { startAppProcess } from './appProcess'

const runningProcesses = new Set()

afterEach(() => runningProcesses.forEach(killProcess))

function killProcess (appProcess) {
  appProcess.kill()
  runningProcesses.delete(appProcess)
}

/** Waits until only timers and held requests remain. The fakes settle in microtasks, so this also works with fake timers. */
export function waitUntilIdle () {
  return setImmediate()
}

/** Advances Jest's fake timers and lets the work that they start finish. */
export async function advanceTime (durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs)
  await waitUntilIdle()
}

export async function signInAs ({ store }, user) {
  await store.dispatch(signIn({ email: user.email, code: SIGN_IN_CODE }))
  await waitUntilIdle()
}

async function launchApp (server, services) {
  const appProcess = startAppProcess(services)
  const { appStore } = appProcess
  runningProcesses.add(appProcess)
  await waitUntilIdle()

  const app = {
    appStore,
    store: appStore.store,
    server,
    services,
    kill: () => killProcess(appProcess),
    killAfterCalls: appProcess.killAfterCalls,
    isKilled: appProcess.isKilled,
    /** Kills the app without letting pending writes finish, and returns a new one on the same phone. */
    crashAndRestart () {
      app.kill()
      return launchApp(server, services)
    },
    async restart () {
      await app.store.dispatch(saveState())
      return app.crashAndRestart()
    }
  }
  return app
}

/** Launches the real store on fake services, by default signed in as `server.driver`. It is killed after the test. */
export async function createTestApp ({ isSignedIn = true, server = createFakeServer(), services } = {}) {
  const app = await launchApp(server, { ...createFakeServices(server), ...services })
  if (isSignedIn) {
    await signInAs(app, server.driver)
    await app.store.dispatch(saveState())
  }
  return app
}

export async function setAirplaneMode ({ server, services }, isOn) {
  server.isReachable = !isOn
  services.networkState.setOnline(!isOn)
  await waitUntilIdle()
}
