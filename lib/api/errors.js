/** A failed request or store call. `code` is stable, and `errors.<code>` is its translation key. */
export class ApiError extends Error {
  constructor (code, { status = null, retryAfterSeconds, cause } = {}) {
    super(`Request failed with code ${code} and status ${status}`, { cause })
    this.name = 'ApiError'
    this.code = code
    this.status = status
    this.retryAfterSeconds = retryAfterSeconds
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

/** True when the device is offline, the server or the story generator is unreachable, or the request timed out. */
export const isOfflineError = error => error?.code === 'offline'

export const isPaymentRequiredError = error => error?.status === 402

/** True when the API rejected the request itself, so that repeating it cannot succeed. */
export function isRefusal ({ code, status }) {
  return status >= 400 && status < 500 && code !== 'server_error' && !RETRYABLE_CLIENT_STATUSES.includes(status)
}
