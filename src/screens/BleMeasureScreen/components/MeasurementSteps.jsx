import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Icon, Text } from '../../../ui'

const STEPS = ['connect', 'warmUp', 'blow', 'analyze']
const MIN_STEP_WIDTH_DP = 72

const STATE_APPEARANCES = {
  done: { icon: 'check-circle', iconColor: 'success', textColor: 'mutedText', variant: 'caption' },
  current: { icon: 'record-circle', iconColor: 'primary', textColor: 'primary', variant: 'captionStrong' },
  upcoming: { icon: 'circle-outline', iconColor: 'mutedText', textColor: 'mutedText', variant: 'caption' }
}

function getStepState (stepIndex, currentIndex) {
  if (stepIndex === currentIndex) return 'current'
  return stepIndex < currentIndex ? 'done' : 'upcoming'
}

export function MeasurementSteps ({ currentStep }) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const fitsOneRow = STEPS.length * MIN_STEP_WIDTH_DP * fontScale <= width

  return (
    <View role='list' style={styles.row}>
      {STEPS.map((step, stepIndex) => {
        const state = getStepState(stepIndex, STEPS.indexOf(currentStep))
        const { icon, iconColor, textColor, variant } = STATE_APPEARANCES[state]
        const label = t(`bluetooth.step.${step}`)
        return (
          <View
            key={step}
            accessible
            role='listitem'
            aria-label={t(`bluetooth.stepState.${state}`, { step: label })}
            style={[styles.step, { width: fitsOneRow ? '25%' : '50%' }]}
          >
            <Icon name={icon} size={22} color={iconColor} />
            <Text variant={variant} color={textColor} align='center'>{label}</Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { marginTop: 8, flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  step: { alignItems: 'center', gap: 6 }
})
