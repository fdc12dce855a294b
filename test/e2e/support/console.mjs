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

/** Locates the dashboard's rows of today's checks that contain `text`. */
export function findCheckRows (consolePage, text) {
  return consolePage.getByRole('table', { name: 'Today’s checks' }).getByRole('row').filter({ hasText: text })
}

/** Asserts that the open check's photo named `name` has been decoded, not merely linked. */
export async function expectPhotoToLoad (consolePage, name) {
  const photo = consolePage.getByRole('dialog').getByRole('img', { name })
  await expect.poll(() => photo.evaluate(image => image.naturalWidth)).toBeGreaterThan(0)
}
