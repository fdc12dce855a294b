import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { ErrorBanner, Hint, IconButton, Screen } from '../../../ui'
import { CameraProblem, CameraRecoveryButton } from '../../components/CameraProblem'
import { Instruction } from '../../components/Instruction'
import { ShutterButton } from '../../components/ShutterButton'
import { useCamera } from '../../components/useCamera'
import { DisplayViewfinder } from './DisplayViewfinder'

export function CaptureStep ({ header, isTorchOn, onToggleTorch, onPhoto }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const camera = useCamera()
  const [status, setStatus] = useState('idle')

  async function takePhoto () {
    setStatus('capturing')
    try {
      const photo = await camera.capturePhoto()
      setStatus('reading')
      await onPhoto(photo)
    } catch {
      setStatus('failed')
    }
  }

  if (camera.problem) {
    return (
      <Screen header={header} footer={<CameraRecoveryButton problem={camera.problem} onRestart={camera.restart} />}>
        <CameraProblem problem={camera.problem} photoKind='meter' />
      </Screen>
    )
  }

  const footer = (
    <View style={styles.controls}>
      <ShutterButton isReady={camera.isReady} isCapturing={status === 'capturing' || status === 'reading'} onPress={takePhoto} />
      <IconButton
        role='switch'
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={t('photo.camera.torch')}
        color={isTorchOn ? 'onPrimary' : 'primary'}
        onPress={onToggleTorch}
        style={[styles.torch, isTorchOn && styles.activeTorch]}
      />
    </View>
  )

  return (
    <Screen header={header} footer={footer}>
      {status === 'failed' && <ErrorBanner message={t('photo.camera.captureFailed')} />}
      <DisplayViewfinder cameraProps={camera.viewProps && { ...camera.viewProps, position: 'back', isTorchOn }} />
      <Instruction title={t(status === 'reading' ? 'photo.meter.reading' : 'photo.meter.title')} message={t('photo.meter.instruction')} />
      <View style={styles.hint}>
        <Hint icon='lightbulb-outline' text={t('photo.meter.glareHint')} />
      </View>
    </Screen>
  )
}

function createStyles ({ colors }) {
  return {
    controls: { justifyContent: 'center' },
    torch: { position: 'absolute', right: 24, width: 56, height: 56, borderRadius: 28, backgroundColor: colors.primaryContainer },
    activeTorch: { backgroundColor: colors.primary },
    hint: { marginTop: 8, paddingHorizontal: 12, paddingVertical: 8, borderRadius: 16, backgroundColor: colors.neutralContainer }
  }
}
