import { useNavigation, usePreventRemove } from '@react-navigation/native'

/**
 * While `isEnabled`, calls `onBack(action)` in place of going back by header button, Android button or iOS gesture.
 * A stack reset still leaves the screen.
 */
export function useBackHandler (isEnabled, onBack) {
  const navigation = useNavigation()

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action)
    else onBack?.(action)
  })
}
