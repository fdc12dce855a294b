import { useEffect, useState } from 'react'
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native'
import Reanimated from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import { useReducedMotion } from '../../../hooks'
import { useTheme } from '../../../styles'
import { Icon, Text } from '../../../ui'

// The ring is drawn at this size and scaled down on short screens.
const FULL_SIZE_DP = 272
const MAX_WINDOW_HEIGHT_RATIO = 0.33
const STROKE_WIDTH_DP = 16
const CENTER_DP = FULL_SIZE_DP / 2
const RADIUS_DP = CENTER_DP - STROKE_WIDTH_DP / 2
const DISC_RADIUS_DP = 104
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP
const SPINNER_FRACTION = 0.22
// An arc of length zero is not drawn, and the starting point should show.
const MIN_ARC_FRACTION = 0.002
const FILL_DURATION_MS = 400

const VIEW_BOX = `0 0 ${FULL_SIZE_DP} ${FULL_SIZE_DP}`
const RING_PROPS = { cx: CENTER_DP, cy: CENTER_DP, r: RADIUS_DP, fill: 'none', strokeWidth: STROKE_WIDTH_DP }
const ARC_PROPS = {
  ...RING_PROPS,
  strokeLinecap: 'round',
  strokeDasharray: [CIRCUMFERENCE_DP, CIRCUMFERENCE_DP],
  transform: `rotate(-90 ${CENTER_DP} ${CENTER_DP})`
}
const SPIN_ANIMATION = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: '1600ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear'
}

/** `fraction` is 0 to 1, or null when the progress is unknown. `countdownSeconds`, unless null, replaces the icon. */
export function ProgressRing ({ icon, title, fraction, countdownSeconds, isEmphasized }) {
  const { colors } = useTheme()
  const { height: windowHeight } = useWindowDimensions()
  const size = Math.min(FULL_SIZE_DP, Math.round(windowHeight * MAX_WINDOW_HEIGHT_RATIO))
  const scale = size / FULL_SIZE_DP
  const buildFontStyle = fontSize => ({ fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.2 })
  const percentProps = fraction === null ? {} : { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': Math.round(fraction * 100) }

  return (
    <View accessible role='progressbar' aria-label={title} {...percentProps} style={[styles.ring, { width: size, height: size }]}>
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.primaryContainer} />
        <Circle cx={CENTER_DP} cy={CENTER_DP} r={DISC_RADIUS_DP} fill={colors.surface} />
        {fraction !== null && <ProgressArc fraction={Math.max(fraction, MIN_ARC_FRACTION)} color={colors.primary} />}
      </Svg>
      {fraction === null && <SpinnerArc size={size} color={colors.primary} />}
      <View style={styles.center}>
        {countdownSeconds === null
          ? <Icon name={icon} size={56 * scale} color='primary' />
          : <Text variant='bodyStrong' color='primary' allowFontScaling={false} style={buildFontStyle(64)}>{countdownSeconds}</Text>}
        <Text variant='display' align='center' allowFontScaling={false} style={buildFontStyle(isEmphasized ? 34 : 26)}>{title}</Text>
      </View>
    </View>
  )
}

function ProgressArc ({ fraction, color }) {
  const duration = useReducedMotion() ? 0 : FILL_DURATION_MS
  const [animatedFraction] = useState(() => new Animated.Value(fraction))
  const [drawnFraction, setDrawnFraction] = useState(fraction)

  useEffect(() => {
    const listenerId = animatedFraction.addListener(({ value }) => setDrawnFraction(value))
    Animated.timing(animatedFraction, { toValue: fraction, duration, easing: Easing.linear, useNativeDriver: false }).start()
    return () => {
      animatedFraction.removeListener(listenerId)
      animatedFraction.stopAnimation()
    }
  }, [animatedFraction, duration, fraction])

  return <Circle {...ARC_PROPS} stroke={color} strokeDashoffset={CIRCUMFERENCE_DP * (1 - drawnFraction)} />
}

function SpinnerArc ({ size, color }) {
  // A still arc would read as partial progress.
  if (useReducedMotion()) return null

  return (
    <Reanimated.View style={[StyleSheet.absoluteFill, SPIN_ANIMATION]}>
      <Svg viewBox={VIEW_BOX} width={size} height={size}>
        <Circle {...ARC_PROPS} stroke={color} strokeDashoffset={CIRCUMFERENCE_DP * (1 - SPINNER_FRACTION)} />
      </Svg>
    </Reanimated.View>
  )
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  center: { alignItems: 'center', paddingBottom: 8 }
})
