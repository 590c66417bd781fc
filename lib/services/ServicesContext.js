import { createContext, useContext } from 'react'

/**
 * The adapters that an entry passes to the app.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {typeof fetch} fetch
 * @property {typeof WebSocket} WebSocket
 * @property {import('./tokenStorage').TokenStorage} tokenStorage
 * @property {object} speechEngine
 * @property {{ isOnline: () => boolean, subscribe: (listener: () => void) => () => void }} network
 * @property {import('./billingStore').BillingStore} billingStore
 * @property {(content: { url: string, title: string }) => Promise<unknown>} share
 * @property {(url: string) => Promise<unknown>} openUrl
 */

export const ServicesContext = createContext(null)

/** @returns {Services} */
export function useServices () {
  return useContext(ServicesContext)
}
