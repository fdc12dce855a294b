import { StyleSheet } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { Icon } from './Icon'

export function IconButton ({ icon, label, color = 'primary', style, ...pressableProps }) {
  return (
    <TouchableRipple role='button' aria-label={label} borderless style={[styles.button, style]} {...pressableProps}>
      <Icon name={icon} color={color} />
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' }
})
