import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { HOST, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './configuration.mjs'

/** Returns the shell command, directory and environment of each long-running process of a stack. */
export function getStackCommands ({ ports, environment }) {
  const inServer = command => ({ command: `.venv/bin/${command}`, cwd: SERVER_DIRECTORY, env: environment })
  const inRoot = command => ({ command: `node_modules/.bin/${command}`, cwd: ROOT_DIRECTORY, env: environment })
  const celery = 'celery --quiet --app clearstart.worker'

  return {
    api: inServer(`uvicorn --factory dev.main:create_development_app --host ${HOST} --port ${ports.api} --log-level warning`),
    worker: inServer(`${celery} worker --concurrency 2 --loglevel warning`),
    scheduler: inServer(`${celery} beat --loglevel warning`),
    inbox: inRoot(`maildev --ip ${HOST} --smtp ${ports.smtp} --web-ip ${HOST} --web ${ports.inbox} --silent`),
    console: inRoot(`vite --config console/vite.config.mjs --port ${ports.console} --strictPort --logLevel warn`),
    preview: inRoot(`vite --config dev/preview/vite.config.mjs --port ${ports.preview} --strictPort --logLevel warn`)
  }
}

/** Runs `python -m <moduleArguments>` in the server's environment with the stack's settings. */
export function runServerModule ({ environment }, moduleArguments) {
  return promisify(execFile)(PYTHON_PATH, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment }
  })
}
