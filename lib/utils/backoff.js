const BASE_DELAY_MS = 1000
const MAX_DELAY_MS = 60_000

/** Returns an exponential delay in milliseconds. Jitter keeps devices from retrying together after an outage. */
export function calculateBackoffDelay (failureCount) {
  const maxDelay = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS)
  return maxDelay * (0.5 + Math.random() / 2)
}
