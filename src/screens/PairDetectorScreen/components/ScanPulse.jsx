import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useIsCompactHeight, useReducedMotion } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Icon } from '../../../ui'

const COMPACT_SCALE = 0.55

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.35, transform: [{ scale: 0.43 }] }, to: { opacity: 0, transform: [{ scale: 1 }] } },
  animationDuration: '1800ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out'
}

export function ScanPulse ({ icon }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()
  const scale = useIsCompactHeight() ? COMPACT_SCALE : 1

  return (
    <View aria-hidden style={[styles.outerCircle, buildCircle(176 * scale)]}>
      <View style={[styles.middleCircle, buildCircle(128 * scale)]} />
      {!isMotionReduced && <Animated.View style={[styles.pulse, buildCircle(176 * scale), PULSE_ANIMATION]} />}
      <View style={[styles.innerCircle, buildCircle(76 * scale)]}>
        <Icon name={icon} size={40 * scale} color='onPrimary' />
      </View>
    </View>
  )
}

function buildCircle (diameter) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2, alignItems: 'center', justifyContent: 'center' }
}

function createStyles ({ colors }) {
  return {
    outerCircle: { marginTop: 16, alignSelf: 'center', borderWidth: 1, borderColor: colors.primaryContainer },
    middleCircle: { position: 'absolute', backgroundColor: colors.primaryContainer },
    pulse: { position: 'absolute', backgroundColor: colors.primary },
    innerCircle: { backgroundColor: colors.primary }
  }
}
