import { MantineProvider } from '@mantine/core'
import { Notifications } from '@mantine/notifications'
import { QueryClientProvider } from '@tanstack/react-query'
import { createBrowserRouter } from 'react-router'
import { RouterProvider } from 'react-router/dom'

import { queryClient } from './api/queryClient'
import { UnsavedChangesGuard } from './forms/UnsavedChangesGuard'
import { Favicon } from './frame/Favicon'
import { Frame } from './frame/Frame'
import { ErrorPage } from './pages/ErrorPage'
import { NotFoundPage } from './pages/NotFoundPage'
import { pageRoutes } from './routes'
import { SessionGate } from './session/SessionGate'
import { resolveCssVariables, theme } from './styles/theme'

const router = createBrowserRouter([{
  element: <SessionGate><UnsavedChangesGuard><Frame pageRoutes={pageRoutes} /></UnsavedChangesGuard></SessionGate>,
  ErrorBoundary: ErrorPage,
  children: [{
    // This inner boundary keeps the navigation and the alerts running when one page fails.
    ErrorBoundary: ErrorPage,
    children: [...pageRoutes, { path: '*', Component: NotFoundPage }]
  }]
}], { basename: import.meta.env.BASE_URL })

export function App () {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} forceColorScheme='light'>
      <QueryClientProvider client={queryClient}>
        <Favicon />
        <Notifications position='bottom-center' limit={3} />
        <RouterProvider router={router} />
      </QueryClientProvider>
    </MantineProvider>
  )
}
