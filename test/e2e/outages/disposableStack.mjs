// A deployment whose PostgreSQL, Redis and API belong to one test, so that the test may kill them.
import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmod, mkdtemp, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'

import { getStackCommands, runServerModule } from '../../../dev/stack/commands.mjs'
import { createStackConfiguration, HOST } from '../../../dev/stack/configuration.mjs'
import { waitForPorts } from '../../../dev/stack/prerequisites.mjs'
import { testStack } from '../support/testStack.mjs'

const API_PORT = 18010
const POSTGRES_PORT = 18011
const REDIS_PORT = 18012

const runProgram = promisify(execFile)

/** Returns `start` and `kill` for a shell command. `kill` sends SIGKILL to its whole process group. */
function createKillableProcess ({ command, cwd, env }, ports = []) {
  let childProcess = null
  return {
    async start () {
      childProcess = spawn(`exec ${command}`, { cwd, env: { ...process.env, ...env }, shell: true, detached: true, stdio: 'ignore' })
      await waitForPorts(ports)
    },
    async kill () {
      if (childProcess === null) return
      process.kill(-childProcess.pid, 'SIGKILL')
      await once(childProcess, 'exit')
      childProcess = null
    }
  }
}

async function createPostgresCluster (parentDirectory) {
  const binaryDirectory = (await runProgram('pg_config', ['--bindir'])).stdout.trim()
  const dataDirectory = path.join(parentDirectory, 'postgres')
  // PostgreSQL refuses to run as root.
  const userPrefix = process.getuid() === 0 ? ['runuser', '--user', 'postgres', '--'] : []

  function runTool (name, ...toolArguments) {
    const [program, ...programArguments] = [...userPrefix, path.join(binaryDirectory, name), '--pgdata', dataDirectory, ...toolArguments]
    return runProgram(program, programArguments, { cwd: parentDirectory })
  }

  await runTool('initdb', '--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8')
  return {
    start: () => runTool('pg_ctl', 'start', '--log', path.join(dataDirectory, 'log'), '-o', `-h ${HOST} -p ${POSTGRES_PORT} -k ${dataDirectory}`),
    // Immediate mode skips the shutdown checkpoint, so the next start recovers as after a crash.
    kill: () => runTool('pg_ctl', 'stop', '--mode', 'immediate')
  }
}

export async function startDisposableStack () {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'clearstart-outage-'))
  await chmod(directory, 0o777)
  const configuration = createStackConfiguration({
    name: 'outage',
    ports: { ...testStack.ports, api: API_PORT, console: API_PORT },
    databaseUrl: `postgresql://postgres@${HOST}:${POSTGRES_PORT}/clearstart`,
    redisUrl: `redis://${HOST}:${REDIS_PORT}/0`
  })
  const commands = getStackCommands(configuration)
  const postgres = await createPostgresCluster(directory)
  const redis = createKillableProcess({ command: `redis-server --bind ${HOST} --port ${REDIS_PORT} --save ''`, cwd: directory }, [REDIS_PORT])
  const api = createKillableProcess(commands.api, [API_PORT])
  const processes = [redis, api, createKillableProcess(commands.worker), createKillableProcess(commands.scheduler)]

  await postgres.start()
  await runServerModule(configuration, ['dev', 'prepare-database'])
  for (const { start } of processes) await start()

  async function stop () {
    await Promise.allSettled([...processes, postgres].map(({ kill }) => kill()))
    await rm(directory, { recursive: true })
  }

  return { ...configuration, postgres, redis, api, stop }
}
