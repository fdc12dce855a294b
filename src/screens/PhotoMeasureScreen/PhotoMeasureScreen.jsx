import { useState } from 'react'

import { isPercentBacDisplay, parseDisplayText } from '../../domain/displayText'
import { getFrameGuideRegion } from '../../domain/frameGuide'
import { useServices } from '../../services'
import { MeasureHeader } from '../components/MeasureHeader'
import { useCheckInProgress } from '../components/useCheckInProgress'
import { CaptureStep } from './components/CaptureStep'
import { ReviewStep } from './components/ReviewStep'

const EMPTY_RECOGNITION_RESULT = { blocks: [] }

export function PhotoMeasureScreen () {
  const { textRecognizer } = useServices()
  const { type, unit: detectorUnit } = useCheckInProgress()
  const [unit, setUnit] = useState(detectorUnit)
  const [capture, setCapture] = useState(null)
  const [recognizedValues, setRecognizedValues] = useState([])
  const [isTorchOn, setIsTorchOn] = useState(false)
  const header = <MeasureHeader checkType={type} />

  async function readPhoto (photo) {
    const measuredAtMs = Date.now()
    // A recognizer error counts as a failed read, so that typed entry still becomes available.
    const recognitionResult = await textRecognizer.recognizeText(photo.uri).catch(() => EMPTY_RECOGNITION_RESULT)
    const region = getFrameGuideRegion(photo)

    // A %BAC value recorded as mg/L would be five times too low. The opposite mistake errs toward detection.
    if (isPercentBacDisplay(recognitionResult, region)) setUnit('percent_bac')
    setRecognizedValues([...recognizedValues, parseDisplayText(recognitionResult, region)])
    setCapture({ photoUri: photo.uri, measuredAtMs })
  }

  if (!capture) {
    return <CaptureStep header={header} isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)} onPhoto={readPhoto} />
  }

  return (
    <ReviewStep
      header={header}
      capture={capture}
      recognizedValues={recognizedValues}
      unit={unit}
      isUnitOverridden={unit !== detectorUnit}
      onRetake={() => setCapture(null)}
    />
  )
}
