import { expect } from '@playwright/test'

import { findText, openTab, tapButton } from './phone.mjs'

/** Pairs the simulated detector whose pair button matches `pairButtonName`, and returns to Home. */
export async function pairDetector (phone, pairButtonName = /^Pair BACtrack C6.*0001/) {
  await phone.panel.getByRole('switch', { name: 'Fast detectors' }).check()
  await openTab(phone, 'Detectors')
  await tapButton(phone, 'Add detector')
  await tapButton(phone, /^Bluetooth detector/)
  await tapButton(phone, 'Continue')
  await tapButton(phone, pairButtonName)
  await tapButton(phone, 'Save detector')
  await openTab(phone, 'Home')
}

/** From Home, blows `valueMgL` into the paired detector and stops at Face photo. */
export async function blowIntoDetector (phone, valueMgL) {
  await phone.panel.getByLabel('Next reading (mg/L)').fill(valueMgL)
  await tapButton(phone, 'Start check')
  await tapButton(phone, 'Connect and measure')
}

/** From Home, photographs a display that shows `displayText` and stops at the value that was read. */
export async function photographDisplay (phone, displayText) {
  await phone.panel.getByLabel('Text on the display').fill(displayText)
  await tapButton(phone, 'Start check')
  await tapButton(phone, 'Photograph the display')
  await tapButton(phone, 'Take photo')
}

export async function correctValue (phone, typedValue) {
  await tapButton(phone, 'Correct the value')
  await phone.app.getByRole('textbox', { name: /Value on the display/ }).fill(typedValue)
  await tapButton(phone, 'Use this value')
}

export async function takeFacePhoto (phone) {
  await expect(findText(phone, 'Take a photo of your face')).toBeVisible()
  await tapButton(phone, 'Take photo')
}

/** Runs and submits a whole not-detected check with the paired Bluetooth detector. */
export async function submitBluetoothCheck (phone) {
  await blowIntoDetector(phone, '0.00')
  await takeFacePhoto(phone)
  await tapButton(phone, 'Submit check')
  await tapButton(phone, 'Done')
}

/** Runs and submits a whole not-detected check with a standalone detector. */
export async function submitPhotoCheck (phone) {
  await photographDisplay(phone, '0.00')
  await tapButton(phone, 'This matches the display')
  await takeFacePhoto(phone)
  await tapButton(phone, 'Submit check')
  await tapButton(phone, 'Done')
}

/** Waits until the organization has exactly one check, and returns it. */
export async function waitForOnlyCheck ({ adminApi }) {
  const getChecks = async () => (await adminApi.get('/admin/checks')).items
  await expect.poll(getChecks).toHaveLength(1)
  return (await getChecks())[0]
}
