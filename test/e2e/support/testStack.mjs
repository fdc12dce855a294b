import { createStackConfiguration, getDatabaseUrl } from '../../../dev/stack/configuration.mjs'

// The API serves the built console, as it does in production.
export const testStack = createStackConfiguration({
  name: 'e2e',
  ports: { api: 18000, console: 18000, preview: 18001, inbox: 18002, smtp: 18003 },
  databaseUrl: getDatabaseUrl('clearstart_e2e')
})
