import { StyleSheet, View } from 'react-native'

import { Button } from './Button'
import { IconTile } from './IconTile'
import { Text } from './Text'

/** An empty or, with a warning or danger `tone`, an error state. `action` holds Button props. */
export function EmptyState ({ icon, tone = 'primary', title, message, action, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <View style={styles.text}>
        {title ? <Text role='heading' variant='title' align='center'>{title}</Text> : null}
        {message ? <Text color='mutedText' align='center'>{message}</Text> : null}
      </View>
      {action && <Button variant='tonal' {...action} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 24, alignItems: 'center', justifyContent: 'center', gap: 20 },
  text: { maxWidth: 300, gap: 8 }
})
