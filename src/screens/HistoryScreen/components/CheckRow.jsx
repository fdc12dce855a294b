import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatTime } from '../../../domain/time'
import { useTimeZone } from '../../../hooks'
import { ListRow, ReadingValue, TrailingColumn } from '../../../ui'
import { RESULT_APPEARANCES } from '../../components/checkAppearance'
import { SyncStateBadge } from '../../components/SyncStateBadge'

export const CheckRow = memo(function CheckRow ({ check }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const timeZone = useTimeZone()
  const { icon, tone } = RESULT_APPEARANCES[check.result]
  const isDetected = check.result === 'detected'
  const detail = isDetected ? t('common.result.detected') : check.vehicle?.name

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`common.checkType.${check.type}`)}
      subtitle={[formatTime(check.measured_at, timeZone), detail].filter(Boolean).join(' · ')}
      trailing={(
        <TrailingColumn>
          <ReadingValue value={check.value_mg_l} size='small' color={isDetected ? 'danger' : 'text'} />
          <SyncStateBadge syncState={check.sync.state} isPlain />
        </TrailingColumn>
      )}
      onPress={() => navigation.navigate('CheckDetails', { checkId: check.id })}
    />
  )
})
