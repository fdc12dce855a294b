import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { useTheme } from '../styles'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

const TEXT_BASIS_DP = 176

/**
 * A tinted message. `isProminent` sets the title in the slab face, for "Do not drive."
 * `action` holds Button props.
 */
export function Banner ({ tone = 'warning', icon, title, message, action, isProminent = false }) {
  const { color, container } = useTheme().tones[tone]
  const { fontScale } = useWindowDimensions()

  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live='polite' style={[styles.banner, { backgroundColor: container }]}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: TEXT_BASIS_DP * fontScale }, isProminent && styles.prominentText]}>
          {title ? <Text variant={isProminent ? 'title' : 'bodyStrong'} style={{ color }}>{title}</Text> : null}
          {message ? <Text variant={isProminent ? 'body' : 'small'} style={{ color }}>{message}</Text> : null}
        </View>
        {action && <Button variant='text' isCompact color={color} style={styles.action} {...action} />}
      </View>
    </View>
  )
}

export function ErrorBanner (bannerProps) {
  return <Banner tone='danger' icon='alert-circle-outline' {...bannerProps} />
}

const styles = StyleSheet.create({
  banner: { borderRadius: 16, paddingHorizontal: 16, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 2 },
  prominentText: { paddingVertical: 6, gap: 4 },
  action: { marginHorizontal: -12, marginVertical: -4, paddingHorizontal: 12 }
})
