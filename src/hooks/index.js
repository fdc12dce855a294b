export { useReducedMotion } from 'react-native-reanimated'

export { useNow } from './useNow'
export { usePullToRefresh } from './usePullToRefresh'
export { useTimeZone } from './useTimeZone'
