import { createAppStore } from '../../src/store'

const SERVICES_WITH_SIDE_EFFECTS = ['keychain', 'keyValueStorage', 'notifications', 'photoFiles']

/** Starts the store as a process that can be killed: afterward none of its service calls has an effect or succeeds. */
export function startAppProcess (services) {
  const killController = new AbortController()
  const isKilled = () => killController.signal.aborted
  const waitIfKilled = () => isKilled() ? new Promise(() => {}) : undefined
  let remainingCallCount = Infinity

  // Requests fail rather than hang, which clears their timeouts and lets Jest exit.
  const killed = new Promise(resolve => killController.signal.addEventListener('abort', resolve))
  const failWhenKilled = () => killed.then(() => { throw new Error('The process was killed') })

  function guardCall (call) {
    if (isKilled()) return waitIfKilled()
    const result = call()
    remainingCallCount -= 1
    if (remainingCallCount === 0) kill()
    return result?.finally?.(waitIfKilled) ?? result
  }

  function guardService (service) {
    return new Proxy(service, { get: (target, name) => (...args) => guardCall(() => target[name](...args)) })
  }

  const appStore = createAppStore({
    ...services,
    ...Object.fromEntries(SERVICES_WITH_SIDE_EFFECTS.map(name => [name, guardService(services[name])])),
    fetch: request => Promise.race([guardCall(() => services.fetch(request)), failWhenKilled()])
  })

  function kill () {
    if (!isKilled()) appStore.stop()
    killController.abort()
  }

  /** Kills the process as soon as it has started `callCount` more service calls. */
  function killAfterCalls (callCount) {
    remainingCallCount = callCount
  }

  return { appStore, kill, killAfterCalls, isKilled }
}
