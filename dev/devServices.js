import { createDeviceServices } from '../lib/services/deviceServices'
import { createFakeBillingStore } from './fakeBillingStore'
import { createDevSpeechEngine } from './speechEngine'

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000'
// The API runs on the machine that serves the bundle. On a phone, @expo/metro-runtime sets `location` to Metro's address.
const API_URL = `http://${window.location.hostname}:${API_PORT}`
const CREDENTIALS_KEY = 'storytrail.credentials'

export const isBrowser = typeof document !== 'undefined'

/** Stand-ins for what the browser preview lacks. */
function createBrowserServices () {
  const { localStorage } = window
  return {
    tokenStorage: {
      load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
      save: async credentials => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
      clear: async () => localStorage.removeItem(CREDENTIALS_KEY)
    },
    speechEngine: createDevSpeechEngine(),
    share: async ({ url }) => window.open(url)
  }
}

export function createDevServices () {
  const services = { ...createDeviceServices({ apiUrl: API_URL }), ...(isBrowser && createBrowserServices()) }
  const billingStore = createFakeBillingStore(services)

  async function fetchUnlessTimedOut (request) {
    if (billingStore.mode.get() === 'timeout' && request.url.endsWith('/purchases')) throw new TypeError('Simulated timeout of POST /purchases')
    return fetch(request)
  }

  return { ...services, billingStore, fetch: fetchUnlessTimedOut }
}
