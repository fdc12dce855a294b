import { expect, test } from '../support/fixtures.mjs'
import { testStack } from '../support/testStack.mjs'
import { openPage } from './support/pages.mjs'

const FUTURE_DATE = '2040-03-05'

test.use({ timezoneId: 'America/Los_Angeles' })

async function submitReservation (page, { driverName, startTime, endTime }) {
  await page.goto(`${testStack.urls.console}reservations?date=${FUTURE_DATE}&reservation=new`)
  const drawer = page.getByRole('dialog', { name: 'New reservation' })
  for (const [label, optionName] of [['Vehicle', 'Hiace 2'], ['Driver', driverName]]) {
    await drawer.getByRole('combobox', { name: label }).click()
    await page.getByRole('option', { name: optionName }).click()
  }
  await drawer.getByRole('textbox', { name: 'Start time' }).fill(startTime)
  await drawer.getByRole('textbox', { name: 'End time' }).fill(endTime)
  await drawer.getByRole('button', { name: 'Add reservation' }).click()
  return drawer
}

test('reads typed times in the organization’s time zone, not the browser’s', async ({ consolePage: page, company }) => {
  await company.updateSettings({ time_zone: 'Asia/Tokyo' })

  await submitReservation(page, { driverName: 'Aiko Mori', startTime: '5', endTime: '1130' })

  await expect(page.getByRole('button', { name: /Reserved 05:00–11:30/ })).toBeVisible()
  const { items } = await company.adminApi.get('/admin/reservations')
  expect(new Date(items[0].start_at)).toEqual(new Date(`${FUTURE_DATE}T05:00+09:00`))
})

test('names the other booking when a vehicle is booked twice', async ({ consolePage: page, company }) => {
  await company.updateSettings({ time_zone: 'Asia/Tokyo' })
  await company.addDriver('Daichi Ono')
  await company.adminApi.post('/admin/reservations', {
    vehicle_id: company.vehicle.id, driver_id: company.driver.id, start_at: `${FUTURE_DATE}T09:00:00+09:00`, end_at: `${FUTURE_DATE}T11:00:00+09:00`
  })

  const drawer = await submitReservation(page, { driverName: 'Daichi Ono', startTime: '10:00', endTime: '12:00' })

  await expect(drawer.getByText(/Hiace 2 is already reserved by Aiko Mori from .*09:00/)).toBeVisible()
  await expect(drawer.getByRole('combobox', { name: 'Driver' })).toHaveValue('Daichi Ono')
})

test('stops marking a trip as driving without a check once it is cancelled', async ({ consolePage: page, company }) => {
  await company.addReservation({ startMinutes: -60, endMinutes: 60 })
  await openPage(page, 'Reservations')
  await page.getByRole('button', { name: /Driving without a check/ }).click()

  await page.getByRole('button', { name: 'Cancel reservation' }).click()
  await page.getByRole('dialog', { name: 'Cancel Aiko Mori’s reservation?' }).getByRole('button', { name: 'Cancel reservation' }).click()
  await page.getByText('List', { exact: true }).click()

  await expect(page.getByRole('row', { name: /Hiace 2/ }).getByRole('cell').last()).toHaveText('Cancelled')
})
