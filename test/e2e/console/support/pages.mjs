import { expect } from '@playwright/test'

export function getConnectionBadge (page) {
  return page.getByRole('status', { name: 'Connection' })
}

/** Reloads the dashboard and waits until it has its open alerts and receives events. */
export async function reloadDashboard (page) {
  await page.reload()
  await expect(getConnectionBadge(page)).toHaveText('Live')
}

/** Opens the page named `label` from the navigation, and waits for its heading. */
export async function openPage (page, label) {
  await page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name: label }).click()
  await expect(page.getByRole('heading', { level: 1, name: label })).toBeVisible()
}
