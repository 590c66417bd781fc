import createClient from 'openapi-fetch'
import { ApiError } from './errors'

/** @typedef {import('./schema').paths} Paths */
/** @typedef {(route: keyof Paths, options?: { path?: object, query?: object, body?: object }) => Promise<any>} SendRequest */

const REQUEST_TIMEOUT_MS = 30_000
const GATEWAY_STATUSES = [502, 503, 504]

function getErrorCode (status, body) {
  if (body?.code === 'generator_unavailable') return 'offline'
  // A reply without a code comes from a proxy or a captive portal, not from the API.
  return body?.code ?? (GATEWAY_STATUSES.includes(status) ? 'offline' : 'server_error')
}

/**
 * Each method resolves with the response body, or rejects with an `ApiError`.
 *
 * @returns {Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>}
 */
export function createApiClient ({ apiUrl, fetch, token, onUnauthorized }) {
  /** @type {import('openapi-fetch').Client<Paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch, headers: token ? { Authorization: `Bearer ${token}` } : {} })

  const createMethod = method => async (route, { path, query, body } = {}) => {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
    const { data, error, response } = await client.request(method, route, { params: { path, query }, body, signal: controller.signal })
      .catch(cause => { throw new ApiError('offline', { cause }) })
      .finally(() => clearTimeout(timer))
    if (response.ok) return data

    const code = getErrorCode(response.status, error)
    if (code === 'unauthorized') onUnauthorized?.()
    throw new ApiError(code, { status: response.status, retryAfterSeconds: error?.retryAfterSeconds })
  }

  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map(method => [method, createMethod(method)]))
}
