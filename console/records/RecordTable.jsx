import { Button } from '@mantine/core'
import { mdiMagnify, mdiPageFirst } from '@mdi/js'

import { usePageQuery } from '../api/queries'
import { useOpenRecord } from '../hooks/useOpenRecord'
import { DataTable } from '../ui'
import { AddRecordButton } from './AddRecordButton'

/** A page of `resource`'s records. `filters` is the list's query; `empty` is the props of `EmptyState` while there is no search. */
export function RecordTable ({ name, resource, columns, empty, filters, onFiltersChange }) {
  const { open } = useOpenRecord(resource.noun)
  const { query, paging } = usePageQuery(resource.listRoute, filters, { onPageChange: (page) => onFiltersChange({ page }) })

  function getEmptyState () {
    if (query.data?.total > 0) {
      return { icon: mdiPageFirst, title: 'Nothing left on this page', action: <Button variant='default' onClick={() => onFiltersChange({ page: 1 })}>Go to the first page</Button> }
    }
    if (filters.search) {
      return { icon: mdiMagnify, title: `Nothing matches “${filters.search}”`, action: <Button variant='default' onClick={() => onFiltersChange({ search: '' })}>Show all</Button> }
    }
    return { action: <AddRecordButton resource={resource} variant='light' />, ...empty }
  }

  return (
    <DataTable
      name={name}
      query={query}
      paging={paging}
      columns={columns}
      empty={getEmptyState()}
      getOpenLabel={(record) => `Open ${resource.getName(record)}`}
      onOpen={(record) => open(record.id)}
    />
  )
}
