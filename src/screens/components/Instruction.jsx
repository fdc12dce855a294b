import { StyleSheet, View } from 'react-native'

import { Text } from '../../ui'

/** A centered heading with one sentence, below a viewfinder or an animation. */
export function Instruction ({ title, message }) {
  return (
    <View style={styles.container}>
      <Text role='heading' variant='title' align='center'>{title}</Text>
      <Text variant='small' color='mutedText' align='center'>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 8, paddingTop: 4, gap: 4 }
})
