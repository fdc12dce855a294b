import { Center, Loader } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '../api/client'
import { SESSION_QUERY_KEY } from '../api/queryClient'
import { SignInPage } from '../pages/SignInPage'
import { ErrorState } from '../ui'
import { SessionContext } from './session'

async function fetchAdministrator () {
  const user = await requestApi('GET', '/me')
  return user.role === 'admin' ? user : null
}

/** Shows sign-in in place of `children`, so that a link from an alert e-mail still opens its record afterward. */
export function SessionGate ({ children }) {
  const query = useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchAdministrator, enabled: ({ state }) => state.data !== null })

  if (query.data) return <SessionContext value={query.data}>{children}</SessionContext>
  if (query.data === null) return <SignInPage />
  return (
    <Center component='main' mih='100dvh'>
      {query.isError ? <ErrorState title='The console couldn’t be opened' query={query} /> : <Loader role='status' aria-label='Loading' />}
    </Center>
  )
}
