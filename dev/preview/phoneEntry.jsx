// The development entry point: the real app, with stand-ins for everything that needs a phone.
import { createRoot } from 'react-dom/client'

import { App } from '../../src/App'
import { createAppStore } from '../../src/store'
import { createPreviewServices } from '../standIns'

// The control panel owns the simulated phone, so its settings outlive a restart of the app.
const simulatedPhone = window.parent.simulatedPhone
const services = createPreviewServices(simulatedPhone)

createRoot(document.getElementById('root')).render(<App services={services} appStore={createAppStore(services)} />)
