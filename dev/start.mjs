// `npm run dev`: prepares the development database and runs every process until Ctrl-C.
import concurrently from 'concurrently'

import { getStackCommands, runServerModule } from './stack/commands.mjs'
import { createStackConfiguration, HOST } from './stack/configuration.mjs'
import { findMissingPrerequisite, waitForPorts } from './stack/prerequisites.mjs'
import { testLogins } from './testLogins.mjs'

const stack = createStackConfiguration({
  name: 'dev',
  ports: { api: 8000, console: 5173, preview: 5174, inbox: 1080, smtp: 1025, metro: 8081 }
})

function exitWithMessage (message) {
  console.error(message)
  process.exit(1)
}

async function printAddressesWhenReady () {
  await waitForPorts(Object.values(stack.ports))
  console.log(`
Clearstart is running. Ctrl-C stops it.

  Phone preview  ${stack.urls.preview}           sign in as ${testLogins.driver}
  Console        ${stack.urls.console}  sign in as ${testLogins.administrator}
  Mail inbox     ${stack.urls.inbox}           sign-in codes and alerts arrive here
  API            ${stack.urls.api}
  Metro          http://${HOST}:${stack.ports.metro}
`)
}

const missingPrerequisite = await findMissingPrerequisite(stack)
if (missingPrerequisite) exitWithMessage(missingPrerequisite)

console.log('Preparing the database…')
const resetFlags = process.argv.includes('--reset') ? ['--reset'] : []
await runServerModule(stack, ['dev', 'prepare-database', '--seed', ...resetFlags])
  .catch(error => exitWithMessage(`The database could not be prepared: ${error.stderr.trim().split('\n').at(-1)}`))

const { api, ...otherCommands } = getStackCommands(stack)
const commands = {
  api: { ...api, command: `${api.command} --reload --reload-dir clearstart` },
  ...otherCommands,
  metro: { command: `node_modules/.bin/react-native start --host ${HOST} --port ${stack.ports.metro} --no-interactive` }
}
const { result } = concurrently(
  Object.entries(commands).map(([name, command]) => ({ name, ...command })),
  { prefixColors: ['auto'], killOthersOn: ['failure', 'success'] }
)
printAddressesWhenReady()
await result.catch(() => process.exit(1))
