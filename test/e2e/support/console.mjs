import { expect } from '@playwright/test'

import { createApiClient } from './api.mjs'
import { receiveSignInCode } from './inbox.mjs'
import { testStack } from './testStack.mjs'

/** Gives `page` the administrator's session cookie and opens the Live dashboard. */
export async function openConsole (page, email, { urls } = testStack) {
  const code = await receiveSignInCode(email, () => createApiClient({ baseUrl: urls.api }).post('/auth/code', { email }))
  const response = await page.request.post(`${urls.api}/auth/console-session`, { data: { email, code } })
  await expect(response).toBeOK()
  await page.goto(urls.console)
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  return page
}
