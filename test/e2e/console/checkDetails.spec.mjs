import { getTimeFromNow } from '../support/company.mjs'
import { expectPhotoToLoad } from '../support/console.mjs'
import { expect, test } from './support/fixtures.mjs'

function getOpenButton (page) {
  return page.getByRole('button', { name: 'Open Aiko Mori’s check' })
}

async function openCheck (page) {
  await getOpenButton(page).press('Enter')
  return page.getByRole('dialog', { name: 'Pre-drive check: Aiko Mori' })
}

async function uploadDisplayPhoto (page, driverApi, check) {
  const form = new FormData()
  form.append('file', new Blob([await page.screenshot({ type: 'jpeg' })], { type: 'image/jpeg' }), 'meter.jpg')
  await driverApi.post(`/checks/${check.id}/photos/meter`, form)
}

async function typeConfirmationNotes (page, notes) {
  const drawer = await openCheck(page)
  await drawer.getByRole('button', { name: 'Confirm check' }).click()
  await drawer.getByLabel('Notes').fill(notes)
  return drawer
}

test('a photo that arrives later replaces "not received"', async ({ consolePage, driverApi, sendCheck }) => {
  const check = await sendCheck()
  const drawer = await openCheck(consolePage)
  await expect(drawer.getByText('Display photo not received')).toBeVisible()

  await uploadDisplayPhoto(consolePage, driverApi, check)

  await expectPhotoToLoad(consolePage, 'Display photo')
})

test('a photo that failed to load can be requested again', async ({ consolePage, driverApi, sendCheck }) => {
  await uploadDisplayPhoto(consolePage, driverApi, await sendCheck())
  await consolePage.route('**/photos/meter', route => route.fulfill({ status: 503 }), { times: 1 })
  const drawer = await openCheck(consolePage)

  await drawer.getByRole('button', { name: 'Display photo didn’t load. Try again' }).click()

  await expectPhotoToLoad(consolePage, 'Display photo')
})

test('a corrected check shows the value first read', async ({ consolePage, sendCheck }) => {
  await sendCheck({ value_raw: '0.05', ocr_corrected: true, ocr_recognized_value: '0.00' })

  const drawer = await openCheck(consolePage)

  await expect(drawer.getByRole('note', { name: 'Manually corrected' })).toContainText('First read as 0.00 mg/L, changed to 0.05 mg/L')
})

test('a check without coordinates shows "No location"', async ({ consolePage, sendCheck }) => {
  await sendCheck()

  const drawer = await openCheck(consolePage)

  await expect(drawer.getByText('No location')).toBeVisible()
})

test('a wrong phone clock is shown with its offset', async ({ consolePage, sendCheck }) => {
  await sendCheck({ device_time: getTimeFromNow(3.5 * 24 * 60) })

  const drawer = await openCheck(consolePage)

  await expect(drawer.getByText('3 days ahead')).toBeVisible()
})

test('a confirmation is listed, with its notes as plain text', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  const drawer = await typeConfirmationNotes(consolePage, '<b>Alert</b> & steady')
  await drawer.getByRole('radio', { name: 'Video call' }).check()

  await drawer.getByRole('button', { name: 'Save confirmation' }).click()

  await expect(drawer.getByText(/^Video call · /)).toBeVisible()
  await expect(drawer.getByText('Notes: <b>Alert</b> & steady')).toBeVisible()
})

test('Escape with unsaved notes asks first, and a second Escape returns to them', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  const drawer = await typeConfirmationNotes(consolePage, 'Spoke at the depot')
  const question = consolePage.getByRole('dialog', { name: 'Discard your changes?' })

  await consolePage.keyboard.press('Escape')
  await expect(question).toBeVisible()
  await consolePage.keyboard.press('Escape')

  await expect(question).toBeHidden()
  await expect(drawer.getByLabel('Notes')).toHaveValue('Spoke at the depot')
})

test('the browser’s Back button discards unsaved notes only after a confirmation', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  const drawer = await typeConfirmationNotes(consolePage, 'Spoke at the depot')

  await consolePage.evaluate(() => window.history.back())
  await consolePage.getByRole('button', { name: 'Discard' }).click()

  await expect(drawer).toBeHidden()
})

test('Escape closes the drawer and returns the focus to its row', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  const drawer = await openCheck(consolePage)
  await expect(drawer.getByRole('button', { name: 'Close' })).toBeFocused()

  await consolePage.keyboard.press('Escape')

  await expect(getOpenButton(consolePage)).toBeFocused()
})

test('a truncated link to a check says that the link is incomplete', async ({ consolePage }) => {
  await consolePage.goto(`${consolePage.url()}?check=3f2a`)

  await expect(consolePage.getByRole('dialog')).toContainText('The link is incomplete')
})
