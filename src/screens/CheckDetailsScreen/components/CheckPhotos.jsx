import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { PHOTO_KINDS } from '../../../domain/outboxEntry'
import { loadCheckPhoto } from '../../../store/checks'
import { useStyles, useTheme } from '../../../styles'
import { Button, Icon, Text } from '../../../ui'

export function CheckPhotos ({ check }) {
  const styles = useStyles(createStyles)
  return (
    <View style={styles.photos}>
      {PHOTO_KINDS.filter(kind => check.photos[kind]).map(kind => (
        <CheckPhoto key={kind} checkId={check.id} kind={kind} photoState={check.photos[kind]} />
      ))}
    </View>
  )
}

function CheckPhoto ({ checkId, kind, photoState }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [attemptCount, setAttemptCount] = useState(0)
  const label = t(`history.details.photo.${kind}`)
  const hasImage = photoState === 'pending' || photoState === 'stored'

  return (
    <View style={styles.card}>
      <View style={styles.frame}>
        {hasImage
          ? (
            // An upload deletes the local file, so a new state loads the image again.
            <PhotoImage key={`${photoState}-${attemptCount}`} checkId={checkId} kind={kind} label={label} onRetry={() => setAttemptCount(attemptCount + 1)} />
            )
          : <Icon name='image-off-outline' size={36} />}
      </View>
      <View accessible style={styles.caption}>
        <Text variant='label'>{label}</Text>
        <Text variant='caption' color='mutedText'>{t(`history.details.photoState.${photoState}`)}</Text>
      </View>
    </View>
  )
}

function PhotoImage ({ checkId, kind, label, onRetry }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { colors } = useTheme()
  const [uri, setUri] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    dispatch(loadCheckPhoto({ checkId, kind })).then(setUri, () => setHasFailed(true))
  }, [checkId, dispatch, kind])

  if (hasFailed) {
    return (
      <>
        <Text variant='small' color='mutedText' align='center'>{t('history.details.photoLoadFailed')}</Text>
        <Button variant='text' isCompact label={t('common.retry')} onPress={onRetry} />
      </>
    )
  }
  if (!uri) return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
  return <Image alt={label} source={{ uri }} resizeMode='contain' onError={() => setHasFailed(true)} style={StyleSheet.absoluteFill} />
}

function createStyles ({ colors }) {
  return {
    photos: { flexDirection: 'row', gap: 12 },
    card: { flex: 1, borderRadius: 16, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface, overflow: 'hidden' },
    frame: { minHeight: 228, padding: 8, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.neutralContainer },
    caption: { paddingHorizontal: 16, paddingVertical: 12 }
  }
}
