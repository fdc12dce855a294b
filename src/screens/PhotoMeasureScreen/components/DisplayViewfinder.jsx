import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'

import { FRAME_GUIDE_RATIOS, VIEWFINDER_ASPECT_RATIO } from '../../../domain/frameGuide'
import { Viewfinder } from '../../components/Viewfinder'

/** The frame guide over the live camera, or over the photo at `photoUri`. */
export function DisplayViewfinder ({ cameraProps, photoUri }) {
  const { t } = useTranslation()

  return (
    <Viewfinder cameraProps={cameraProps} style={styles.viewfinder}>
      {photoUri && (
        <Image accessible aria-label={t('photo.meter.photoLabel')} source={{ uri: photoUri }} resizeMode='cover' style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.guide} />
    </Viewfinder>
  )
}

const styles = StyleSheet.create({
  viewfinder: { width: '100%', aspectRatio: VIEWFINDER_ASPECT_RATIO },
  guide: {
    width: `${FRAME_GUIDE_RATIOS.width * 100}%`,
    height: `${FRAME_GUIDE_RATIOS.height * 100}%`,
    borderRadius: 16,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 400px rgba(0, 0, 0, 0.3)'
  }
})
