import { useSearchParams } from 'react-router'

/** Holds the id of the record whose drawer is open in the URL parameter `name`. */
export function useOpenRecord (name) {
  const [searchParams, setSearchParams] = useSearchParams()

  function open (id) {
    setSearchParams({ ...Object.fromEntries(searchParams), [name]: id })
  }

  function close () {
    setSearchParams([...searchParams].filter(([parameterName]) => parameterName !== name), { replace: true })
  }

  return { id: searchParams.get(name), open, close }
}
