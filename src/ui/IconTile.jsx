import { View } from 'react-native'

import { useTheme } from '../styles'
import { Icon } from './Icon'

export function IconTile ({ icon, tone = 'primary', size = 44, isRound = false }) {
  const { color, container } = useTheme().tones[tone]
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : 12,
    backgroundColor: container,
    alignItems: 'center',
    justifyContent: 'center'
  }
  return (
    <View style={tileStyle}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  )
}
