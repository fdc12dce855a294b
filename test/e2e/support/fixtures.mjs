import { test as baseTest } from '@playwright/test'

import { createCompany } from './company.mjs'
import { openConsole } from './console.mjs'
import { openPhone, signInOnPhone } from './phone.mjs'

export { expect } from '@playwright/test'

export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  company: async ({}, use) => use(await createCompany()),

  /** The Live dashboard, signed in as the company's administrator. */
  consolePage: async ({ context, company }, use) => use(await openConsole(await context.newPage(), company.administrator.email)),

  /** The preview at the sign-in screen: `app` locates inside the phone, `panel` inside the control panel. */
  signedOutPhone: async ({ page }, use) => use(await openPhone(page)),

  /** The preview on Home, signed in as the company's driver. */
  phone: async ({ signedOutPhone, company }, use) => {
    await signInOnPhone(signedOutPhone, company.driver.email)
    await use(signedOutPhone)
  },

  /** As `phone`, in a company that owns a standalone detector. */
  photoPhone: async ({ signedOutPhone, company }, use) => {
    await company.addStandaloneDetector()
    await signInOnPhone(signedOutPhone, company.driver.email)
    await use(signedOutPhone)
  }
})
