import { readFile } from 'node:fs/promises'

import { signInToApi } from '../support/api.mjs'
import { getTimeFromNow } from '../support/company.mjs'
import { expect, test } from './support/fixtures.mjs'
import { openPage } from './support/pages.mjs'

function getRows (page) {
  return page.getByRole('table', { name: 'Check records' }).locator('tbody').getByRole('row')
}

async function selectFilter (page, filterName, optionName) {
  await page.getByRole('combobox', { name: filterName }).click()
  await page.getByRole('option', { name: optionName, exact: true }).click()
}

test.beforeEach(async ({ consolePage }) => {
  await openPage(consolePage, 'Check records')
})

test('the driver filter finds a driver by name and survives a reload', async ({ consolePage, company, sendCheck }) => {
  const otherDriver = await company.addDriver('Daichi Ono')
  await sendCheck()
  await sendCheck({}, await signInToApi(otherDriver.email))
  const picker = consolePage.getByRole('combobox', { name: 'Driver' })
  await picker.pressSequentially('ono')
  await expect(consolePage.getByRole('option')).toHaveCount(1)
  await consolePage.getByRole('option', { name: 'Daichi Ono' }).click()
  await expect(consolePage).toHaveURL(/driver_id=/)

  await consolePage.reload()

  await expect(picker).toHaveValue('Daichi Ono')
  await expect(getRows(consolePage)).toHaveText([/Daichi Ono/])
})

test('a filter by a deleted vehicle is not labelled "All vehicles"', async ({ consolePage, company }) => {
  await company.adminApi.delete(`/admin/vehicles/${company.vehicle.id}`)

  await consolePage.goto(`${consolePage.url()}?vehicle_id=${company.vehicle.id}`)

  await expect(consolePage.getByRole('combobox', { name: 'Vehicle' })).toHaveAttribute('placeholder', 'Deleted')
})

test('the date filter shows only checks of those days', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  await sendCheck({ type: 'post', measured_at: getTimeFromNow(-24 * 60) })

  await consolePage.getByRole('button', { name: 'Dates' }).click()
  await consolePage.getByRole('button', { name: 'Yesterday' }).click()

  await expect(getRows(consolePage)).toHaveText([/Post-drive/])
})

test('the notes filter shows only checks with that marker', async ({ consolePage, sendCheck }) => {
  await sendCheck({ lat: '35.6284', lng: '139.7387' })
  await sendCheck()

  await selectFilter(consolePage, 'Notes', 'No location')

  await expect(getRows(consolePage)).toHaveText([/No location/])
})

test('filters that match nothing offer to show all checks', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  await selectFilter(consolePage, 'Result', 'Detected')

  await consolePage.getByRole('button', { name: 'Show all checks' }).click()

  await expect(getRows(consolePage)).toHaveCount(1)
})

test('older checks are on the next page', async ({ consolePage, sendCheck }) => {
  await sendCheck({ type: 'post', measured_at: getTimeFromNow(-60) })
  await Promise.all(Array.from({ length: 25 }, () => sendCheck()))

  await consolePage.getByRole('button', { name: 'Next page' }).click()

  await expect(getRows(consolePage)).toHaveText([/Post-drive/])
})

test('the export holds only the filtered checks', async ({ consolePage, sendCheck }) => {
  await sendCheck()
  await sendCheck({ value_raw: '0.20' })
  await selectFilter(consolePage, 'Result', 'Detected')
  await expect(consolePage.getByRole('button', { name: 'Clear filters' })).toBeVisible()

  const [download] = await Promise.all([consolePage.waitForEvent('download'), consolePage.getByRole('link', { name: 'Export CSV' }).click()])

  const [, ...rows] = (await readFile(await download.path(), 'utf8')).trim().split('\n')
  expect(rows).toEqual([expect.stringContaining('0.200')])
})
