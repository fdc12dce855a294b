import { createCompany } from '../support/company.mjs'
import { openConsole } from '../support/console.mjs'
import { receiveSignInCode } from '../support/inbox.mjs'
import { testStack } from '../support/testStack.mjs'
import { expect, test } from './support/fixtures.mjs'

function requestCode (page, email, typedEmail = email) {
  return receiveSignInCode(email, async () => {
    await page.getByLabel('E-mail address').fill(typedEmail)
    await page.getByRole('button', { name: 'Send code' }).click()
  })
}

async function submitCode (page, code) {
  await page.getByLabel('Code').fill(code)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

test('a link to a check opens that check after sign-in', async ({ page, company, sendCheck }) => {
  const check = await sendCheck()
  await page.goto(`${testStack.urls.console}checks?check=${check.id}`)

  await submitCode(page, await requestCode(page, company.administrator.email))

  await expect(page.getByRole('dialog', { name: 'Pre-drive check: Aiko Mori' })).toBeVisible()
})

test('an address in capitals and a code in full-width digits are accepted', async ({ page, company }) => {
  const { email } = company.administrator
  await page.goto(testStack.urls.console)
  const code = await requestCode(page, email, ` ${email.toUpperCase()} `)

  await submitCode(page, code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]))

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible()
})

test('a wrong code shows "Code incorrect"', async ({ page, company }) => {
  await page.goto(testStack.urls.console)
  const code = await requestCode(page, company.administrator.email)

  await submitCode(page, code === '000000' ? '111111' : '000000')

  await expect(page.getByRole('alert')).toHaveText('Code incorrect')
})

test('a driver is told that the console is for administrators', async ({ page, company }) => {
  await page.goto(testStack.urls.console)

  await submitCode(page, await requestCode(page, company.driver.email))

  await expect(page.getByRole('alert')).toContainText('administrators')
})

test('signing in offline shows "Connect to sign in"', async ({ page, context }) => {
  await page.goto(testStack.urls.console)
  await page.getByLabel('E-mail address').fill('ken@example.com')
  await context.setOffline(true)

  await page.getByRole('button', { name: 'Send code' }).click()

  await expect(page.getByRole('alert')).toHaveText('Connect to sign in')
})

test('signing out lasts through a reload', async ({ consolePage }) => {
  await consolePage.getByRole('button', { name: 'Account: Ken Sato' }).click()
  await consolePage.getByRole('menuitem', { name: 'Sign out' }).click()
  await expect(consolePage.getByLabel('E-mail address')).toBeVisible()

  await consolePage.reload()

  await expect(consolePage.getByLabel('E-mail address')).toBeVisible()
})

test('an ended session leads back to sign-in and says so', async ({ consolePage, context, sendCheck }) => {
  await context.clearCookies()

  await sendCheck()

  await expect(consolePage.getByLabel('E-mail address')).toBeVisible()
  await expect(consolePage.getByRole('alert')).toContainText('You’ve been signed out')
})

test('a tab follows a sign-in to another organization made in another tab', async ({ consolePage, context, company, sendCheck }) => {
  await sendCheck({ value_raw: '0.20' })
  const otherCompany = await createCompany()
  await openConsole(await context.newPage(), otherCompany.administrator.email)

  // The first tab's connection still belongs to the first organization, whose events make it load its user again.
  await company.updateSettings({ name: 'Minato Freight' })
  await expect(consolePage.getByText('No checks yet today')).toBeVisible()
  await otherCompany.addReservation({ startMinutes: 20, endMinutes: 80 })

  await expect(consolePage.getByRole('button', { name: 'Aiko Mori, Hiace 2: Check due' })).toBeVisible()
})
