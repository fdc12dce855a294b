import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { attachFacePhoto, skipFacePhoto } from '../../store/checkFlow'
import { Button, ErrorBanner, Header, Screen } from '../../ui'
import { CameraProblem, CameraRecoveryButton } from '../components/CameraProblem'
import { Instruction } from '../components/Instruction'
import { resetToScreen } from '../components/resetToScreen'
import { ShutterButton } from '../components/ShutterButton'
import { useBackHandler } from '../components/useBackHandler'
import { useCamera } from '../components/useCamera'
import { useCheckInProgress } from '../components/useCheckInProgress'
import { Viewfinder } from '../components/Viewfinder'
import { FaceGuide } from './components/FaceGuide'
import { ReadingBanners } from './components/ReadingBanners'

/** The reading is already in the outbox here, so every way out of this screen leads to its result. */
export function FacePhotoScreen ({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { checkId, type } = useCheckInProgress()
  const camera = useCamera()
  const [isCapturing, setIsCapturing] = useState(false)
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false)
  useBackHandler(true, skipPhoto)

  function showResult () {
    resetToScreen(navigation, 'Result', { checkId })
  }

  function skipPhoto () {
    dispatch(skipFacePhoto())
    showResult()
  }

  async function takePhoto () {
    setIsCapturing(true)
    try {
      const photo = await camera.capturePhoto()
      // The driver may skip the photo while the camera or the file system is busy.
      if (navigation.isFocused()) await dispatch(attachFacePhoto(photo.uri))
      if (navigation.isFocused()) showResult()
    } catch {
      setHasCaptureFailed(true)
      setIsCapturing(false)
    }
  }

  const header = <Header title={t(`common.checkTitle.${type}`)} step={3} onClose={skipPhoto} />
  const skipButton = <Button variant='text' label={t('photo.face.skip')} onPress={skipPhoto} />

  if (camera.problem) {
    return (
      <Screen header={header} footer={<><CameraRecoveryButton problem={camera.problem} onRestart={camera.restart} />{skipButton}</>}>
        <ReadingBanners checkId={checkId} />
        <CameraProblem problem={camera.problem} photoKind='face' />
      </Screen>
    )
  }

  const footer = (
    <>
      <ShutterButton isReady={camera.isReady} isCapturing={isCapturing} onPress={takePhoto} />
      {hasCaptureFailed && skipButton}
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <ReadingBanners checkId={checkId} />
      {hasCaptureFailed && <ErrorBanner message={t('photo.face.captureFailed')} />}
      <Viewfinder cameraProps={camera.viewProps && { ...camera.viewProps, position: 'front' }} style={styles.viewfinder}>
        <FaceGuide />
      </Viewfinder>
      <Instruction title={t('photo.face.title')} message={t('photo.face.instruction')} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  viewfinder: { flexGrow: 1, minHeight: 180 }
})
