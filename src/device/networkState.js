import NetInfo from '@react-native-community/netinfo'

export function createNetworkState () {
  // By default NetInfo polls a Google URL to test reachability. The uploads themselves are that test.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  }
}
