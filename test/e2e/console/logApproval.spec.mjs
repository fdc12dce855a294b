import { signInToApi } from '../support/api.mjs'
import { buildCheckPayload, getTimeFromNow } from '../support/company.mjs'
import { expect, test } from '../support/fixtures.mjs'
import { testStack } from '../support/testStack.mjs'
import { openPage } from './support/pages.mjs'

/** Submits one log per `[startKm, endKm]` pair, for consecutive one-hour trips, and returns the logs. */
async function submitLogs (company, odometerPairs) {
  await company.updateSettings({ log_plan: true })
  const detector = await company.addStandaloneDetector()
  const driverApi = await signInToApi(company.driver.email)
  const logs = []
  for (const [index, [startKm, endKm]] of odometerPairs.entries()) {
    const startMinutes = (index - odometerPairs.length) * 180
    const reservation = await company.addReservation({ startMinutes, endMinutes: startMinutes + 60 })
    await driverApi.post('/checks', buildCheckPayload(detector, { reservation_id: reservation.id, measured_at: getTimeFromNow(startMinutes) }))
    const [draft] = (await driverApi.get('/logs?status=draft')).items
    await driverApi.put(`/logs/${draft.id}`, { odo_start: startKm, odo_end: endKm })
    logs.push(await driverApi.post(`/logs/${draft.id}/submit`))
  }
  return logs
}

test('flags a gap between two logs’ odometer readings as driving without a check', async ({ consolePage: page, company }) => {
  await submitLogs(company, [[5000, 5040], [5052, 5100]])

  await openPage(page, 'Log approval')

  await expect(page.getByRole('article').filter({ hasText: 'Driving without a check: 12 km' })).toHaveText(/5,052 to 5,100/)
})

test('refuses to return a log without a comment', async ({ consolePage: page, company }) => {
  const [log] = await submitLogs(company, [[5000, 5040]])
  await page.goto(`${testStack.urls.console}logs?log=${log.id}`)

  await page.getByRole('button', { name: 'Return to driver' }).click()

  await expect(page.getByRole('textbox', { name: 'Comment to the driver' })).toHaveAccessibleDescription(/Tell the driver what to correct/)
})

test('says who reviewed a log first while a second review is being written', async ({ consolePage: page, company }) => {
  const [log] = await submitLogs(company, [[5000, 5040]])
  await page.goto(`${testStack.urls.console}logs?log=${log.id}`)
  await page.getByRole('textbox', { name: 'Comment to the driver' }).fill('Add the destination')

  await company.adminApi.post(`/admin/logs/${log.id}/approve`, {})

  await expect(page.getByText('Ken Sato has already approved this log.')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Return to driver' })).toBeDisabled()
})

test('has no log approval page while the driving-log plan is off', async ({ consolePage: page, company }) => {
  await company.updateSettings({ log_plan: false })

  await page.goto(`${testStack.urls.console}logs`)

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible()
  await expect(page.getByRole('link', { name: 'Log approval' })).toBeHidden()
})
