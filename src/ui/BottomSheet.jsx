import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles } from '../styles'
import { IconButton } from './IconButton'
import { Text } from './Text'

const TOP_MARGIN_DP = 48

/** Children render in a portal, outside the navigation context. Pass `isScrollable={false}` for a virtualized list. */
export function BottomSheet ({ title, onClose, isScrollable = true, children }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const insets = useSafeAreaInsets()
  // On iOS, Paper's Modal splits these styles over two nested views, where percentages would compound.
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN_DP

  return (
    <Portal>
      <Modal visible onDismiss={onClose} style={styles.overlay} contentContainerStyle={[styles.sheet, isScrollable ? { maxHeight } : { height: maxHeight }]}>
        <KeyboardAvoidingView behavior='padding' automaticOffset style={styles.body}>
          <View role='dialog' aria-label={title} style={[styles.body, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <Text role='heading' variant='subtitle' style={styles.title}>{title}</Text>
              <IconButton icon='close' color='mutedText' label={t('common.close')} onPress={onClose} />
            </View>
            {isScrollable
              ? <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>{children}</ScrollView>
              : children}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  )
}

function createStyles ({ colors }) {
  return {
    overlay: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: { backgroundColor: colors.background, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
    body: { flexGrow: 1, flexShrink: 1 },
    header: { paddingTop: 12, paddingBottom: 4, paddingLeft: 20, paddingRight: 8, flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    content: { padding: 16, paddingTop: 4, gap: 12 }
  }
}
