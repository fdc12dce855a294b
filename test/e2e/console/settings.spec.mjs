import { expect, test } from '../support/fixtures.mjs'
import { openPage } from './support/pages.mjs'

test.beforeEach(async ({ consolePage: page }) => {
  await openPage(page, 'Settings')
})

test('raises the threshold only after a confirmation', async ({ consolePage: page, company }) => {
  await page.getByRole('textbox', { name: 'Detection threshold' }).fill('0,15')

  await page.getByRole('button', { name: 'Save changes' }).click()
  await page.getByRole('dialog').filter({ hasText: 'up to 0.15 mg/L' }).getByRole('button', { name: 'Raise threshold' }).click()

  await expect(page.getByRole('textbox', { name: 'Detection threshold' })).toHaveValue('0.150')
  expect(await company.adminApi.get('/admin/settings')).toMatchObject({ threshold_mg_l: '0.150' })
})

test('saves a recipient that was typed without pressing Enter', async ({ consolePage: page, company }) => {
  await page.getByRole('combobox', { name: 'Alert recipients' }).fill('Dispatch@Example.com')

  await page.getByRole('button', { name: 'Save changes' }).click()

  await expect(page.getByText('Settings saved')).toBeVisible()
  expect(await company.adminApi.get('/admin/settings')).toMatchObject({ alert_recipients: ['dispatch@example.com'] })
})

test('separates recipients at a full-width comma', async ({ consolePage: page, company }) => {
  await page.getByRole('combobox', { name: 'Alert recipients' }).fill('dispatch@example.com，safety@example.com')

  await page.getByRole('button', { name: 'Save changes' }).click()

  await expect(page.getByText('Settings saved')).toBeVisible()
  expect(await company.adminApi.get('/admin/settings')).toMatchObject({ alert_recipients: ['dispatch@example.com', 'safety@example.com'] })
})

test('shows a threshold that another administrator has just saved', async ({ consolePage: page, company }) => {
  const thresholdInput = page.getByRole('textbox', { name: 'Detection threshold' })
  await expect(thresholdInput).toHaveValue('0.000')

  await company.updateSettings({ threshold_mg_l: '0.150' })

  await expect(thresholdInput).toHaveValue('0.150')
})

test('asks before signing out discards unsaved settings', async ({ consolePage: page }) => {
  await page.getByRole('textbox', { name: 'Contact phone' }).fill('03-5555-0100')

  await page.getByRole('button', { name: 'Account: Ken Sato' }).click()
  await page.getByRole('menuitem', { name: 'Sign out' }).click()

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible()
})
