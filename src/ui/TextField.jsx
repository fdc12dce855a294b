import { useImperativeHandle, useRef, useState } from 'react'
import { Pressable, TextInput, View } from 'react-native'

import { useAnnouncement } from '../hooks'
import { typography, useStyles, useTheme } from '../styles'
import { Icon } from './Icon'
import { Text } from './Text'

/** A labeled input with its error below it. Other props, and `ref`, go to the TextInput. */
export function TextField ({ label, error, hint, ref, style, inputStyle, onBlur, ...inputProps }) {
  const styles = useStyles(createStyles)
  const { colors, dark } = useTheme()
  const inputRef = useRef(null)
  const [isFocused, setIsFocused] = useState(false)
  useImperativeHandle(ref, () => inputRef.current)

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.field, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={[styles.box, inputProps.readOnly && styles.readOnly, isFocused && styles.focused, error && styles.invalid]}
      >
        <Text aria-hidden variant='caption' color={error ? 'danger' : 'mutedText'}>{label}</Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
      </Pressable>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <Text variant='caption' color='mutedText' style={styles.hint}>{hint}</Text> : null}
    </View>
  )
}

export function FieldError ({ message }) {
  const styles = useStyles(createStyles)
  // iOS has no live regions.
  useAnnouncement(message)

  return (
    <View role='alert' style={styles.error}>
      <Icon name='alert-circle-outline' size={18} color='danger' />
      <Text variant='small' color='danger' style={styles.errorText}>{message}</Text>
    </View>
  )
}

function createStyles ({ colors }) {
  const highlightedBox = { borderWidth: 2, paddingHorizontal: 13, paddingVertical: 6 }
  return {
    field: { gap: 6 },
    box: {
      minHeight: 56,
      paddingHorizontal: 14,
      paddingVertical: 7,
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface
    },
    readOnly: { borderColor: colors.divider },
    focused: { ...highlightedBox, borderColor: colors.primary },
    invalid: { ...highlightedBox, borderColor: colors.danger },
    input: {
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      minHeight: 22,
      padding: 0,
      textAlignVertical: 'top',
      outlineStyle: 'solid',
      outlineWidth: 0
    },
    hint: { paddingHorizontal: 4 },
    error: { paddingHorizontal: 4, flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
    errorText: { flex: 1 }
  }
}
