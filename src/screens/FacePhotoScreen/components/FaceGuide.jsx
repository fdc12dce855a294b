import { StyleSheet, View } from 'react-native'
import Svg, { Ellipse, Path } from 'react-native-svg'

// A rectangle far larger than the view box with the oval cut out, so the shade fills a viewfinder of any shape.
const SHADE_PATH = 'M-900 -900H1200V1300H-900Z M40 200a110 145 0 1 0 220 0a110 145 0 1 0 -220 0Z'

export function FaceGuide () {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width='100%' height='100%' viewBox='0 0 300 400'>
        <Path d={SHADE_PATH} fillRule='evenodd' fill='black' fillOpacity={0.3} />
        <Ellipse cx={150} cy={200} rx={110} ry={145} fill='none' stroke='white' strokeWidth={3} />
      </Svg>
    </View>
  )
}
