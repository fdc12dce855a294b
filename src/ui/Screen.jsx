import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useState } from 'react'
import { RefreshControl, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../styles'
import { HeaderSurface } from './Header'

// Leaves room for a field's error message between the focused input and the footer.
const FOCUSED_INPUT_MARGIN_DP = 48

/**
 * The layout of every screen: a fixed `header`, a padded column that scrolls, and a `footer` above the keyboard.
 * `hero` is a tall header that scrolls with the content, filled with the theme color `heroColor`.
 * `refresh` is the result of `usePullToRefresh`. With `isScrollable={false}`, children fill the space unpadded.
 */
export function Screen ({ header, hero, heroColor = 'header', footer, refresh, isScrollable = true, contentStyle, children }) {
  const styles = useStyles(createStyles)
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const tabBarHeight = useContext(BottomTabBarHeightContext)
  const [footerHeight, setFooterHeight] = useState(0)
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right }
  const heroFill = { backgroundColor: colors[heroColor] }

  return (
    <View style={styles.screen}>
      {header ?? <HeaderSurface color={heroColor} />}
      {isScrollable
        ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + FOCUSED_INPUT_MARGIN_DP}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.scrollContent}
            refreshControl={refresh && (
              <RefreshControl colors={[colors.header]} tintColor={hero ? colors.onHeader : colors.primary} style={styles.refreshControl} {...refresh} />
            )}
          >
            {hero && (
              <View style={heroFill}>
                <View style={[styles.overscrollFill, heroFill]} />
                <View style={sideInsets}>{hero}</View>
              </View>
            )}
            <View style={[styles.content, sideInsets, !footer && { marginBottom: bottomInset }, contentStyle]}>{children}</View>
          </KeyboardAwareScrollView>
          )
        : <View style={[styles.fixedContent, sideInsets, !footer && { marginBottom: bottomInset }, contentStyle]}>{children}</View>}
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, sideInsets, { paddingBottom: bottomInset + 12 }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1 },
    // iOS reveals the area above the content when the user pulls down.
    overscrollFill: { position: 'absolute', bottom: '100%', left: 0, right: 0, height: 1000 },
    // iOS draws the spinner behind the content, and so behind that fill.
    refreshControl: { zIndex: 1 },
    content: { flexGrow: 1, padding: 16, gap: 12 },
    fixedContent: { flex: 1 },
    footer: { paddingHorizontal: 16, paddingTop: 8, gap: 8, backgroundColor: colors.background }
  }
}
