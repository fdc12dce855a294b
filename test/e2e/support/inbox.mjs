import { expect } from '@playwright/test'

import { findSignInCode } from '../../../dev/inbox.mjs'
import { testStack } from './testStack.mjs'

/** Returns the messages that were sent to `address`, newest first. */
export async function getMessagesTo (address) {
  const response = await fetch(`${testStack.urls.inbox}/api/email`)
  const messages = await response.json()
  return messages.filter(message => message.to.some(recipient => recipient.address === address)).reverse()
}

/** Waits for a message to `address` whose subject matches `subjectPattern`, and returns it. */
export async function waitForMessage (address, subjectPattern, timeoutMs) {
  const findMessage = async () => (await getMessagesTo(address)).find(message => subjectPattern.test(message.subject))
  await expect.poll(findMessage, { message: `e-mail to ${address} matching ${subjectPattern}`, timeout: timeoutMs }).toBeDefined()
  return findMessage()
}

/** Runs `requestCode` and returns the sign-in code that it caused to be sent to `address`. */
export async function receiveSignInCode (address, requestCode) {
  const getCodes = async () => (await getMessagesTo(address)).map(findSignInCode).filter(Boolean)
  const previousCount = (await getCodes()).length
  await requestCode()
  await expect.poll(async () => (await getCodes()).length, `sign-in code for ${address}`).toBeGreaterThan(previousCount)
  return (await getCodes())[0]
}
