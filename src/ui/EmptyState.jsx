import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useIsCompactHeight } from '../hooks'
import { Button } from './Button'
import { IconTile } from './IconTile'
import { Text } from './Text'

const MAX_TEXT_WIDTH_DP = 300

/** An empty or, with a warning or danger `tone`, an error state. `action` holds Button props. */
export function EmptyState ({ icon, tone = 'primary', title, message, action, children }) {
  const isCompact = useIsCompactHeight()
  const { fontScale } = useWindowDimensions()

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 80} isRound />
      <View style={[styles.text, { maxWidth: MAX_TEXT_WIDTH_DP * fontScale }]}>
        {title ? <Text role='heading' variant='title' align='center'>{title}</Text> : null}
        {message ? <Text color='mutedText' align='center'>{message}</Text> : null}
      </View>
      {action && <Button variant='tonal' style={styles.action} {...action} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 24, alignItems: 'center', justifyContent: 'center', gap: 20 },
  compact: { paddingHorizontal: 0, paddingVertical: 0, gap: 12 },
  text: { gap: 8 },
  action: { minWidth: 140 }
})
