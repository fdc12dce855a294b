import { Button, Paper } from '@mantine/core'
import { mdiMapMarkerQuestionOutline } from '@mdi/js'
import { Link } from 'react-router'

import { EmptyState, PageHeader } from '../../ui'

export function NotFoundPage () {
  return (
    <>
      <PageHeader title='Page not found' />
      <Paper withBorder>
        <EmptyState
          icon={mdiMapMarkerQuestionOutline}
          title='There’s nothing at this address'
          description='The link may be incomplete or out of date.'
          action={<Button component={Link} to='/'>Go to the live dashboard</Button>}
        />
      </Paper>
    </>
  )
}
