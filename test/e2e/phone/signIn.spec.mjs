import { expect, test } from '../support/fixtures.mjs'
import { findText, requestSignInCode, setAirplaneMode, tapButton } from '../support/phone.mjs'

test('shows "Code incorrect" for a wrong code', async ({ signedOutPhone: phone, company }) => {
  const code = await requestSignInCode(phone, company.driver.email)

  await phone.app.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000')

  await expect(findText(phone, 'Code incorrect')).toBeVisible()
})

test('shows "Connect to sign in" while offline', async ({ signedOutPhone: phone }) => {
  await setAirplaneMode(phone, true)

  await phone.app.getByRole('textbox', { name: 'E-mail address' }).fill('aiko@example.com')
  await tapButton(phone, 'Send code')

  await expect(findText(phone, 'Connect to sign in')).toBeVisible()
})
