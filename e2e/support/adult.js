import { API_URL } from './addresses'

const KEYBOARD_HEIGHT_RATIO = 0.4

/** Finds the list row whose title is `title`. */
export const getRow = (page, title) => page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) })

export const scrollToTop = locator => locator.evaluate(element => element.scrollIntoView({ block: 'start' }))

/** Launches the app as `family` and passes the gate. */
export async function openHub ({ app, family, t }) {
  await app.open(family)
  await app.getButton(t('common.grownUps')).click()
  await app.passGate()
}

/** Sends the app to the background and back. */
export async function suspendAndResume (page) {
  for (const state of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, state)
  }
}

/** Captures with the viewport reduced to the height that a keyboard leaves. */
export async function captureWithKeyboard ({ page, capture }, input, name) {
  const viewport = page.viewportSize()
  await page.setViewportSize({ ...viewport, height: Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO)) })
  await page.evaluate(() => new Promise(resolve => window.requestAnimationFrame(() => window.requestAnimationFrame(resolve))))
  await input.evaluate(element => element.scrollIntoView({ block: 'center' }))
  await capture(name)
  await page.setViewportSize(viewport)
}

/** Replaces fields in the real reply to `GET path`, for states that take weeks or a failure to reach. */
export function patchReply (page, path, patch) {
  return page.route(`${API_URL}${path}`, async route => {
    if (route.request().method() !== 'GET') return route.fallback()
    const response = await route.fetch()
    await route.fulfill({ response, json: patch(await response.json()) })
  })
}

/** Holds the requests to `path`. The returned function answers them, and all later ones, with status 500. */
export async function holdRequests (page, path) {
  let failRequests
  const failure = new Promise(resolve => { failRequests = resolve })
  await page.route(`${API_URL}${path}`, route => failure.then(() => route.fulfill({ status: 500, json: {} })))
  return failRequests
}
