import { signInToApi } from '../../support/api.mjs'
import { buildCheckPayload } from '../../support/company.mjs'
import { test as baseTest } from '../../support/fixtures.mjs'

export { expect } from '@playwright/test'

export const test = baseTest.extend({
  /** The HTTP client of the company's driver. */
  driverApi: async ({ company }, use) => use(await signInToApi(company.driver.email)),

  /** `sendCheck(overrides, api)` uploads a check, by default as the company's driver, and resolves to its record. */
  sendCheck: async ({ company, driverApi }, use) => {
    const detector = await company.addStandaloneDetector()
    await use((overrides, api = driverApi) => api.post('/checks', buildCheckPayload(detector, overrides)))
  }
})
