import { API_URL, APP_URL } from './addresses'
import { ADULT_BIRTH_YEAR } from './family'

// Where the preview's token storage keeps the credentials.
export const CREDENTIALS_KEY = 'storytrail.credentials'

/** Returns the actions on the browser preview that many flows share. */
export async function createAppDriver (page, t) {
  let isOffline = false

  // The browser's own offline mode would also block the preview's files, which a phone has on disk.
  await page.route(`${API_URL}/**`, route => isOffline ? route.abort('internetdisconnected') : route.fallback())
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { get: () => !window.sessionStorage.getItem('isOffline') })
  })
  // An edit under `npm run dev` must not reload the page during a flow.
  await page.routeWebSocket(/\/(hot|message)$/, () => {})

  /** Launches the app on a device with no data, signed in as `family` if that is given. */
  async function open (family) {
    const localStorage = family ? [{ name: CREDENTIALS_KEY, value: JSON.stringify(family.credentials) }] : []
    await page.context().setStorageState({ cookies: [], origins: [{ origin: APP_URL, localStorage }] })
    await page.goto('/')
  }

  async function setOffline (value) {
    isOffline = value
    await page.evaluate(value => {
      window.sessionStorage.setItem('isOffline', value ? 'true' : '')
      window.dispatchEvent(new Event(value ? 'offline' : 'online'))
      navigator.connection.dispatchEvent(new Event('change'))
    }, value)
  }

  /** Finds a visible button. Screens lower in the stack stay in the page, hidden. */
  function getButton (name) {
    return page.getByRole('button', { name, exact: true })
  }

  function getText (text, options) {
    return page.getByText(text, options).filter({ visible: true })
  }

  async function passGate () {
    for (const digit of String(ADULT_BIRTH_YEAR)) await getButton(digit).click()
    await getButton(t('common.continue')).click()
  }

  return { open, setOffline, getButton, getText, passGate }
}
