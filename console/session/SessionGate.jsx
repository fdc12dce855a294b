import { Center, Loader } from '@mantine/core'
import { useQuery } from '@tanstack/react-query'

import { requestApi } from '../api/client'
import { replaceSession, SESSION_QUERY_KEY } from '../api/queryClient'
import { SignInPage } from '../pages/SignInPage'
import { ErrorState } from '../ui'
import { SessionContext } from './session'

async function fetchAdministrator ({ client }) {
  const user = await requestApi('GET', '/me')
  const administrator = user.role === 'admin' ? user : null
  // Tabs share the cookie, so a sign-in in another tab changes the user of this one.
  const previousUser = client.getQueryData(SESSION_QUERY_KEY)
  if (previousUser && previousUser.id !== administrator?.id) replaceSession(administrator)
  return administrator
}

/** Shows sign-in in place of `children`, so that a link from an alert e-mail still opens its record afterward. */
export function SessionGate ({ children }) {
  const query = useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: fetchAdministrator, enabled: ({ state }) => state.data !== null })

  if (query.data) return <SessionContext key={query.data.id} value={query.data}>{children}</SessionContext>
  if (query.data === null) return <SignInPage />
  return (
    <Center component='main' mih='100dvh'>
      {query.isError ? <ErrorState title='The console couldn’t be opened' query={query} /> : <Loader role='status' aria-label='Loading' />}
    </Center>
  )
}
