import { Alert, Box, Button, EmptyState as MantineEmptyState, Group, Skeleton, Stack, Text, ThemeIcon } from '@mantine/core'
import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js'

import { formatRelativeTime } from '../format'
import { useTimeZone } from '../session/session'
import { Icon } from './Icon'

export function EmptyState ({ icon, title, description, action, color = 'primary', py = 48 }) {
  return (
    <MantineEmptyState size='sm' variant='light' color={color} icon={<Icon path={icon} />} title={title} description={description} px='md' py={py}>
      {action && <MantineEmptyState.Actions>{action}</MantineEmptyState.Actions>}
    </MantineEmptyState>
  )
}

// A read is refused as invalid only when the URL holds a malformed id or filter, which the server describes in its own terms.
function describeQueryError (error) {
  return error.status === 422 ? 'The link is incomplete or has a mistake in it. Open the page again from the menu.' : error.message
}

export function ErrorState ({ title = 'This couldn’t be loaded', query }) {
  return (
    <Group role='alert' px='md' py='lg'>
      <ThemeIcon variant='light' color='danger' size={44} radius={12}><Icon path={mdiAlertCircleOutline} size={26} /></ThemeIcon>
      <Box flex='1 1 200px'>
        <Text size='md' fw={500}>{title}</Text>
        <Text c='dimmed'>{describeQueryError(query.error)}</Text>
      </Box>
      <Button variant='default' onClick={() => query.refetch()}>Try again</Button>
    </Group>
  )
}

/** Gives the age of `query`'s data while refetching it fails. */
export function StaleDataNotice ({ query, radius = 0 }) {
  const timeZone = useTimeZone()
  if (!query.isRefetchError) return null

  return (
    <Alert color='warning' radius={radius} py={6} role='status' icon={<Icon path={mdiCloudOffOutline} size={18} />}>
      Not up to date. This is how it stood at {formatRelativeTime(query.dataUpdatedAt, query.errorUpdatedAt, timeZone)}. Trying again…
    </Alert>
  )
}

/** Renders `children(data)` once `query` has data, and its loading or error state until then. */
export function QueryState ({ query, errorTitle, skeletonRowCount = 5, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataNotice query={query} />
        {children(query.data)}
      </>
    )
  }
  if (query.isError) return <ErrorState title={errorTitle} query={query} />
  return (
    <Stack p='md' role='status' aria-label='Loading'>
      {Array.from({ length: skeletonRowCount }, (_, index) => <Skeleton key={index} height={34} />)}
    </Stack>
  )
}
