import { execSync } from 'node:child_process'

import { defineConfig } from '@playwright/test'

import { testStack } from './test/e2e/support/testStack.mjs'

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180000,
  expect: { timeout: 30000 },
  reporter: 'list',
  use: {
    viewport: { width: 1440, height: 960 },
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim()
    }
  },
  webServer: {
    command: 'node test/e2e/support/startStack.mjs',
    url: testStack.urls.preview,
    reuseExistingServer: !process.env.CI,
    timeout: 300000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10000 }
  }
})
