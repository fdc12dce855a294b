import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { useTheme } from '../styles'

/** A decorative icon, hidden from screen readers. `color` is a key of `theme.colors` or a color value. */
export function Icon ({ name, size = 24, color = 'mutedText' }) {
  const { colors } = useTheme()
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} />
}
