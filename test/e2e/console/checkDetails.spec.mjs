import { getTimeFromNow } from '../support/company.mjs'
import { expect, test } from './support/fixtures.mjs'

function getOpenButton (page) {
  return page.getByRole('button', { name: 'Open Aiko Mori’s check' })
}

async function openCheck (page) {
  await getOpenButton(page).press('Enter')
  return page.getByRole('dialog', { name: 'Pre-drive check: Aiko Mori' })
}

test('a photo that arrives later replaces "not received"', async ({ consolePage, driverApi, sendCheck }) => {
  const check = await sendCheck()
  const drawer = await openCheck(consolePage)
  await expect(drawer.getByText('Display photo not received')).toBeVisible()
  const form = new FormData()
  form.append('file', new Blob([await consolePage.screenshot({ type: 'jpeg' })], { type: 'image/jpeg' }), 'meter.jpg')

  await driverApi.post(`/checks/${check.id}/photos/meter`, form)

  await expect(drawer.getByRole('img', { name: 'Display photo' })).not.toHaveJSProperty('naturalWidth', 0)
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
  await sendCheck({ device_time: getTimeFromNow(90) })

  const drawer = await openCheck(consolePage)

  await expect(drawer.getByText('1 h 30 min ahead')).toBeVisible()
})

test('a confirmation is listed, with its notes as plain text', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  const drawer = await openCheck(consolePage)
  await drawer.getByRole('button', { name: 'Confirm check' }).click()
  await drawer.getByRole('radio', { name: 'Video call' }).check()
  await drawer.getByLabel('Notes').fill('<b>Alert</b> & steady')

  await drawer.getByRole('button', { name: 'Save confirmation' }).click()

  await expect(drawer.getByText(/^Video call · /)).toBeVisible()
  await expect(drawer.getByText('Notes: <b>Alert</b> & steady')).toBeVisible()
})

test('Escape with unsaved notes asks first, and a second Escape returns to them', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  const drawer = await openCheck(consolePage)
  await drawer.getByRole('button', { name: 'Confirm check' }).click()
  await drawer.getByLabel('Notes').fill('Spoke at the depot')
  const question = consolePage.getByRole('dialog', { name: 'Discard your changes?' })

  await consolePage.keyboard.press('Escape')
  await expect(question).toBeVisible()
  await consolePage.keyboard.press('Escape')

  await expect(question).toBeHidden()
  await expect(drawer.getByLabel('Notes')).toHaveValue('Spoke at the depot')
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
