import { getTimeFromNow } from '../support/company.mjs'
import { expect, test } from './support/fixtures.mjs'
import { openPage, reloadDashboard } from './support/pages.mjs'

const DETECTED = { value_raw: '0.20' }

function getPinnedDetection (page) {
  return page.getByRole('alert', { name: 'Alcohol detected: Aiko Mori' })
}

async function openAcknowledgement (page) {
  await getPinnedDetection(page).getByRole('button', { name: 'Acknowledge' }).click()
  const dialog = page.getByRole('dialog')
  await dialog.getByRole('radio', { name: 'Phone call' }).check()
  return dialog
}

/** Reloads `page` with the title of each browser notification, and 'sound' for each sound, recorded in `window.announcements`. */
async function recordAnnouncements (page) {
  await page.addInitScript(() => {
    window.announcements = []
    window.Notification = class {
      static permission = 'granted'
      constructor (title) { window.announcements.push(title) }
    }
    window.OscillatorNode.prototype.start = function () {
      window.announcements.push('sound')
      window.AudioScheduledSourceNode.prototype.start.call(this)
    }
  })
  await reloadDashboard(page)
  return () => page.evaluate(() => window.announcements)
}

test('a detection is pinned with its value', async ({ consolePage, sendCheck }) => {
  await sendCheck(DETECTED)

  await expect(getPinnedDetection(consolePage)).toContainText('0.200 mg/L')
})

test('a detection from an earlier day stays pinned', async ({ consolePage, sendCheck }) => {
  await sendCheck({ ...DETECTED, measured_at: getTimeFromNow(-24 * 60) })

  await expect(getPinnedDetection(consolePage)).toBeVisible()
})

test('a downward correction is pinned with the value first read', async ({ consolePage, sendCheck }) => {
  await sendCheck({ ocr_corrected: true, ocr_recognized_value: '0.15' })

  await expect(consolePage.getByRole('alert', { name: 'Reading corrected downward: Aiko Mori' })).toContainText('First read as 0.15 mg/L, changed to 0.00 mg/L')
})

test('a take-home that collides with a later reservation is pinned', async ({ consolePage, company, driverApi, sendCheck }) => {
  await company.updateSettings({ log_plan: true })
  const laterDriver = await company.addDriver('Daichi Ono')
  const reservation = await company.addReservation({ startMinutes: 10, endMinutes: 60 })
  await company.addReservation({ startMinutes: 120, endMinutes: 180, driverId: laterDriver.id })
  await sendCheck({ reservation_id: reservation.id })
  const { items: [log] } = await driverApi.get('/logs')

  await driverApi.put(`/logs/${log.id}`, { ...log, take_home: true, take_home_return_at: getTimeFromNow(240) })

  await expect(consolePage.getByRole('alert', { name: 'Vehicle taken home: Hiace 2' })).toContainText('Daichi Ono’s reservation')
})

test('a detection plays the sound and shows a browser notification', async ({ consolePage, sendCheck }) => {
  const getAnnouncements = await recordAnnouncements(consolePage)

  await sendCheck(DETECTED)

  await expect.poll(getAnnouncements).toEqual(['sound', 'Alcohol detected: Aiko Mori'])
})

test('the sound stays off after a reload once it is switched off', async ({ consolePage, sendCheck }) => {
  await consolePage.getByRole('button', { name: 'Sound and notifications' }).click()
  await consolePage.getByRole('switch').uncheck()
  const getAnnouncements = await recordAnnouncements(consolePage)

  await sendCheck(DETECTED)

  await expect.poll(getAnnouncements).toEqual(['Alcohol detected: Aiko Mori'])
})

test('a detection shows as a banner on other pages', async ({ consolePage, sendCheck }) => {
  await openPage(consolePage, 'Check records')

  await sendCheck(DETECTED)

  await expect(consolePage.getByRole('alert')).toContainText('Alcohol detected: Aiko Mori')
})

test('a detection shows as a banner while the dashboard is scrolled down, and Review leads to it', async ({ consolePage, sendCheck }) => {
  await consolePage.setViewportSize({ width: 1440, height: 400 })
  await consolePage.getByText('No checks yet today').scrollIntoViewIfNeeded()
  await sendCheck(DETECTED)
  const reviewLink = consolePage.getByRole('link', { name: 'Review' })
  await expect(reviewLink).toBeInViewport()

  await reviewLink.click()

  await expect(getPinnedDetection(consolePage)).toBeInViewport()
})

test('a detection shows in the title of the tab', async ({ consolePage, sendCheck }) => {
  await sendCheck(DETECTED)

  await expect(consolePage).toHaveTitle('⚠ Alcohol detected · Live dashboard · Clearstart')
})

test('open alerts beyond the first page are mentioned', async ({ consolePage, sendCheck }) => {
  await consolePage.route('**/admin/alerts?*', route => route.continue({ url: route.request().url().replace('limit=100', 'limit=1') }))

  await sendCheck(DETECTED)
  await sendCheck(DETECTED)

  await expect(consolePage.getByText('Older alerts are open too')).toBeVisible()
})

test('acknowledging a detection requires instructions', async ({ consolePage, sendCheck }) => {
  await sendCheck(DETECTED)
  const dialog = await openAcknowledgement(consolePage)

  await dialog.getByRole('button', { name: 'Acknowledge' }).click()

  await expect(dialog.getByText('Enter what you told the driver')).toBeVisible()
})

test('acknowledging a detection unpins it and records the instructions', async ({ consolePage, company, sendCheck }) => {
  const check = await sendCheck(DETECTED)
  const dialog = await openAcknowledgement(consolePage)
  await dialog.getByLabel('Instructions to the driver').fill('Do not drive today.')

  await dialog.getByRole('button', { name: 'Acknowledge' }).click()

  await expect(getPinnedDetection(consolePage)).toBeHidden()
  const { confirmations } = await company.adminApi.get(`/admin/checks/${check.id}`)
  expect(confirmations).toMatchObject([{ method: 'phone_call', instructions: 'Do not drive today.' }])
})

test('a failed acknowledgement says why and keeps the instructions', async ({ consolePage, sendCheck }) => {
  await sendCheck(DETECTED)
  const dialog = await openAcknowledgement(consolePage)
  await dialog.getByLabel('Instructions to the driver').fill('Do not drive today.')
  await consolePage.route('**/acknowledge', route => route.abort())

  await dialog.getByRole('button', { name: 'Acknowledge' }).click()

  await expect(dialog.getByRole('alert')).toContainText('can’t be reached')
  await expect(dialog.getByLabel('Instructions to the driver')).toHaveValue('Do not drive today.')
})

test('closing the acknowledgement asks before discarding the instructions', async ({ consolePage, sendCheck }) => {
  await sendCheck(DETECTED)
  const dialog = await openAcknowledgement(consolePage)
  await dialog.getByLabel('Instructions to the driver').fill('Do not drive today.')

  await dialog.getByRole('button', { name: 'Close' }).click()
  await consolePage.getByRole('button', { name: 'Keep editing' }).click()

  await expect(dialog.getByLabel('Instructions to the driver')).toHaveValue('Do not drive today.')
})
