import { createAppStore } from '../../src/store'

const SERVICES_WITH_SIDE_EFFECTS = ['keychain', 'keyValueStorage', 'notifications', 'photoFiles']

/** Starts the store as a process that can be killed: afterward none of its service calls starts or returns. */
export function startAppProcess (services) {
  let isKilled = false
  const waitIfKilled = () => isKilled ? new Promise(() => {}) : undefined

  function guardCall (call) {
    if (isKilled) return waitIfKilled()
    const result = call()
    return result?.finally?.(waitIfKilled) ?? result
  }

  function guardService (service) {
    return new Proxy(service, { get: (target, name) => (...args) => guardCall(() => target[name](...args)) })
  }

  const appStore = createAppStore({
    ...services,
    ...Object.fromEntries(SERVICES_WITH_SIDE_EFFECTS.map(name => [name, guardService(services[name])])),
    fetch: request => guardCall(() => services.fetch(request))
  })

  function kill () {
    if (!isKilled) appStore.stop()
    isKilled = true
  }

  return { appStore, kill }
}
