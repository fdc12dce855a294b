import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { lightTheme, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

function getVariantColors (variant, colors) {
  return {
    primary: { fill: colors.primary, content: colors.onPrimary },
    tonal: { fill: colors.primaryContainer, content: colors.primary },
    outlined: { border: colors.outline, content: colors.primary },
    text: { content: colors.primary },
    danger: { fill: colors.dangerSolid, content: colors.onHeader },
    dangerText: { content: colors.danger },
    inverse: { fill: colors.onHeader, content: lightTheme.colors.primary }
  }[variant]
}

/** Unlike Paper's Button, the label wraps at large font scales instead of being truncated. */
export function Button ({
  label, icon, variant = 'primary', isCompact = false, isLoading = false, disabled = false, color, style, ...pressableProps
}) {
  const { colors } = useTheme()
  const { fill, border, content } = getVariantColors(variant, colors)
  const contentColor = color ?? content
  const isFullHeight = !isCompact && Boolean(fill ?? border)

  return (
    <TouchableRipple
      role='button'
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      borderless
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border, borderWidth: border ? 1 : 0 },
        isFullHeight && styles.fullHeight,
        isCompact && styles.compact,
        disabled && styles.disabled,
        style
      ]}
      {...pressableProps}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
        {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={contentColor} />}
        <Text variant={isCompact ? 'smallStrong' : 'button'} align='center' style={[styles.label, { color: contentColor }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: 48, minWidth: 48, borderRadius: 28, paddingHorizontal: 20, paddingVertical: 8, justifyContent: 'center' },
  fullHeight: { minHeight: 56 },
  compact: { paddingHorizontal: 16 },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 }
})
