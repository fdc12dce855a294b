import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { CODE_LENGTH } from '../../../domain/signIn'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

/** One transparent input over a box per digit, so that paste, autofill and screen readers see a single field. */
export function CodeInput ({ code, isInvalid, onChangeText }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : -1

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === activeIndex && styles.activeBox, isInvalid && styles.invalidBox]}>
            <Text variant='bodyStrong' maxFontSizeMultiplier={1.4} style={styles.digit}>{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        value={code}
        autoFocus
        caretHidden
        inputMode='numeric'
        autoComplete='one-time-code'
        selectionColor='transparent'
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    boxes: { flexDirection: 'row', gap: 8 },
    box: {
      flex: 1,
      minHeight: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface
    },
    activeBox: { borderWidth: 2, borderColor: colors.primary },
    invalidBox: { borderWidth: 2, borderColor: colors.danger },
    digit: { fontSize: 28, lineHeight: 36 },
    // iOS does not deliver touches to a view whose opacity is below 0.01.
    input: { opacity: 0.02, color: 'transparent', fontSize: 1 }
  }
}
