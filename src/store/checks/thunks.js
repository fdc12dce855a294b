import { fromByteArray } from 'base64-js'

import { getPhotoFileName } from '../../domain/outboxEntry'
import { callApi } from '../auth'
import { trackLoad } from '../loads'
import { PHOTO_PATH, PHOTO_TIMEOUT_MS, selectEntry } from '../outbox'
import { selectMoreHistoryLoadState, selectServerChecks } from './selectors'
import { firstPageLoaded, olderPagesChanged, selectNextCursor, selectOlderPages } from './slice'

const HISTORY_PAGE_SIZE = 50

function fetchHistoryPage (cursor) {
  return async dispatch => {
    const page = await dispatch(callApi('GET', '/checks', { params: { query: { cursor, limit: HISTORY_PAGE_SIZE } } }))
    return { items: [...page.items], nextCursor: page.next_cursor }
  }
}

// Pages that the driver has scrolled through survive a refresh, provided that they continue the new first page.
function selectPagesAfter (state, firstPage) {
  const olderPages = selectOlderPages(state)
  if (!olderPages) return null

  const loadedChecks = selectServerChecks(state)
  const lastIndex = loadedChecks.findIndex(({ id }) => id === firstPage.items[firstPage.items.length - 1]?.id)
  return lastIndex === -1 ? null : { ...olderPages, items: loadedChecks.slice(lastIndex + 1) }
}

export function refreshHistory () {
  return trackLoad('history', async (dispatch, getState) => {
    const firstPage = { ...await dispatch(fetchHistoryPage()), updatedAt: Date.now() }
    dispatch(firstPageLoaded({ firstPage, olderPages: selectPagesAfter(getState(), firstPage) }))
  })
}

async function appendNextPage (dispatch, getState) {
  const cursor = selectNextCursor(getState())
  if (!cursor) return

  const page = await dispatch(fetchHistoryPage(cursor))
  // A refresh has moved the end of the list, so this page no longer continues it.
  if (cursor !== selectNextCursor(getState())) return appendNextPage(dispatch, getState)

  const items = [...selectOlderPages(getState())?.items ?? [], ...page.items]
  dispatch(olderPagesChanged({ items, nextCursor: page.nextCursor }))
}

export function loadMoreHistory () {
  return async (dispatch, getState) => {
    if (!selectMoreHistoryLoadState(getState()).isLoading) await dispatch(trackLoad('moreHistory', appendNextPage))
  }
}

/** Resolves to a URI for `<Image>`: the file on the phone, or else the server's copy as a data URI. */
export function loadCheckPhoto ({ checkId, kind }) {
  return async (dispatch, getState, { services: { photoFiles } }) => {
    const fileName = getPhotoFileName(checkId, kind)
    if (selectEntry(getState(), checkId)?.photos[kind] === 'pending') return photoFiles.getPhotoUri(fileName)

    const options = { params: { path: { check_id: checkId, kind } }, parseAs: 'arrayBuffer', timeoutMs: PHOTO_TIMEOUT_MS }
    const jpegBuffer = await dispatch(callApi('GET', PHOTO_PATH, options))
    return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpegBuffer))}`
  }
}
