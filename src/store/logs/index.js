export { sendLogEdits, submitLog } from './editThunks'
export { loadMoreLogs, refreshLog, refreshLogs } from './loadThunks'
export { startLogSync } from './logSync'
export {
  selectIsLogPlanOn, selectLog, selectLogEdit, selectLogs, selectLogsById, selectLogsLoadState,
  selectMoreLogsLoadState, selectNextLogCursors, selectReturnedLogCount, selectTakeHomes
} from './selectors'
export { closeLog, editLog, logsReducer, openLog } from './slice'
