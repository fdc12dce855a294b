import { useSearchParams } from 'react-router'

/**
 * Holds string filters in the URL's query. `defaults` names them; a filter at its default leaves the URL.
 * `setFilters(changes)` also returns to the first page, unless `changes` has a `page`.
 */
export function useUrlFilters (defaults) {
  const [searchParams, setSearchParams] = useSearchParams()
  const filters = Object.fromEntries(Object.entries(defaults).map(([name, value]) => [name, searchParams.get(name) ?? value]))

  function setFilters (changes) {
    const nextParams = new URLSearchParams(searchParams)
    nextParams.delete('page')
    for (const [name, value] of Object.entries(changes)) {
      if (value == null || String(value) === defaults[name]) nextParams.delete(name)
      else nextParams.set(name, value)
    }
    setSearchParams(nextParams, { replace: true })
  }

  return [filters, setFilters]
}
