import { signInToApi } from '../support/api.mjs'
import { buildCheckPayload } from '../support/company.mjs'
import { test as baseTest, expect } from '../support/fixtures.mjs'
import { waitForMessage } from '../support/inbox.mjs'
import { findText, openTab, signInOnPhone, tapButton } from '../support/phone.mjs'

const test = baseTest.extend({
  /** The phone on the draft log that a pre-drive check created. Its start odometer is 5000. */
  logPhone: async ({ signedOutPhone: phone, company }, use) => {
    await company.updateSettings({ log_plan: true })
    const reservation = await company.addReservation({ startMinutes: 5, endMinutes: 120 })
    const driverApi = await signInToApi(company.driver.email)
    await driverApi.post('/checks', buildCheckPayload(await company.addStandaloneDetector(), { reservation_id: reservation.id }))
    await signInOnPhone(phone, company.driver.email)
    await openTab(phone, 'Logs')
    await tapButton(phone, /Hiace 2/)
    await use(phone)
  }
})

function getField ({ app }, name) {
  return app.getByRole('textbox', { name })
}

async function submitLog (phone, { endOdometer }) {
  await getField(phone, 'End (km)').fill(endOdometer)
  await tapButton(phone, 'Submit for approval')
}

async function getSubmittedLogs ({ adminApi }) {
  return (await adminApi.get('/admin/logs?status=submitted')).items
}

test('blocks a log whose end odometer is below its start', { tag: '@acceptance-9' }, async ({ logPhone: phone, company }) => {
  await expect(getField(phone, 'Start (km)')).toHaveValue('5,000')

  await submitLog(phone, { endOdometer: '4990' })

  await expect(findText(phone, 'Can’t be below the start odometer.')).toBeVisible()
  expect(await getSubmittedLogs(company)).toEqual([])
})

test('asks for a return time before submitting a take-home', { tag: '@acceptance-10' }, async ({ consolePage, logPhone: phone, company }) => {
  await phone.app.getByRole('switch', { name: 'Take vehicle home' }).click()
  await submitLog(phone, { endOdometer: '５，０８６' })
  await expect(findText(phone, 'Choose a return time.')).toBeVisible()

  await tapButton(phone, /^Return time/)
  await tapButton(phone, 'OK')
  await tapButton(phone, 'Submit for approval')

  await expect(findText(phone, 'Waiting for approval')).toBeVisible()
  await expect(consolePage.getByRole('link', { name: /Log approval/ })).toContainText('1')
  expect(await getSubmittedLogs(company)).toMatchObject([{ odo_end: 5086, take_home: true, take_home_return_at: expect.any(String) }])
})

test('lets the driver edit a log that the administrator returned', { tag: '@acceptance-11' }, async ({ logPhone: phone, consolePage, company }) => {
  await submitLog(phone, { endOdometer: '5086' })
  await consolePage.goto((await waitForMessage(company.administrator.email, /Driving log to approve/)).text.match(/http\S+/)[0])
  const logDrawer = consolePage.getByRole('dialog')

  await logDrawer.getByRole('textbox', { name: /Comment/ }).fill('Please add the customer’s name.')
  await logDrawer.getByRole('button', { name: /^Return/ }).click()

  await expect(findText(phone, 'Returned by Ken Sato')).toBeVisible()
  await expect(findText(phone, 'Please add the customer’s name.')).toBeVisible()
  await getField(phone, 'Destination').fill('Kawasaki warehouse')
  await tapButton(phone, 'Submit for approval')
  await expect.poll(() => getSubmittedLogs(company)).toMatchObject([{ destination: 'Kawasaki warehouse' }])
})
