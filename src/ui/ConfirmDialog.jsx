import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

import { Button } from './Button'
import { IconTile } from './IconTile'
import { Text } from './Text'

const MAX_WIDTH_DP = 400
const MAX_WINDOW_RATIO = 0.88

export function ConfirmDialog ({
  isVisible, icon, tone, title, message, confirmLabel, cancelLabel, isDestructive = false, isLoading = false, onConfirm, onCancel
}) {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  if (!isVisible) return null

  // On iOS, Paper's Dialog splits these styles over two nested views, where percentages would compound.
  const size = { width: Math.min(width * MAX_WINDOW_RATIO, MAX_WIDTH_DP), maxHeight: height * MAX_WINDOW_RATIO }
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, size]}>
        <ScrollView role='dialog' aria-label={title} style={styles.scrollView} contentContainerStyle={styles.content}>
          {icon && <IconTile icon={icon} tone={tone ?? (isDestructive ? 'danger' : 'primary')} size={48} isRound />}
          <Text role='heading' variant='title'>{title}</Text>
          <Text color='mutedText'>{message}</Text>
          <View style={styles.actions}>
            <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} isLoading={isLoading} onPress={onConfirm} />
            <Button variant='text' label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: 0, alignSelf: 'center' },
  scrollView: { marginTop: 0 },
  content: { padding: 24, paddingBottom: 12, gap: 12 },
  actions: { marginTop: 12, gap: 4 }
})
