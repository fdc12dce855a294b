import { pairDetector, submitBluetoothCheck, submitPhotoCheck, waitForOnlyCheck } from '../support/checkFlow.mjs'
import { findCheckRows } from '../support/console.mjs'
import { expect, test } from '../support/fixtures.mjs'
import { findText, openTab, restartApp, setAirplaneMode, tapButton } from '../support/phone.mjs'

/** Submits a check in airplane mode, reconnects, and returns once History shows it as sent. */
async function submitOfflineAndReconnect (phone, submitCheck) {
  await setAirplaneMode(phone, true)
  await submitCheck(phone)
  await openTab(phone, 'History')
  await expect(findText(phone, 'Queued')).toBeVisible()

  const reconnectedAtMs = Date.now()
  await setAirplaneMode(phone, false)
  await expect(findText(phone, 'Sent')).toBeVisible()
  return reconnectedAtMs
}

async function waitForCachedDetector (phone) {
  await openTab(phone, 'Detectors')
  await expect(findText(phone, 'Tanita EA-100')).toBeVisible()
  await openTab(phone, 'Home')
}

test('sends a queued photo check with its original time', { tag: '@acceptance-5' }, async ({ consolePage, photoPhone: phone, company }) => {
  await waitForCachedDetector(phone)

  const reconnectedAtMs = await submitOfflineAndReconnect(phone, submitPhotoCheck)

  const check = await waitForOnlyCheck(company)
  expect(Date.parse(check.measured_at)).toBeLessThan(reconnectedAtMs)
  expect(check).toMatchObject({ meter_photo_key: expect.any(String), face_photo_key: expect.any(String) })
  await expect(findCheckRows(consolePage, 'Aiko Mori')).toBeVisible()
})

test('sends a queued Bluetooth check with its original time', { tag: '@acceptance-5' }, async ({ phone, company }) => {
  await pairDetector(phone)

  const reconnectedAtMs = await submitOfflineAndReconnect(phone, submitBluetoothCheck)

  expect(Date.parse((await waitForOnlyCheck(company)).measured_at)).toBeLessThan(reconnectedAtMs)
})

test('blocks sign-out while a check is queued', { tag: '@acceptance-6' }, async ({ photoPhone: phone }) => {
  await waitForCachedDetector(phone)
  await setAirplaneMode(phone, true)
  await submitPhotoCheck(phone)

  await tapButton(phone, 'Settings')
  await tapButton(phone, 'Sign out')

  await expect(findText(phone, 'You can’t sign out yet')).toBeVisible()
  await restartApp(phone)
  await expect(findText(phone, '1 check not sent')).toBeVisible()
})

test('runs a whole check after a cold start without a network', async ({ photoPhone: phone, company }) => {
  await waitForCachedDetector(phone)
  await setAirplaneMode(phone, true)
  await restartApp(phone)

  await submitPhotoCheck(phone)
  await restartApp(phone)
  await setAirplaneMode(phone, false)

  await expect(findText(phone, 'All checks sent')).toBeVisible()
  expect(await waitForOnlyCheck(company)).toMatchObject({ face_photo_key: expect.any(String) })
})
