import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native'

import { FRAME_GUIDE_RATIOS, VIEWFINDER_ASPECT_RATIO } from '../../../domain/frameGuide'
import { Viewfinder } from '../../components/Viewfinder'

const SCREEN_PADDING_DP = 16
const MIN_HEIGHT_RATIO = FRAME_GUIDE_RATIOS.height + 0.08

/**
 * The frame guide over the live camera, or over the photo at `photoUri`. Where space is short, or with `isCompact`,
 * the area above and below the guide is cropped, so that the value stays visible together with the photo.
 */
export function DisplayViewfinder ({ cameraProps, photoUri, isCompact = false }) {
  const { t } = useTranslation()
  const fullHeight = (useWindowDimensions().width - 2 * SCREEN_PADDING_DP) / VIEWFINDER_ASPECT_RATIO

  return (
    <View style={[styles.crop, { height: fullHeight * MIN_HEIGHT_RATIO, maxHeight: fullHeight, flexGrow: isCompact ? 0 : 1 }]}>
      <Viewfinder cameraProps={cameraProps} style={{ height: fullHeight }}>
        {photoUri && (
          <Image accessible aria-label={t('photo.meter.photoLabel')} source={{ uri: photoUri }} resizeMode='cover' style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.guide} />
      </Viewfinder>
    </View>
  )
}

const styles = StyleSheet.create({
  crop: { borderRadius: 16, overflow: 'hidden', justifyContent: 'center' },
  guide: {
    width: `${FRAME_GUIDE_RATIOS.width * 100}%`,
    height: `${FRAME_GUIDE_RATIOS.height * 100}%`,
    borderRadius: 16,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.3)'
  }
})
