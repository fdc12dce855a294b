import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import { useReducedMotion } from '../../../hooks'
import { useStyles } from '../../../styles'
import { Icon } from '../../../ui'

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.35, transform: [{ scale: 0.43 }] }, to: { opacity: 0, transform: [{ scale: 1 }] } },
  animationDuration: '1800ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out'
}

export function ScanPulse ({ icon }) {
  const styles = useStyles(createStyles)
  const isMotionReduced = useReducedMotion()

  return (
    <View aria-hidden style={styles.outerCircle}>
      <View style={styles.middleCircle} />
      {!isMotionReduced && <Animated.View style={[styles.pulse, PULSE_ANIMATION]} />}
      <View style={styles.innerCircle}>
        <Icon name={icon} size={40} color='onPrimary' />
      </View>
    </View>
  )
}

function buildCircle (diameter) {
  return { width: diameter, height: diameter, borderRadius: diameter / 2, alignItems: 'center', justifyContent: 'center' }
}

function createStyles ({ colors }) {
  return {
    outerCircle: { ...buildCircle(176), marginTop: 16, alignSelf: 'center', borderWidth: 1, borderColor: colors.primaryContainer },
    middleCircle: { ...buildCircle(128), position: 'absolute', backgroundColor: colors.primaryContainer },
    pulse: { ...buildCircle(176), position: 'absolute', backgroundColor: colors.primary },
    innerCircle: { ...buildCircle(76), backgroundColor: colors.primary }
  }
}
