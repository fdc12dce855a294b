import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT_DP = 700

/** Returns whether a short screen or large text leaves so little room that decoration must give way to content. */
export function useIsCompactHeight () {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT_DP
}
