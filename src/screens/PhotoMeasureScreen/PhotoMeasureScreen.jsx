import { useState } from 'react'

import { parseDisplayText } from '../../domain/displayText'
import { getFrameGuideRegion } from '../../domain/frameGuide'
import { isReadingInRange } from '../../domain/readings'
import { useServices } from '../../services'
import { MeasureHeader } from '../components/MeasureHeader'
import { useCheckInProgress } from '../components/useCheckInProgress'
import { CaptureStep } from './components/CaptureStep'
import { ReviewStep } from './components/ReviewStep'

const FAILED_READS_BEFORE_TYPING = 2

export function PhotoMeasureScreen () {
  const { textRecognizer } = useServices()
  const { type, unit } = useCheckInProgress()
  const [capture, setCapture] = useState(null)
  const [failedReadCount, setFailedReadCount] = useState(0)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const header = <MeasureHeader checkType={type} />

  async function readPhoto (photo) {
    // A recognizer error counts as a failed read, so that typed entry still becomes available.
    const recognizedValue = await textRecognizer.recognizeText(photo.uri)
      .then(result => parseDisplayText(result, getFrameGuideRegion(photo)), () => null)
    const isUsable = recognizedValue !== null && isReadingInRange(recognizedValue, unit)

    if (!isUsable) setFailedReadCount(count => count + 1)
    setCapture({ photoUri: photo.uri, recognizedValue, isUsable })
  }

  if (!capture) {
    return <CaptureStep header={header} isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)} onPhoto={readPhoto} />
  }

  return (
    <ReviewStep
      header={header}
      capture={capture}
      unit={unit}
      canTypeValue={failedReadCount >= FAILED_READS_BEFORE_TYPING}
      onRetake={() => setCapture(null)}
    />
  )
}
