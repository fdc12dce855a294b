export { endCheckFlowAtDriverChange } from './driverChange'
export { attachFacePhoto, skipFacePhoto } from './photos'
export { checkFlowReducer, selectCheckFlow } from './slice'
export { leaveCheckFlow, recordReading, startCheck, submitCheck } from './thunks'
