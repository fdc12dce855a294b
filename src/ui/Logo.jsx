import Svg, { Path } from 'react-native-svg'

import { useTheme } from '../styles'
import { LOGO_VIEW_BOX, logoStrokes } from '../styles/logo'

export function Logo ({ size }) {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO_VIEW_BOX} fill='none'>
      {logoStrokes.map(({ path, width }) => (
        <Path key={path} d={path} stroke={colors.onHeader} strokeWidth={width} strokeLinecap='round' strokeLinejoin='round' />
      ))}
    </Svg>
  )
}
