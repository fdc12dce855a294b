export { pairingsReducer, saveDetectorStatus, savePairing, selectDetectorStatus, selectPairing, selectPairings } from './pairingsSlice'
export { detectorsReducer, selectDetector, selectDetectors, selectDetectorsLoadState, selectLastUsedDetectorId } from './slice'
export { createDetector, deleteDetector, refreshDetectors, updateDetector } from './thunks'
