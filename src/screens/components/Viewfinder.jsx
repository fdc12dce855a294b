import { StyleSheet, View } from 'react-native'

import { useServices } from '../../services'

/** The dark box that holds a camera view or a photo, with guides drawn over it as children. */
export function Viewfinder ({ cameraProps, style, children }) {
  const { CameraView } = useServices().camera

  return (
    <View style={[styles.viewfinder, style]}>
      {cameraProps && <CameraView {...cameraProps} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  // A camera image is the same in both color schemes, so its ground is too.
  viewfinder: { backgroundColor: '#2B3438', borderRadius: 16, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' }
})
