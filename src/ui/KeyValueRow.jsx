import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

/** Shows `value` as text, or `children` such as a badge, opposite the label. */
export function KeyValueRow ({ icon, label, value, children }) {
  return (
    <View accessible style={styles.row}>
      {icon && <Icon name={icon} size={20} />}
      <View style={styles.content}>
        <Text variant='small' color='mutedText'>{label}</Text>
        {children ?? <Text variant='label' style={styles.value}>{value}</Text>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 51, paddingHorizontal: 16, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 16 },
  value: { flexShrink: 1 }
})
