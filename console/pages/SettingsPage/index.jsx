import { Paper } from '@mantine/core'

import { useApiQuery } from '../../api/queries'
import { PageHeader, QueryState } from '../../ui'
import { SettingsForm } from './components/SettingsForm'

export function SettingsPage () {
  // With no cached copy, the form always starts from the current settings.
  const query = useApiQuery('/admin/settings', {}, { gcTime: 0 })

  return (
    <>
      <PageHeader title='Settings' />
      <Paper withBorder={!query.data} bg={query.data && 'transparent'}>
        <QueryState query={query} errorTitle='The settings couldn’t be loaded' skeletonRowCount={8}>
          {(settings) => <SettingsForm settings={settings} />}
        </QueryState>
      </Paper>
    </>
  )
}
