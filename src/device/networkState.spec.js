import '../../test/fakes/nativeModules'
import { waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { createNetworkState } from './networkState'

const fetchSpy = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected request'))

async function subscribeListener () {
  const listener = jest.fn()
  createNetworkState().subscribe(listener)
  await waitFor(() => expect(listener).toHaveBeenCalled())
  return listener
}

it('reports the current state on subscribing', async () => {
  expect(await subscribeListener()).toHaveBeenLastCalledWith(true)
})

it.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'cellular', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null }, true]
])('reports %j as online: %j', async (nativeState, isOnline) => {
  const listener = await subscribeListener()
  listener.mockClear()

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState)

  expect(listener).toHaveBeenLastCalledWith(isOnline)
})

it('sends no reachability request', async () => {
  await subscribeListener()

  expect(fetchSpy).not.toHaveBeenCalled()
})
