import { getTimeFromNow } from '../support/company.mjs'
import { expect, test } from './support/fixtures.mjs'
import { openPage } from './support/pages.mjs'

function getMiss (page) {
  return page.getByRole('article', { name: 'Pre-drive check missed: Aiko Mori' })
}

// The reservation's pre-check window closed 25 minutes ago.
test.beforeEach(async ({ consolePage, company }) => {
  await openPage(consolePage, 'Missed checks')
  await company.addReservation({ startMinutes: -40, endMinutes: 80 })
  await expect(getMiss(consolePage)).toBeVisible()
})

test('the navigation counts the misses to review', async ({ consolePage }) => {
  await expect(consolePage.getByRole('link', { name: 'Missed checks, 1 waiting' })).toBeVisible()
})

test('a check after the window is shown beside the miss', async ({ consolePage, sendCheck }) => {
  await sendCheck()

  await expect(getMiss(consolePage)).toContainText(/\d+ min after the window closed/)
})

test('a late upload from inside the window moves the miss to the history as resolved', async ({ consolePage, sendCheck }) => {
  await sendCheck({ measured_at: getTimeFromNow(-45) })
  await expect(consolePage.getByText('Nothing to review')).toBeVisible()

  await consolePage.getByText('History', { exact: true }).click()

  await expect(getMiss(consolePage)).toContainText(/In the window, received \d+ min later.*Resolved/)
})

test('an acknowledged miss keeps its notes in the history', async ({ consolePage }) => {
  await getMiss(consolePage).getByRole('button', { name: 'Acknowledge' }).click()
  await consolePage.getByRole('dialog').getByLabel('Notes').fill('The trip was called off.')
  await consolePage.getByRole('dialog').getByRole('button', { name: 'Acknowledge' }).click()
  await expect(consolePage.getByText('Nothing to review')).toBeVisible()

  await consolePage.getByText('History', { exact: true }).click()

  await expect(getMiss(consolePage)).toContainText('Acknowledged by Ken Sato: The trip was called off.')
})
