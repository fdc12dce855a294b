import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'

/**
 * Builds a style sheet for the current theme.
 * @param {(theme: object) => object} createStyles A module-level function, so that the result is memoized.
 */
export function useStyles (createStyles) {
  const theme = useTheme()
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme])
}
