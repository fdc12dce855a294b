import { Stack } from '@mantine/core'
import { Outlet, ScrollRestoration } from 'react-router'

import { AlertBanner } from '../alerts/AlertBanner'
import { useAlertAnnouncements } from '../alerts/useAlertAnnouncements'
import { CheckDrawer } from '../checks/CheckDrawer'
import { useConnectionStatus } from '../live/useConnectionStatus'
import classes from './Frame.module.css'
import { Navigation } from './Navigation'
import { usePageTitle } from './usePageTitle'

/** The layout of every signed-in page. Pages read `connectionStatus` from the outlet context. */
export function Frame ({ pageRoutes }) {
  const connectionStatus = useConnectionStatus()
  useAlertAnnouncements()
  usePageTitle()

  return (
    <div className={classes.frame}>
      <a href='#page' className={classes.skipLink}>Skip to the page</a>
      <Navigation pageRoutes={pageRoutes} />
      <main id='page' className={classes.main}>
        <AlertBanner connectionStatus={connectionStatus} />
        <Stack className={classes.page}>
          <Outlet context={{ connectionStatus }} />
        </Stack>
      </main>
      <CheckDrawer />
      <ScrollRestoration getKey={(location) => location.pathname} />
    </div>
  )
}
