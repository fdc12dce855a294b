import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

import { Button } from './Button'
import { IconTile } from './IconTile'
import { Text } from './Text'

export function ConfirmDialog ({
  isVisible, icon, tone, title, message, confirmLabel, cancelLabel, isDestructive = false, isLoading = false, onConfirm, onCancel
}) {
  const { t } = useTranslation()
  if (!isVisible) return null

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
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
  dialog: { maxHeight: '88%', width: '88%', maxWidth: 400, marginHorizontal: 0, alignSelf: 'center' },
  scrollView: { marginTop: 0 },
  content: { padding: 24, paddingBottom: 12, gap: 12 },
  actions: { marginTop: 12, gap: 4 }
})
