import { expect } from '@playwright/test'

import { receiveSignInCode } from './inbox.mjs'
import { testStack } from './testStack.mjs'

export async function openPhone (page) {
  await page.goto(testStack.urls.preview)
  return { page, app: page.getByTitle('Phone').contentFrame(), panel: page.getByRole('complementary') }
}

export function tapButton ({ app }, name) {
  return app.getByRole('button', { name }).click()
}

export async function requestSignInCode (phone, email) {
  await phone.app.getByRole('textbox', { name: /e-mail/i }).fill(email)
  return receiveSignInCode(email, () => tapButton(phone, /send.*code/i))
}

export async function signInOnPhone (phone, email) {
  const code = await requestSignInCode(phone, email)
  await phone.app.getByRole('textbox', { name: /code/i }).fill(code)
  await expect(phone.app.getByRole('button', { name: 'Start check' })).toBeVisible()
}

export function openTab ({ app }, name) {
  return app.getByRole('tab', { name }).click()
}

/** Locates `text` on the screen in front. Screens further down the navigation stack stay in the page, hidden. */
export function findText ({ app }, text) {
  return app.getByText(text, { exact: true }).filter({ visible: true })
}

export function setAirplaneMode ({ panel }, isOn) {
  return panel.getByRole('switch', { name: 'Airplane mode' }).setChecked(isOn)
}

/** Kills and relaunches the app. Its storage and the simulated phone's settings remain. */
export async function restartApp (phone) {
  await phone.panel.getByRole('button', { name: 'Restart the app' }).click()
  await expect(phone.app.getByRole('button', { name: 'Start check' })).toBeVisible()
}
