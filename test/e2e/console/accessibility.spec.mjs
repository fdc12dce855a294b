import { testStack } from '../support/testStack.mjs'
import { findSeriousViolations } from './support/accessibility.mjs'
import { expect, test } from './support/fixtures.mjs'

const PATHS_BY_SECTION = {
  daily: ['', 'missed', 'checks', 'checks?check=:checkId', 'logs', 'logs?view=history', 'unknown'],
  fleet: [
    'reservations', 'reservations?view=list', 'reservations?reservation=new', 'drivers', 'drivers?person=new',
    'vehicles', 'vehicles?vehicle=new', 'detectors', 'detectors?detector=new', 'settings'
  ]
}

test.use({ contextOptions: { reducedMotion: 'reduce' } })

for (const [section, paths] of Object.entries(PATHS_BY_SECTION)) {
  for (const width of [768, 1440]) {
    test(`the ${section} pages have no serious accessibility violation at ${width} px`, async ({ consolePage, company, sendCheck }) => {
      test.slow()
      await company.updateSettings({ log_plan: true })
      await company.addReservation({ startMinutes: -40, endMinutes: 80 })
      const check = await sendCheck({ value_raw: '0.05', ocr_corrected: true, ocr_recognized_value: '0.00' })
      await expect(consolePage.getByRole('link', { name: 'Missed checks, 1 waiting' })).toBeVisible()
      await consolePage.setViewportSize({ width, height: 960 })

      for (const path of paths) {
        await consolePage.goto(testStack.urls.console + path.replace(':checkId', check.id))
        await expect(consolePage).toHaveTitle(/Alcohol detected/)
        await expect(consolePage.getByRole('status', { name: 'Loading' })).toHaveCount(0)
        expect.soft(await findSeriousViolations(consolePage), `/console/${path}`).toEqual([])
      }
    })
  }
}

test('sign-in has no serious accessibility violation', async ({ page }) => {
  await page.goto(testStack.urls.console)
  await expect(page.getByLabel('E-mail address')).toBeVisible()

  expect(await findSeriousViolations(page)).toEqual([])
})
