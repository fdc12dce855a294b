import { expect, test } from '../support/fixtures.mjs'
import { testStack } from '../support/testStack.mjs'
import { openPage } from './support/pages.mjs'

async function openNewVehicleForm (page) {
  await openPage(page, 'Vehicles')
  await page.getByRole('button', { name: 'Add vehicle' }).click()
  const drawer = page.getByRole('dialog', { name: 'New vehicle' })
  await drawer.getByRole('textbox', { name: 'Name' }).fill('Canter 3')
  return drawer
}

test('keeps a vehicle’s input through a duplicate plate and saves it once corrected', async ({ consolePage: page, company }) => {
  const drawer = await openNewVehicleForm(page)
  const plateInput = drawer.getByRole('textbox', { name: 'Licence plate' })
  await drawer.getByRole('textbox', { name: 'Odometer' }).fill('４８,２１０ km')
  await plateInput.fill(company.vehicle.plate.toLowerCase())

  await plateInput.press('Enter')
  await expect(plateInput).toHaveAccessibleDescription(/Hiace 2/)
  await plateInput.fill('SHN 100 55-01')
  await plateInput.press('Enter')

  await expect(page.getByRole('row', { name: /Canter 3/ })).toContainText('48,210 km')
})

test('asks before the browser’s Back button discards typed input', async ({ consolePage: page }) => {
  const drawer = await openNewVehicleForm(page)

  await page.evaluate(() => window.history.back())
  await page.getByRole('button', { name: 'Keep editing' }).click()

  await expect(drawer.getByRole('textbox', { name: 'Name' })).toHaveValue('Canter 3')
})

test('keeps an odometer reading that advanced while the vehicle was being renamed', async ({ consolePage: page, company }) => {
  const { vehicle, adminApi } = company
  await page.goto(`${testStack.urls.console}vehicles?vehicle=${vehicle.id}`)
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hiace 9')
  await adminApi.put(`/admin/vehicles/${vehicle.id}`, { name: vehicle.name, plate: vehicle.plate, odometer_km: 5042 })

  await page.getByRole('button', { name: 'Save changes' }).click()

  await expect(page.getByRole('row', { name: /Hiace 9/ })).toContainText('5,042 km')
})

test('restores a deactivated driver', async ({ consolePage: page }) => {
  const driverRow = page.getByRole('row', { name: /Aiko Mori/ })
  async function confirmAction (label) {
    await driverRow.getByRole('button', { name: 'Open Aiko Mori' }).click()
    await page.getByRole('button', { name: label }).click()
    await page.getByRole('dialog', { name: `${label} Aiko Mori?` }).getByRole('button', { name: label }).click()
    await expect(driverRow).toBeHidden()
  }
  await openPage(page, 'Drivers')
  await confirmAction('Deactivate')

  await page.getByText('Deactivated', { exact: true }).click()
  await confirmAction('Restore')

  await page.getByText('Everyone').click()
  await expect(driverRow.getByText('Driver', { exact: true })).toBeVisible()
})

test('keeps a detector’s Bluetooth pairing when it is given to a driver', async ({ consolePage: page, company }) => {
  const pairing = { ble_adapter_id: 'bactrack-c-series', ble_device_id: 'C8:00:00:00:00:01' }
  const detector = await company.adminApi.post('/admin/detectors', { maker: 'BACtrack', model: 'C8', kind: 'ble', unit: 'percent_bac', ...pairing })
  await page.goto(`${testStack.urls.console}detectors?detector=${detector.id}`)

  await page.getByRole('combobox', { name: 'Used by' }).click()
  await page.getByRole('option', { name: 'Aiko Mori' }).click()
  await page.getByRole('button', { name: 'Save changes' }).click()

  await expect(page.getByRole('row', { name: /BACtrack C8/ })).toContainText('Aiko Mori')
  expect(await company.adminApi.get(`/admin/detectors/${detector.id}`)).toMatchObject(pairing)
})
