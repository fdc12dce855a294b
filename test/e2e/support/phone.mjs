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
