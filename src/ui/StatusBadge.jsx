import { StyleSheet, View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

/** A status as icon, word and color. `isPlain` leaves out the pill, for dense rows. */
export function StatusBadge ({ icon, label, tone = 'neutral', isPlain = false }) {
  const { color, container } = useTheme().tones[tone]
  return (
    <View style={[styles.badge, !isPlain && [styles.pill, { backgroundColor: container }]]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={isPlain && tone === 'neutral' ? 'caption' : 'captionStrong'} style={[styles.label, { color }]}>{label}</Text>
    </View>
  )
}

export function BadgeRow ({ children }) {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  pill: { borderRadius: 14, paddingVertical: 5, paddingLeft: 8, paddingRight: 11 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 }
})
