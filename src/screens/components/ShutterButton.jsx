import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { useStyles, useTheme } from '../../styles'
import { Icon } from '../../ui'

export function ShutterButton ({ isReady, isCapturing, onPress }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)

  return (
    <View style={[styles.ring, !isReady && styles.disabled]}>
      <TouchableRipple
        role='button'
        aria-label={t('photo.camera.takePhoto')}
        aria-busy={isCapturing}
        disabled={!isReady || isCapturing}
        borderless
        hitSlop={8}
        onPress={onPress}
        style={styles.button}
      >
        {isCapturing ? <ActivityIndicator aria-hidden color={colors.onPrimary} /> : <Icon name='camera' size={30} color='onPrimary' />}
      </TouchableRipple>
    </View>
  )
}

function createStyles ({ colors }) {
  return {
    ring: { alignSelf: 'center', padding: 4, borderRadius: 42, borderWidth: 3, borderColor: colors.primary },
    button: { width: 68, height: 68, borderRadius: 34, backgroundColor: colors.primary, alignItems: 'center', justifyContent: 'center' },
    disabled: { opacity: 0.45 }
  }
}
