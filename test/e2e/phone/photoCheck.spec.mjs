import { correctValue, photographDisplay, takeFacePhoto, waitForOnlyCheck } from '../support/checkFlow.mjs'
import { expectPhotoToLoad, findCheckRows } from '../support/console.mjs'
import { expect, test } from '../support/fixtures.mjs'
import { waitForMessage } from '../support/inbox.mjs'
import { findText, tapButton } from '../support/phone.mjs'

test('sends a photographed 0.00 to the dashboard as not detected', { tag: '@acceptance-2' }, async ({ consolePage, photoPhone: phone }) => {
  await photographDisplay(phone, '0.00')
  await expect(phone.app.getByText(/^0\.00\s*(mg\/L)?$/).first()).toBeVisible()
  await tapButton(phone, 'This matches the display')
  await takeFacePhoto(phone)
  await expect(findText(phone, 'Not detected')).toBeVisible()

  await tapButton(phone, 'Submit check')

  await expect(findText(phone, 'Sent')).toBeVisible()
  await expect(findCheckRows(consolePage, 'Aiko Mori')).toContainText('Not detected')
  await findCheckRows(consolePage, 'Aiko Mori').click()
  await expectPhotoToLoad(consolePage, 'Display photo')
})

test('alerts the administrator to a value corrected to 0.05', { tag: '@acceptance-3' }, async ({ consolePage, photoPhone: phone, company }) => {
  await photographDisplay(phone, '0.00')

  await correctValue(phone, '0.05')
  await tapButton(phone, 'This matches the display')
  await takeFacePhoto(phone)

  await expect(findText(phone, 'Detected')).toBeVisible()
  await expect(consolePage.getByRole('alert', { name: 'Alcohol detected: Aiko Mori' })).toBeVisible()
  await expect(findCheckRows(consolePage, 'Aiko Mori')).toContainText('Manually corrected')
  await waitForMessage(company.administrator.email, /Alcohol detected/)
  expect(await waitForOnlyCheck(company)).toMatchObject({ ocr_corrected: true, result: 'detected', value_mg_l: '0.050' })
})

test('pins a detected value that the driver corrected to zero', async ({ consolePage, photoPhone: phone }) => {
  await photographDisplay(phone, '0.15')

  await correctValue(phone, '0,00')
  await tapButton(phone, 'This matches the display')
  await takeFacePhoto(phone)
  await tapButton(phone, 'Submit check')

  await expect(consolePage.getByRole('alert', { name: 'Reading corrected downward: Aiko Mori' })).toContainText('0.15')
})
