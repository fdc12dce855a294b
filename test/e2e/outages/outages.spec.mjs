import { setTimeout } from 'node:timers/promises'

import { test as baseTest, expect } from '@playwright/test'

import { signInToApi } from '../support/api.mjs'
import { buildCheckPayload, createCompany } from '../support/company.mjs'
import { openConsole } from '../support/console.mjs'
import { waitForMessage } from '../support/inbox.mjs'
import { startDisposableStack } from './disposableStack.mjs'

const CHECK_COUNT = 400
const CONNECTION_COUNT = 8
const CHECK_COUNT_BEFORE_OUTAGE = 100
const RETRY_DELAY_MS = 250
const MAX_ATTEMPT_COUNT = 240
const RECOVERY_TIMEOUT_MS = 120000

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern
  stack: async ({}, use) => {
    const stack = await startDisposableStack()
    await use(stack)
    await stack.stop()
  },
  company: async ({ stack }, use) => use(await createCompany(stack)),
  driverApi: async ({ stack, company }, use) => use(await signInToApi(company.driver.email, stack.urls.api)),
  detector: async ({ company }, use) => use(await company.addStandaloneDetector()),
  consolePage: async ({ page, stack, company }, use) => use(await openConsole(page, company.administrator.email, stack))
})

// The disposable stack has fixed ports, so these tests run one after another.
test.describe.configure({ mode: 'default', timeout: 300000 })

/** Uploads like the phone: a check is repeated until it is acknowledged, and never afterward. */
async function uploadUntilAcknowledged (driverApi, payload) {
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
    const record = await driverApi.post('/checks', payload).catch(() => null)
    if (record) return { id: record.id, attemptCount }
    await setTimeout(RETRY_DELAY_MS)
  }
  throw new Error(`Check ${payload.id} was not acknowledged in ${MAX_ATTEMPT_COUNT} attempts`)
}

/** Uploads CHECK_COUNT checks over several connections, and restarts `service` while they are in flight. */
async function uploadBurstDuringRestart ({ driverApi, detector }, service) {
  const payloads = Array.from({ length: CHECK_COUNT }, () => buildCheckPayload(detector))
  const uploads = []

  async function uploadPayloads () {
    while (payloads.length > 0) {
      const uploadCount = uploads.push(await uploadUntilAcknowledged(driverApi, payloads.pop()))
      if (uploadCount === CHECK_COUNT_BEFORE_OUTAGE) await service.kill().then(service.start)
    }
  }

  await Promise.all(Array.from({ length: CONNECTION_COUNT }, uploadPayloads))
  return uploads
}

async function getStoredCheckIds (driverApi, cursor) {
  const page = await driverApi.get(cursor ? `/checks?cursor=${encodeURIComponent(cursor)}` : '/checks')
  const ids = page.items.map(check => check.id)
  return page.next_cursor ? [...ids, ...await getStoredCheckIds(driverApi, page.next_cursor)] : ids
}

for (const serviceName of ['api', 'postgres']) {
  test(`keeps every acknowledged check when ${serviceName} is killed during a burst`, async ({ stack, driverApi, detector, consolePage }) => {
    const uploads = await uploadBurstDuringRestart({ driverApi, detector }, stack[serviceName])

    expect(uploads.some(upload => upload.attemptCount > 1), 'the outage interrupted an upload').toBe(true)
    expect((await getStoredCheckIds(driverApi)).sort()).toEqual(uploads.map(upload => upload.id).sort())
    await expect(consolePage.getByText(`${CHECK_COUNT} pre-drive, 0 post-drive`)).toBeVisible()
  })
}

test('pins a detection while Redis is down, and e-mails it after Redis restarts', async ({ stack, company, driverApi, detector, consolePage }) => {
  await stack.redis.kill()

  await driverApi.post('/checks', buildCheckPayload(detector, { value_raw: '0.20' }))
  await expect(consolePage.getByRole('alert', { name: 'Alcohol detected: Aiko Mori' })).toBeVisible()
  await stack.redis.start()

  const message = await waitForMessage(company.administrator.email, /Alcohol detected/, RECOVERY_TIMEOUT_MS)
  expect(message.text).toContain('0.200 mg/L')
})
