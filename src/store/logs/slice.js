import { createSlice } from '@reduxjs/toolkit'

/**
 * The fields that the driver changed. They are kept apart from the server's copy, so no refresh overwrites them.
 *
 * @typedef {object} LogEdit
 * @property {Partial<import('../../domain/drivingLog').LogValues>} values
 * @property {'pending' | 'sent' | 'refused'} syncState
 * @property {boolean} [hasWithheldValues] When `sent`: an invalid value was left out of the request.
 * @property {{ message: string, fields: Object<string, string> }} [refusal] Present when `refused`.
 */

const initialState = {
  logsById: {},
  editsByLogId: {},
  nextCursorsByStatus: {},
  openLogId: null,
  updatedAt: null
}

const logsSlice = createSlice({
  name: 'logs',
  initialState,
  reducers: {
    /** Replaces the cache with the first page of each status, which bounds its size. */
    replaceLogs (state, { payload: { pagesByStatus, retainedLogIds, updatedAt } }) {
      const pages = Object.values(pagesByStatus)
      const listedLogIds = pages.flatMap(page => page.items.map(log => log.id))
      for (const [status, page] of Object.entries(pagesByStatus)) storePage(state, status, page)
      for (const logId of Object.keys(state.editsByLogId)) removeRedundantEdit(state, logId)

      const keptLogIds = new Set([...listedLogIds, ...retainedLogIds, ...Object.keys(state.editsByLogId), state.openLogId])
      for (const logId of Object.keys(state.logsById)) {
        if (!keptLogIds.has(logId)) delete state.logsById[logId]
      }
      state.updatedAt = updatedAt
    },

    appendLogPage (state, { payload: { status, page } }) {
      storePage(state, status, page)
    },

    receiveLog (state, { payload: log }) {
      storeLog(state, log)
    },

    receiveSubmittedLog (state, { payload: log }) {
      storeLog(state, log)
      delete state.editsByLogId[log.id]
    },

    removeLog (state, { payload: logId }) {
      delete state.logsById[logId]
      delete state.editsByLogId[logId]
    },

    openLog (state, { payload: logId }) {
      state.openLogId = logId
    },

    closeLog (state, { payload: logId }) {
      if (state.openLogId === logId) state.openLogId = null
      removeRedundantEdit(state, logId)
    },

    editLog (state, { payload: { logId, values } }) {
      state.editsByLogId[logId] = { values: { ...state.editsByLogId[logId]?.values, ...values }, syncState: 'pending' }
    },

    markEditSent (state, { payload: { logId, hasWithheldValues } }) {
      state.editsByLogId[logId] = { values: state.editsByLogId[logId].values, syncState: 'sent', hasWithheldValues }
      removeRedundantEdit(state, logId)
    },

    markEditRefused (state, { payload: { logId, refusal } }) {
      Object.assign(state.editsByLogId[logId], { syncState: 'refused', refusal })
    }
  }
})

function storePage (state, status, page) {
  page.items.forEach(log => storeLog(state, log))
  state.nextCursorsByStatus[status] = page.next_cursor
}

// Responses can arrive out of order.
function storeLog (state, log) {
  const cachedLog = state.logsById[log.id]
  if (!cachedLog || Date.parse(log.updated_at) >= Date.parse(cachedLog.updated_at)) state.logsById[log.id] = log
}

// A sent edit is still needed while its form is open, where the server's formatting would replace text under
// the cursor, and while it holds a value that the server never received.
function removeRedundantEdit (state, logId) {
  const edit = state.editsByLogId[logId]
  if (edit?.syncState === 'sent' && !edit.hasWithheldValues && state.openLogId !== logId) delete state.editsByLogId[logId]
}

export const logsReducer = logsSlice.reducer
export const {
  appendLogPage, closeLog, editLog, markEditRefused, markEditSent, openLog,
  receiveLog, receiveSubmittedLog, removeLog, replaceLogs
} = logsSlice.actions
