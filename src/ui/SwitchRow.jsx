import { View } from 'react-native'
import { Switch } from 'react-native-paper'

import { ListRow } from './ListRow'

/** The whole row is the control, so the switch itself takes neither touches nor focus. */
export function SwitchRow ({ value, onValueChange, disabled = false, ...rowProps }) {
  return (
    <ListRow
      role='switch'
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      accessory={<View aria-hidden style={{ pointerEvents: 'none' }}><Switch value={value} disabled={disabled} /></View>}
      {...rowProps}
    />
  )
}
