import path from 'node:path'
import { test as base, expect } from '@playwright/test'
import { createInstance } from 'i18next'
import { resources } from '../../lib/i18n/resources'
import { createAppDriver } from './app'
import { createFamily } from './family'
import { createReadingDriver } from './reading'

export { expect }
export { API_URL } from './addresses'
export { ADULT_BIRTH_YEAR, createEmail, SIGN_IN_CODE } from './family'

// Chromium logs each refused request itself. The app handles those.
const BROWSER_NETWORK_MESSAGE = /^(Failed to load resource|WebSocket connection to)/

export const test = base.extend({
  language: ['en-US', { option: true }],
  profileDefaults: [{}, { option: true }],

  t: async ({ language }, provide) => {
    await provide(await createInstance().init({ lng: language, fallbackLng: 'en-US', resources, interpolation: { escapeValue: false } }))
  },

  /** An account without a subscription, a stored birth year or a profile. */
  newFamily: async ({ language, profileDefaults }, provide) => {
    await provide(await createFamily({ language, profileDefaults }))
  },

  /** An account on an active Family plan, with a stored birth year and no profile. */
  family: async ({ newFamily }, provide) => {
    await newFamily.setSubscription()
    await newFamily.addAdultBirthYear()
    await provide(newFamily)
  },

  /** Drives the preview, and fails the test if the app logs a warning or an error. */
  app: async ({ page, t }, provide) => {
    const problems = []
    page.on('pageerror', error => problems.push(error.message))
    page.on('console', message => {
      const isProblem = ['warning', 'error'].includes(message.type()) && !BROWSER_NETWORK_MESSAGE.test(message.text())
      if (isProblem) problems.push(message.text())
    })
    await provide(await createAppDriver(page, t))
    expect(problems).toEqual([])
  },

  reading: async ({ page, app, t }, provide) => {
    await provide(createReadingDriver(page, app, t))
  },

  /** Saves a screenshot as captures/<size>-<variant>/<name>.png. */
  capture: async ({ page }, provide, testInfo) => {
    await provide(async name => {
      await page.evaluate(() => Promise.allSettled([document.fonts.ready, ...[...document.images].map(image => image.decode())]))
      // The longest entrance animation, the progress ring, takes 600 ms.
      await page.waitForTimeout(700)
      await page.screenshot({ path: path.join('captures', testInfo.project.name.replace('capture-', ''), `${name}.png`) })
    })
  }
})
