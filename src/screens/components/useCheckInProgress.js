import { useState } from 'react'
import { useStore } from 'react-redux'

import { selectCheckFlow } from '../../store/checkFlow'
import { selectPairing } from '../../store/detectors'

/**
 * Returns the check flow and its detector's pairing as they were when the screen opened.
 * The flow can end while the screen is still mounted, during its exit transition.
 */
export function useCheckInProgress () {
  const store = useStore()
  const [checkInProgress] = useState(() => {
    const flow = selectCheckFlow(store.getState())
    return { ...flow, pairing: selectPairing(store.getState(), flow.detectorId) }
  })

  return checkInProgress
}
