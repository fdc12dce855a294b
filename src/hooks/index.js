export { useReducedMotion } from 'react-native-reanimated'

export { useAsyncAction } from './useAsyncAction'
export { useDayFormat } from './useDayFormat'
export { useNow } from './useNow'
export { usePermission } from './usePermission'
export { usePullToRefresh } from './usePullToRefresh'
export { useSchedule } from './useSchedule'
export { useTimeZone } from './useTimeZone'
