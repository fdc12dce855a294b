import { createSlice } from '@reduxjs/toolkit'

import { driverChanged } from '../auth'

// Only the newest page is persisted, which bounds the stored size.
const firstPageSlice = createSlice({
  name: 'historyFirstPage',
  initialState: { items: [], nextCursor: null, updatedAt: null },
  reducers: {
    firstPageLoaded: (state, { payload: { firstPage } }) => firstPage
  }
})

export const historyFirstPageReducer = firstPageSlice.reducer
export const { firstPageLoaded } = firstPageSlice.actions

const olderPagesSlice = createSlice({
  name: 'historyOlderPages',
  /** @type {{ items: object[], nextCursor: string|null }|null} */
  initialState: null,
  reducers: {
    olderPagesChanged: (state, { payload: olderPages }) => olderPages
  },
  extraReducers: builder => builder
    .addCase(firstPageLoaded, (state, { payload: { olderPages } }) => olderPages)
    .addCase(driverChanged, () => null)
})

export const historyOlderPagesReducer = olderPagesSlice.reducer
export const { olderPagesChanged } = olderPagesSlice.actions

export const selectFirstPage = state => state.cache.current.historyFirstPage
export const selectOlderPages = state => state.historyOlderPages
export const selectNextCursor = state => (selectOlderPages(state) ?? selectFirstPage(state)).nextCursor
