import { watchSetting } from './watchSetting'

/** Returns `fetch`, `WebSocket` and a network state that all obey the airplane mode switch. */
export function createNetwork (simulatedPhone) {
  const isOnline = () => !simulatedPhone.getSettings().isAirplaneMode

  const networkState = {
    subscribe (listener) {
      listener(isOnline())
      return watchSetting(simulatedPhone, 'isAirplaneMode', () => listener(isOnline()))
    }
  }

  async function fetchWhenOnline (...fetchArguments) {
    if (!isOnline()) throw new TypeError('Network request failed')
    return window.fetch(...fetchArguments)
  }

  class OnlineWebSocket extends window.WebSocket {
    constructor (url) {
      super(url)
      const unsubscribe = networkState.subscribe(isConnected => isConnected || this.close())
      this.addEventListener('close', unsubscribe)
    }
  }

  return { networkState, fetch: fetchWhenOnline, WebSocket: OnlineWebSocket }
}
