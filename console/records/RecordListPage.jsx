import { useUrlFilters } from '../hooks/useUrlFilters'
import { PageHeader, SearchInput } from '../ui'
import { AddRecordButton } from './AddRecordButton'
import { RecordEditor } from './RecordEditor'
import { RecordTable } from './RecordTable'

/** A page that lists, searches and edits `resource`. `listFilters` adds to the list's query; `children` go above the table. */
export function RecordListPage ({ title, resource, searchLabel, listFilters, columns, empty, children }) {
  const [filters, setFilters] = useUrlFilters({ search: '', page: '1' })

  return (
    <>
      <PageHeader title={title}>
        <SearchInput label={searchLabel} value={filters.search} onChange={(search) => setFilters({ search })} />
        <AddRecordButton resource={resource} />
      </PageHeader>
      {children}
      <RecordTable name={title} resource={resource} columns={columns} empty={empty} filters={{ ...filters, ...listFilters }} onFiltersChange={setFilters} />
      <RecordEditor resource={resource} />
    </>
  )
}
