export const YEAR_LENGTH = 4
const MIN_ADULT_AGE = 18
const MAX_ADULT_AGE = 100
const MAX_FAILURE_COUNT = 3
const LOCK_DURATION_MS = 60_000

export const INITIAL_ATTEMPTS = { failureCount: 0, lockedUntil: 0 }

/** Returns whether `year` gives an age of 18 to 100 in the calendar year of the timestamp `now`. */
export const isAdultBirthYear = (year, now) => {
  const age = new Date(now).getFullYear() - year
  return age >= MIN_ADULT_AGE && age <= MAX_ADULT_AGE
}

/** Returns `attempts` after one more wrong year. The third starts the lock and resets the count. */
export const addFailure = (attempts, now) => {
  const failureCount = attempts.failureCount + 1
  return failureCount < MAX_FAILURE_COUNT
    ? { failureCount, lockedUntil: 0 }
    : { failureCount: 0, lockedUntil: now + LOCK_DURATION_MS }
}

/** Returns when the lock ends: at most `LOCK_DURATION_MS` after `now`, since the device's clock may have moved back. */
export const getLockDeadline = (attempts, now) => Math.min(attempts.lockedUntil, now + LOCK_DURATION_MS)
