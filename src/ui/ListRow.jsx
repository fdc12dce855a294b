import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { Icon } from './Icon'
import { IconTile } from './IconTile'
import { Text } from './Text'

const TEXT_BASIS_DP = 104
// From this font scale on, `trailing` content wraps below the title.
const WRAPPED_FONT_SCALE = 1.6

/**
 * An icon tile, a title with a subtitle, and `trailing` content that moves below the text when space runs out.
 * `accessory` is a small control that always stays at the end of the row. `children` go below the row.
 */
export function ListRow ({
  icon, tone, leading, title, subtitle, trailing, accessory, hasChevron = false, onPress, children, ...pressableProps
}) {
  const { fontScale } = useWindowDimensions()
  const content = (
    <View style={styles.container}>
      <View style={styles.row}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <View style={styles.wrappingContent}>
          <View style={[styles.text, { flexBasis: TEXT_BASIS_DP * fontScale }]}>
            <Text variant='bodyStrong'>{title}</Text>
            {subtitle ? <Text variant='small' color='mutedText'>{subtitle}</Text> : null}
          </View>
          {trailing}
        </View>
        {accessory}
        {hasChevron && <Icon name='chevron-right' />}
      </View>
      {children}
    </View>
  )

  if (!onPress) return content
  return <TouchableRipple role='button' onPress={onPress} {...pressableProps}>{content}</TouchableRipple>
}

/** `trailing` content of several lines, aligned with the edge of the row that it is next to. */
export function TrailingColumn ({ children }) {
  const { fontScale } = useWindowDimensions()
  return <View style={{ gap: 2, alignItems: fontScale >= WRAPPED_FONT_SCALE ? 'flex-start' : 'flex-end' }}>{children}</View>
}

const styles = StyleSheet.create({
  container: { minHeight: 56, paddingHorizontal: 16, paddingVertical: 14, gap: 12, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrappingContent: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  text: { flexGrow: 1, flexShrink: 1 }
})
