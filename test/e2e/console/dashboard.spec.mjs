import { signInToApi } from '../support/api.mjs'
import { expect, test } from './support/fixtures.mjs'

function getCheckRows (page) {
  return page.getByRole('table', { name: 'Today’s checks' }).locator('tbody').getByRole('row')
}

test('a check appears in the list and the totals without a reload', async ({ consolePage, sendCheck }) => {
  await expect(consolePage.getByText('No checks yet today')).toBeVisible()

  await sendCheck()

  await expect(getCheckRows(consolePage)).toContainText(['Aiko Mori'])
  await expect(consolePage.getByRole('link', { name: 'Checks today' })).toContainText('1 pre-drive, 0 post-drive')
})

test('search narrows the checks to one driver', async ({ consolePage, company, sendCheck }) => {
  const otherDriver = await company.addDriver('Daichi Ono')
  await sendCheck()
  await sendCheck({}, await signInToApi(otherDriver.email))
  await expect(getCheckRows(consolePage)).toHaveCount(2)

  await consolePage.getByRole('searchbox').fill(' daichi')

  await expect(getCheckRows(consolePage)).toHaveText([/Daichi Ono/])
})

test('the timeline shows a reservation as checked once its pre-check arrives', async ({ consolePage, company, sendCheck }) => {
  const reservation = await company.addReservation({ startMinutes: 20, endMinutes: 140 })
  const timeline = consolePage.getByRole('region', { name: 'Vehicle timeline' })
  await expect(timeline.getByRole('button', { name: 'Aiko Mori, Hiace 2: Check due' })).toBeVisible()

  await sendCheck({ reservation_id: reservation.id })

  await expect(timeline.getByRole('button', { name: 'Aiko Mori, Hiace 2: Checked' })).toBeVisible()
})

test('the timeline marks driving without a check', async ({ consolePage, company }) => {
  await company.addReservation({ startMinutes: -30, endMinutes: 90 })

  await expect(consolePage.getByRole('button', { name: /No pre-check.*Driving without a check/ })).toBeVisible()
})
