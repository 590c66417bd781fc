import * as SecureStore from 'expo-secure-store'

/**
 * @typedef {{ token: string, accountId: string }} Credentials
 *
 * @typedef {object} TokenStorage
 * @property {() => Promise<Credentials | null>} load
 * @property {(credentials: Credentials) => Promise<void>} save
 * @property {() => Promise<void>} clear
 */

const CREDENTIALS_KEY = 'storytrail.credentials'
// Keeps the token out of backups that are restored on another iOS device.
const SAVE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** @type {TokenStorage} */
export const secureTokenStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(CREDENTIALS_KEY)),
  save: credentials => SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), SAVE_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY)
}
