import { testStack } from '../support/testStack.mjs'
import { findSeriousViolations } from './support/accessibility.mjs'
import { expect, test } from './support/fixtures.mjs'

// `loadedText` is on the page once its data has arrived.
const PAGES = [
  { name: 'Live dashboard', getPath: () => '', loadedText: 'no pre-check' },
  { name: 'Missed checks', getPath: () => 'missed', loadedText: 'Was due' },
  { name: 'Check records', getPath: () => 'checks', loadedText: 'Manually corrected' },
  { name: 'Check details', getPath: check => `checks?check=${check.id}`, loadedText: 'Company limit' },
  { name: 'Page not found', getPath: () => 'unknown', loadedText: 'nothing at this address' }
]

for (const width of [768, 1440]) {
  test(`the monitoring pages have no serious accessibility violation at ${width} px`, async ({ consolePage, company, sendCheck }) => {
    await company.addReservation({ startMinutes: -40, endMinutes: 80 })
    const check = await sendCheck({ value_raw: '0.05', ocr_corrected: true, ocr_recognized_value: '0.00' })
    await consolePage.setViewportSize({ width, height: 960 })
    await consolePage.emulateMedia({ reducedMotion: 'reduce' })

    for (const { name, getPath, loadedText } of PAGES) {
      await consolePage.goto(testStack.urls.console + getPath(check))
      await expect(consolePage.getByText(loadedText).filter({ visible: true })).toBeVisible()
      expect.soft(await findSeriousViolations(consolePage), name).toEqual([])
    }
  })
}

test('sign-in has no serious accessibility violation', async ({ page }) => {
  await page.goto(testStack.urls.console)
  await expect(page.getByLabel('E-mail address')).toBeVisible()

  expect(await findSeriousViolations(page)).toEqual([])
})
