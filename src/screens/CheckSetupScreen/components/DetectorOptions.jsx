import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { isPairingRequired } from '../../../domain/checkSetup'
import { formatDetectorName } from '../../../domain/detectors'
import { Button, OptionCard, SectionTitle } from '../../../ui'
import { DETECTOR_KIND_ICONS } from '../../components/checkAppearance'
import { OptionSheet } from './OptionSheet'

const INLINE_DETECTOR_COUNT = 3

export function DetectorOptions ({ setup }) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { detectors, detector: selectedDetector, lastUsedDetectorId, pairings, selectDetector } = setup

  function buildOption (detector) {
    const { id, serial, kind } = detector
    const title = formatDetectorName(detector)
    const hasTwin = detectors.some(other => other.id !== id && formatDetectorName(other) === title)
    const details = [
      t(`detectors.kind.${kind}`),
      hasTwin && serial,
      id === lastUsedDetectorId && t('checkSetup.usedLast'),
      isPairingRequired(detector, pairings) && t('checkSetup.notPaired')
    ]
    return { id, icon: DETECTOR_KIND_ICONS[kind], title, subtitle: details.filter(Boolean).join(' · ') }
  }

  const inlineDetectors = detectors.filter((detector, index) => index < INLINE_DETECTOR_COUNT || detector === selectedDetector)

  return (
    <>
      <SectionTitle title={t('checkSetup.detector')} />
      <View role='radiogroup' aria-label={t('checkSetup.detector')} style={styles.options}>
        {inlineDetectors.map(buildOption).map(({ id, ...cardProps }) => (
          <OptionCard key={id} {...cardProps} isSelected={id === selectedDetector.id} onPress={() => selectDetector(id)} />
        ))}
      </View>
      {detectors.length > INLINE_DETECTOR_COUNT && (
        <Button variant='text' isCompact label={t('checkSetup.allDetectors', { count: detectors.length })} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('checkSetup.detector')}
          options={detectors.map(buildOption)}
          selectedId={selectedDetector.id}
          onSelect={selectDetector}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  options: { gap: 12 }
})
