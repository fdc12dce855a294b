// Builds the console and the preview, then runs them with the real server on an empty database.
import { execSync } from 'node:child_process'
import { rm } from 'node:fs/promises'

import concurrently from 'concurrently'

import { getStackCommands, runServerModule } from '../../../dev/stack/commands.mjs'
import { findMissingPrerequisite, waitForPorts } from '../../../dev/stack/prerequisites.mjs'
import { testStack } from './testStack.mjs'

const { ports, dataDirectory } = testStack
const previewOptions = `--config dev/preview/vite.config.mjs --outDir "${dataDirectory}/preview" --logLevel error`

function runCommands (commands) {
  const { result } = concurrently(Object.entries(commands).map(([name, command]) => ({ name, ...command })))
  result.catch(() => process.exit(1))
}

const missingPrerequisite = await findMissingPrerequisite(testStack)
if (missingPrerequisite) throw new Error(missingPrerequisite)

await rm(dataDirectory, { recursive: true, force: true })
await runServerModule(testStack, ['dev', 'prepare-database', '--reset'])
execSync('npm run build:console -- --logLevel error', { stdio: 'inherit' })
execSync(`node_modules/.bin/vite build ${previewOptions}`, { stdio: 'inherit' })

const { api, worker, scheduler, inbox, preview } = getStackCommands(testStack)
runCommands({ api, worker, scheduler, inbox })

// Playwright waits for the preview's port, so the preview starts last.
await waitForPorts([ports.api, ports.inbox, ports.smtp])
runCommands({ preview: { ...preview, command: `node_modules/.bin/vite preview ${previewOptions} --port ${ports.preview} --strictPort` } })
