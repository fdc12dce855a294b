import { blowIntoDetector, pairDetector, submitBluetoothCheck, takeFacePhoto, waitForOnlyCheck } from '../support/checkFlow.mjs'
import { expectPhotoToLoad, findCheckRows } from '../support/console.mjs'
import { expect, test } from '../support/fixtures.mjs'
import { waitForMessage } from '../support/inbox.mjs'
import { findText, tapButton } from '../support/phone.mjs'

test('asks a driver without detectors to add one', { tag: '@acceptance-1' }, async ({ phone }) => {
  await tapButton(phone, 'Start check')
  await expect(findText(phone, 'Add a detector first')).toBeVisible()

  await tapButton(phone, 'Go to Detectors')

  await expect(findText(phone, 'No detectors yet')).toBeVisible()
})

test('takes 0.20 mg/L from the detector to the driver, the console and the inbox', { tag: '@acceptance-4' }, async ({ consolePage, phone, company }) => {
  await pairDetector(phone)

  await blowIntoDetector(phone, '0.20')
  await takeFacePhoto(phone)

  await expect(findText(phone, 'Detected')).toBeVisible()
  await expect(findText(phone, 'Do not drive.')).toBeVisible()
  await expect(findText(phone, 'Your administrator has been notified.')).toBeVisible()
  const pinnedAlert = consolePage.getByRole('alert', { name: 'Alcohol detected: Aiko Mori' })
  await expect(pinnedAlert).toContainText('0.200')
  await pinnedAlert.getByRole('button', { name: 'View check' }).click()
  await expectPhotoToLoad(consolePage, 'Face photo')
  const message = await waitForMessage(company.administrator.email, /Alcohol detected/)
  expect(message.text).toContain('0.200 mg/L')
})

test('saves a check without a location when that permission is denied', { tag: '@acceptance-8' }, async ({ consolePage, phone, company }) => {
  await phone.panel.getByLabel('Location', { exact: true }).selectOption('Denied')
  await pairDetector(phone)

  await submitBluetoothCheck(phone)

  await expect(findCheckRows(consolePage, 'Aiko Mori')).toContainText('No location')
  expect(await waitForOnlyCheck(company)).toMatchObject({ lat: null, lng: null })
})

for (const model of ['BACtrack Mobile', 'Titan', 'AL88']) {
  test(`stores a reading of the ${model} protocol`, async ({ phone, company }) => {
    await pairDetector(phone, new RegExp(`^Pair .*${model}`))

    await blowIntoDetector(phone, '0.20')

    expect(await waitForOnlyCheck(company)).toMatchObject({ value_mg_l: '0.200', result: 'detected', method: 'ble' })
  })
}

test('continues the same check by photo after a lost connection', async ({ phone, company }) => {
  await pairDetector(phone)
  await phone.panel.getByLabel('Fault of BACtrack C8', { exact: true }).selectOption('connection_lost')
  await blowIntoDetector(phone, '0.00')
  await expect(findText(phone, 'Connection lost, try again')).toBeVisible()

  await phone.panel.getByLabel('Text on the display').fill('0.000')
  await tapButton(phone, 'Use photo instead')
  await tapButton(phone, 'Take photo')
  await tapButton(phone, 'This matches the display')
  await takeFacePhoto(phone)
  await tapButton(phone, 'Submit check')

  expect(await waitForOnlyCheck(company)).toMatchObject({ method: 'ocr', detector: { kind: 'ble' } })
})
