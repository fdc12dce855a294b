import { expect, test } from '../support/fixtures.mjs'
import { testStack } from '../support/testStack.mjs'
import { findSeriousViolations } from './support/accessibility.mjs'

const PAGE_PATHS = [
  'drivers', 'drivers?person=new', 'vehicles', 'vehicles?vehicle=new', 'detectors', 'detectors?detector=new',
  'reservations', 'reservations?view=list', 'reservations?reservation=new', 'logs', 'logs?view=history', 'settings'
]

test.use({ viewport: { width: 768, height: 1024 } })

test('has no serious axe violation on the management pages and their forms', async ({ consolePage: page, company }) => {
  await company.updateSettings({ log_plan: true })
  await company.addStandaloneDetector()
  await company.addReservation({ startMinutes: -60, endMinutes: 60 })

  for (const path of PAGE_PATHS) {
    await page.goto(testStack.urls.console + path)
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible()
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0)
    expect.soft(await findSeriousViolations(page), path).toEqual([])
  }
})
