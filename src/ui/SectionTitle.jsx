import { StyleSheet, View } from 'react-native'

import { Text } from './Text'

export function SectionTitle ({ title, detail, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role='heading' variant='section' style={styles.title}>{title}</Text>
      {detail ? <Text variant='smallStrong' color='mutedText'>{detail}</Text> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { marginTop: 6, paddingHorizontal: 4, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: 12 },
  title: { flexShrink: 1 }
})
