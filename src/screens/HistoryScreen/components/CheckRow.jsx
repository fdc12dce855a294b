import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { formatTime } from '../../../domain/time'
import { useTimeZone } from '../../../hooks'
import { ListRow, ReadingValue, RowGroupItem } from '../../../ui'
import { RESULT_APPEARANCES } from '../../components/checkAppearance'
import { SyncStateBadge } from '../../components/SyncStateBadge'

// From this font scale on, ListRow wraps the reading below the title.
const STACKED_FONT_SCALE = 1.6

export const CheckRow = memo(function CheckRow ({ check, isFirst, isLast, onOpen }) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const { fontScale } = useWindowDimensions()
  const { icon, tone } = RESULT_APPEARANCES[check.result]
  const isDetected = check.result === 'detected'
  const detail = isDetected ? t('common.result.detected') : check.vehicle?.name

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`common.checkType.${check.type}`)}
        subtitle={[formatTime(check.measured_at, timeZone), detail].filter(Boolean).join(' · ')}
        trailing={(
          <View style={[styles.reading, fontScale >= STACKED_FONT_SCALE && styles.stackedReading]}>
            <ReadingValue value={check.value_mg_l} size='small' color={isDetected ? 'danger' : 'text'} />
            <SyncStateBadge syncState={check.sync.state} isPlain />
          </View>
        )}
        onPress={() => onOpen(check.id)}
      />
    </RowGroupItem>
  )
})

const styles = StyleSheet.create({
  reading: { alignItems: 'flex-end', gap: 2 },
  stackedReading: { alignItems: 'flex-start' }
})
