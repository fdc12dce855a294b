import '@mantine/core/styles.css'

import { MantineProvider } from '@mantine/core'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { createRoot } from 'react-dom/client'

import { Preview } from './panel/Preview'
import { simulatedPhone } from './simulatedPhone'

window.simulatedPhone = simulatedPhone

createRoot(document.getElementById('root')).render(
  <MantineProvider theme={{ primaryColor: 'cyan', primaryShade: 9 }}>
    <QueryClientProvider client={new QueryClient()}>
      <Preview />
    </QueryClientProvider>
  </MantineProvider>
)
