/* global jest */

import fc from 'fast-check'

import { signIn } from '../../src/store/auth'
import { leaveCheckFlow } from '../../src/store/checkFlow'
import { sendNow } from '../../src/store/outbox'
import { signOut } from '../../src/store/signOut'
import { createHtmlResponse } from '../fakes/httpServer'
import { advanceTime, SIGN_IN_CODE } from '../support'

const SECOND_MS = 1000
const DAY_MS = 24 * 60 * 60 * SECOND_MS

const SERVER_FAULTS = {
  outage: (server, routeName) => server.failNextRequest(routeName, 503),
  rateLimit: (server, routeName) => server.failNextRequest(routeName, 429),
  refusedRecord: server => server.failNextRequest('createCheck', 422),
  lostResponse: (server, routeName) => server.loseNextResponse(routeName),
  lostRequest: (server, routeName) => server.holdNextRequest(routeName),
  timeoutAfterCommit: (server, routeName) => server.holdNextRequest(routeName, { isCommitted: true }),
  captivePortal: (server, routeName) => server.interceptNextRequest(routeName, () => createHtmlResponse(200)),
  slowResponse: (server, routeName) => server.interceptNextRequest(routeName, async handle => {
    await new Promise(resolve => setTimeout(resolve, 5 * SECOND_MS))
    return handle()
  })
}

// The sign-in and settings screens cannot be reached during a check.
function changeAccount (simulation, thunk) {
  if (!simulation.isReady || simulation.isFlowRunning) return
  simulation.dispatch(leaveCheckFlow())
  simulation.dispatch(thunk).catch(() => {})
}

const noArgument = fc.constant(null)

/** Each command has a relative frequency, an arbitrary for its argument, and its effect on a simulation. */
const COMMANDS = {
  runCheck: {
    weight: 10,
    argument: fc.record({
      valueRaw: fc.constantFrom('0.00', '0.20'),
      method: fc.constantFrom('ble', 'ocr'),
      facePhoto: fc.constantFrom('take', 'take', 'skip', 'none'),
      ending: fc.constantFrom('submit', 'leave', 'stay')
    }),
    run: (simulation, options) => simulation.startCheckFlow(options)
  },
  injectServerFault: {
    weight: 8,
    argument: fc.tuple(fc.constantFrom(...Object.keys(SERVER_FAULTS)), fc.constantFrom('createCheck', 'uploadPhoto')),
    run: ({ server }, [faultName, routeName]) => { SERVER_FAULTS[faultName](server, routeName) }
  },
  wait: { weight: 4, argument: fc.constantFrom(0.3, 5, 15, 30, 120, 1800), run: (simulation, seconds) => advanceTime(seconds * SECOND_MS) },
  crashAndRestart: { weight: 3, argument: noArgument, run: simulation => simulation.crashAndRestart() },
  crashAfterCalls: { weight: 3, argument: fc.integer({ min: 1, max: 15 }), run: ({ app }, callCount) => app.killAfterCalls(callCount) },
  setReachable: { weight: 2, argument: fc.boolean(), run: ({ server }, isReachable) => { server.isReachable = isReachable } },
  reportOnline: { weight: 1, argument: fc.boolean(), run: ({ services }, isOnline) => services.networkState.setOnline(isOnline) },
  setActive: { weight: 1, argument: fc.boolean(), run: ({ services }, isActive) => services.appState.setActive(isActive) },
  runBackgroundTask: { weight: 1, argument: noArgument, run: ({ services }) => { services.backgroundTask.run() } },
  sendNow: { weight: 1, argument: noArgument, run: simulation => { if (simulation.isReady) simulation.dispatch(sendNow()) } },
  moveClock: { weight: 1, argument: fc.constantFrom(-DAY_MS, -20 * SECOND_MS, DAY_MS), run: (simulation, offsetMs) => jest.setSystemTime(Date.now() + offsetMs) },
  fillStorage: { weight: 1, argument: fc.boolean(), run: ({ services }, isFull) => { services.keyValueStorage.isFull = isFull } },
  fillPhotoStorage: { weight: 1, argument: fc.boolean(), run: ({ services }, isFull) => { services.photoFiles.isFull = isFull } },
  delayWrites: { weight: 1, argument: fc.constantFrom(0, 2 * SECOND_MS), run: (simulation, delayMs) => { simulation.writeDelayMs = delayMs } },
  failReads: { weight: 1, argument: fc.constantFrom(1, 15), run: ({ services }, readCount) => { services.keyValueStorage.failingReadCount = readCount } },
  lockKeychain: { weight: 1, argument: fc.constantFrom(1, 50), run: ({ services }, readCount) => { services.keychain.emptyReadCount = readCount } },
  expireTokens: { weight: 1, argument: noArgument, run: ({ server }) => server.expireTokens() },
  signOut: { weight: 1, argument: noArgument, run: simulation => changeAccount(simulation, signOut()) },
  signIn: {
    weight: 2,
    argument: fc.constantFrom('aiko@example.com', 'daichi@example.com'),
    run: (simulation, email) => changeAccount(simulation, signIn({ email, code: SIGN_IN_CODE }))
  }
}

export const commandArbitrary = fc.oneof(...Object.entries(COMMANDS).map(([name, { weight, argument }]) => (
  { weight, arbitrary: fc.tuple(fc.constant(name), argument) }
)))

export function runCommand (simulation, [name, argument]) {
  return COMMANDS[name].run(simulation, argument)
}
