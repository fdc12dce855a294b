import { AppState } from 'react-native'

export const appState = {
  subscribe (listener) {
    let wasActive = AppState.currentState !== 'background'
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports 'inactive' under a system prompt or the notification center, and during each transition.
      if (state !== 'active' && state !== 'background') return

      const isActive = state === 'active'
      if (isActive === wasActive) return
      wasActive = isActive
      listener(isActive)
    })
    return () => subscription.remove()
  }
}
