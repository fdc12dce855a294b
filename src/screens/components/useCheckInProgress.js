import { useState } from 'react'
import { useStore } from 'react-redux'

import { selectCheckFlow } from '../../store/checkFlow'
import { selectDetector, selectPairing } from '../../store/detectors'

/**
 * Returns the check flow with its detector and pairing as they were when the screen opened,
 * so that a refresh which removes the detector cannot interrupt a measurement.
 */
export function useCheckInProgress () {
  const store = useStore()
  const [checkInProgress] = useState(() => {
    const state = store.getState()
    const flow = selectCheckFlow(state)
    return { ...flow, detector: selectDetector(state, flow.detectorId), pairing: selectPairing(state, flow.detectorId) }
  })

  return checkInProgress
}
