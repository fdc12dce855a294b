import { useState } from 'react'
import { useSelector } from 'react-redux'

import { applySetupDefaults, sortDetectorsByRelevance } from '../../domain/checkSetup'
import { useSchedule } from '../../hooks'
import { selectDetectors, selectLastUsedDetectorId, selectPairings } from '../../store/detectors'

/** Holds the driver's choices. Whatever they have not chosen follows its default as data arrives. */
export function useCheckSetup (routeParams = {}) {
  const schedule = useSchedule()
  const pairings = useSelector(selectPairings)
  const lastUsedDetectorId = useSelector(selectLastUsedDetectorId)
  const detectors = sortDetectorsByRelevance(useSelector(selectDetectors), { lastUsedDetectorId, pairings })
  const [choices, setChoices] = useState(routeParams)

  return {
    schedule,
    detectors,
    pairings,
    lastUsedDetectorId,
    ...applySetupDefaults(choices, schedule),
    detector: detectors.find(({ id }) => id === choices.detectorId) ?? detectors[0],
    selectType: type => setChoices({ ...choices, type }),
    selectReservation: reservationId => setChoices({ ...choices, reservationId }),
    selectVehicle: vehicleId => setChoices({ ...choices, vehicleId }),
    selectDetector: detectorId => setChoices({ ...choices, detectorId })
  }
}
