export { selectCheck, selectChecks, selectHasMoreHistory, selectHistoryLoadState, selectMoreHistoryLoadState } from './selectors'
export { historyFirstPageReducer, historyOlderPagesReducer } from './slice'
export { loadCheckPhoto, loadMoreHistory, refreshHistory } from './thunks'
