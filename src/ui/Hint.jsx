import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Text } from './Text'

export function Hint ({ icon = 'information-outline', text }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} />
      <Text variant='small' color='mutedText' style={styles.text}>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { padding: 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 }
})
