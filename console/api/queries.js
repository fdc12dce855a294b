import { hashKey, keepPreviousData, useQuery } from '@tanstack/react-query'
import { useState } from 'react'

import { requestApi } from './client'

const DEFAULT_PAGE_SIZE = 25

/** GETs `route`. The query key starts with the route, which live events use to find the query. */
export function useApiQuery (route, parameters = {}, options = {}) {
  return useQuery({ queryKey: [route, parameters], queryFn: () => requestApi('GET', route, parameters), ...options })
}

/** Returns the path parameters of a route whose only parameter is a record's id. */
export function getRecordPath (route, id) {
  const [, parameterName] = route.match(/\{(\w+)\}/)
  return { [parameterName]: id }
}

/** GETs one record of a route with one path parameter. It is idle while `id` is null. */
export function useRecordQuery (route, id) {
  return useApiQuery(route, { path: getRecordPath(route, id) }, { enabled: Boolean(id) })
}

/** GETs a numbered page of a list. `paging` is the props of `Paging`. */
export function usePageQuery (route, { page, ...filters }, { onPageChange, pageSize = DEFAULT_PAGE_SIZE }) {
  const pageNumber = Math.max(1, Number.parseInt(page, 10) || 1)
  const query = useApiQuery(route, { query: { ...filters, page: pageNumber, page_size: pageSize } }, { placeholderData: keepPreviousData })
  const total = query.data?.total ?? 0
  const lastPageNumber = Math.max(1, Math.ceil(total / pageSize))
  const firstRowNumber = (pageNumber - 1) * pageSize + 1

  return {
    query,
    paging: {
      label: pageNumber <= lastPageNumber ? `${firstRowNumber}–${Math.min(pageNumber * pageSize, total)} of ${total}` : `${total} in all`,
      onPrevious: pageNumber > 1 ? () => onPageChange(Math.min(pageNumber - 1, lastPageNumber)) : null,
      onNext: pageNumber < lastPageNumber ? () => onPageChange(pageNumber + 1) : null
    }
  }
}

/** GETs one page of a keyset-paginated list, starting over when `filters` change. `paging` is the props of `Paging`. */
export function useCursorQuery (route, filters, { pageSize = DEFAULT_PAGE_SIZE } = {}) {
  const filtersKey = hashKey([filters])
  const [position, setPosition] = useState({ filtersKey, cursors: [] })
  if (position.filtersKey !== filtersKey) setPosition({ filtersKey, cursors: [] })

  const { cursors } = position
  const query = useApiQuery(route, { query: { ...filters, cursor: cursors.at(-1), limit: pageSize } }, { placeholderData: keepPreviousData })
  const nextCursor = query.data?.next_cursor

  function showNextPage () {
    // While a page loads, `nextCursor` still belongs to the page before it.
    if (!query.isPlaceholderData) setPosition({ filtersKey, cursors: [...cursors, nextCursor] })
  }

  return {
    query,
    paging: {
      label: `Page ${cursors.length + 1}`,
      onPrevious: cursors.length > 0 ? () => setPosition({ filtersKey, cursors: cursors.slice(0, -1) }) : null,
      onNext: nextCursor ? showNextPage : null
    }
  }
}
