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

/** @type {TokenStorage} */
export const secureTokenStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(CREDENTIALS_KEY)),
  save: credentials => SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY)
}
