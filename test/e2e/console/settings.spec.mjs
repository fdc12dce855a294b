import { expect, test } from '../support/fixtures.mjs'

test('raises the threshold only after a confirmation', async ({ consolePage: page, company }) => {
  await page.getByRole('link', { name: 'Settings' }).click()
  await page.getByRole('textbox', { name: 'Detection threshold' }).fill('0,15')

  await page.getByRole('button', { name: 'Save changes' }).click()
  await page.getByRole('dialog').filter({ hasText: 'up to 0.15 mg/L' }).getByRole('button', { name: 'Raise threshold' }).click()

  await expect(page.getByRole('textbox', { name: 'Detection threshold' })).toHaveValue('0.150')
  expect(await company.adminApi.get('/admin/settings')).toMatchObject({ threshold_mg_l: '0.150' })
})

test('saves a recipient that was typed without pressing Enter', async ({ consolePage: page, company }) => {
  await page.getByRole('link', { name: 'Settings' }).click()
  await page.getByRole('combobox', { name: 'Alert recipients' }).fill('Dispatch@Example.com')

  await page.getByRole('button', { name: 'Save changes' }).click()

  await expect(page.getByText('Settings saved')).toBeVisible()
  expect(await company.adminApi.get('/admin/settings')).toMatchObject({ alert_recipients: ['dispatch@example.com'] })
})
