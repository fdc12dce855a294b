import { Button } from '@mantine/core'
import { mdiAlertCircleOutline } from '@mdi/js'

import { EmptyState } from '../../ui'

export function ErrorPage () {
  return (
    <div role='alert'>
      <EmptyState
        icon={mdiAlertCircleOutline}
        color='danger'
        py={120}
        title='This page ran into a problem'
        description='Your records are safe. Reload the page to carry on.'
        action={<Button onClick={() => window.location.reload()}>Reload</Button>}
      />
    </div>
  )
}
