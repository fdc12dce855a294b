import { expect, test } from '../support/fixtures.mjs'
import { waitForMessage } from '../support/inbox.mjs'
import { findText } from '../support/phone.mjs'

// The pre-drive window closes 15 minutes after the start, so this one closes 15 seconds after it is booked.
const START_MINUTES = -14.75
const PERIODIC_TASK_TIMEOUT_MS = 90000

test('reports a pre-drive window that closes without a check', { tag: '@acceptance-7' }, async ({ consolePage, phone, company }) => {
  await consolePage.getByRole('link', { name: /Missed checks/ }).click()

  await company.addReservation({ startMinutes: START_MINUTES, endMinutes: START_MINUTES + 120 })

  await expect(consolePage.getByRole('article', { name: 'Pre-drive check missed: Aiko Mori' })).toBeVisible({ timeout: PERIODIC_TASK_TIMEOUT_MS })
  await expect(findText(phone, 'Pre-check missing')).toBeVisible()
  await waitForMessage(company.administrator.email, /missed/i)
})
