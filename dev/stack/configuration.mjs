import path from 'node:path'

export const HOST = '127.0.0.1'
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..')
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server')
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python')

export const DATABASE_URL = process.env.DATABASE_URL ?? `postgresql://postgres@${HOST}:5432/clearstart_dev`
export const REDIS_URL = process.env.REDIS_URL ?? `redis://${HOST}:6379/0`

/**
 * Describes one local deployment: its addresses, and the environment of its processes.
 *
 * @param {object} options
 * @param {string} options.name Separates this deployment's files and Redis keys from any other's.
 * @param {{ api: number, console: number, preview: number, inbox: number, smtp: number }} options.ports
 */
export function createStackConfiguration ({ name, ports, databaseUrl = DATABASE_URL, redisUrl = REDIS_URL }) {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data', name)
  const urls = {
    api: `http://${HOST}:${ports.api}`,
    console: `http://${HOST}:${ports.console}/console/`,
    preview: `http://${HOST}:${ports.preview}`,
    inbox: `http://${HOST}:${ports.inbox}`
  }
  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
    REDIS_KEY_PREFIX: `clearstart-${name}`,
    SECRET_KEY: 'development-only-secret-key-never-for-production',
    PUBLIC_URL: `http://${HOST}:${ports.console}`,
    SMTP_HOST: HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    SMTP_FROM: 'Clearstart <clearstart@example.com>',
    PHOTO_DIRECTORY: path.join(dataDirectory, 'photos'),
    API_URL: urls.api,
    INBOX_URL: urls.inbox
  }
  return { ports, urls, dataDirectory, environment }
}

/** Returns the address of another database on the server that `DATABASE_URL` names. */
export function getDatabaseUrl (databaseName) {
  const url = new URL(DATABASE_URL)
  url.pathname = databaseName
  return url.href
}
