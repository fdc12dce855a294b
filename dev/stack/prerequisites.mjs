import { existsSync } from 'node:fs'
import net from 'node:net'
import { setTimeout } from 'node:timers/promises'

import { HOST, PYTHON_PATH } from './configuration.mjs'

const CONNECT_TIMEOUT_MS = 3000
const POLL_INTERVAL_MS = 250

function isPortOpen (port, host = HOST) {
  return new Promise(resolve => {
    const socket = net.connect({ host, port, timeout: CONNECT_TIMEOUT_MS })
    const finish = isOpen => {
      socket.destroy()
      resolve(isOpen)
    }
    socket.on('connect', () => finish(true)).on('error', () => finish(false)).on('timeout', () => finish(false))
  })
}

export async function waitForPorts (ports) {
  for (const port of ports) {
    while (!await isPortOpen(port)) await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false })
  }
}

/** Returns one line that names the first missing prerequisite, or null when the stack can start. */
export async function findMissingPrerequisite ({ environment, ports }) {
  if (!existsSync(PYTHON_PATH)) return "The server's packages are not installed. Run: poetry -C server install"

  const servers = [
    { name: 'PostgreSQL', setting: 'DATABASE_URL', defaultPort: 5432 },
    { name: 'Redis', setting: 'REDIS_URL', defaultPort: 6379 }
  ]
  for (const { name, setting, defaultPort } of servers) {
    if (!URL.canParse(environment[setting])) return `${setting} is not a valid URL.`
    const url = new URL(environment[setting])
    const port = Number(url.port || defaultPort)
    if (!await isPortOpen(port, url.hostname)) {
      return `${name} does not answer at ${url.hostname}:${port}. Start it, or set ${setting} to its address.`
    }
  }

  for (const [name, port] of Object.entries(ports)) {
    if (await isPortOpen(port)) return `Port ${port} (${name}) is in use. Stop the program that holds it.`
  }
  return null
}
