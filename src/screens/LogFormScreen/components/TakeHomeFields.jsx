import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatShortDate, formatTime } from '../../../domain/time'
import { useDayFormat, useTimeZone } from '../../../hooks'
import { FieldError, Icon, ListRow, RowGroup, SwitchRow, Text } from '../../../ui'
import { ReturnDatePicker, ReturnTimePicker } from './ReturnPickers'

export function TakeHomeFields ({ log, form }) {
  const { t } = useTranslation()
  const timeZone = useTimeZone()
  const { formatDayTime } = useDayFormat()
  const [openPicker, setOpenPicker] = useState(null)
  const { take_home: isTakeHome, take_home_return_at: returnAt } = form.values
  const error = form.getFieldError('take_home_return_at')

  function getSubtitle () {
    if (!isTakeHome) return t('logs.takeHome.off')
    return returnAt ? t('logs.returnBy', { time: formatDayTime(returnAt) }) : t('logs.takeHome.on')
  }

  function getPickerRowProps (picker, icon, formatValue) {
    const title = t(`logs.takeHome.${picker}`)
    const value = returnAt ? formatValue(returnAt, timeZone) : t('logs.takeHome.choose')
    return {
      title,
      'aria-label': `${title}, ${value}`,
      leading: <Icon name={icon} size={22} color={error ? 'danger' : 'mutedText'} />,
      trailing: <Text variant='label' color='primary'>{value}</Text>,
      disabled: form.isSubmitting,
      onPress: () => setOpenPicker(picker)
    }
  }

  const pickerProps = {
    log,
    returnAt,
    onDismiss: () => setOpenPicker(null),
    onConfirm: pickedReturnAt => {
      setOpenPicker(null)
      form.changeValues({ take_home: true, take_home_return_at: pickedReturnAt })
    }
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('logs.field.take_home')}
          subtitle={getSubtitle()}
          value={isTakeHome}
          disabled={form.isSubmitting}
          onValueChange={isOn => form.changeValues({ take_home: isOn })}
        />
        {isTakeHome && <ListRow {...getPickerRowProps('returnDate', 'calendar-blank-outline', formatShortDate)} />}
        {isTakeHome && <ListRow {...getPickerRowProps('returnTime', 'clock-outline', formatTime)} />}
      </RowGroup>
      {error ? <FieldError message={error} /> : null}
      {openPicker === 'returnDate' && <ReturnDatePicker {...pickerProps} />}
      {openPicker === 'returnTime' && <ReturnTimePicker {...pickerProps} />}
    </>
  )
}
