import { useCountdown } from '../hooks/useCountdown'
import { useLocalStore } from '../hooks/useLocalStore'
import { addFailure, getLockDeadline, INITIAL_ATTEMPTS } from './gateRules'

const STORAGE_KEY = 'adultGate/attempts'

/** Counts wrong years on the device. `lockSeconds` counts down once a second and is 0 without a lock. */
export const useGateLock = () => {
  const localStore = useLocalStore()
  const getAttempts = () => localStore.get(STORAGE_KEY) ?? INITIAL_ATTEMPTS
  const { remainingSeconds, changeDeadline } = useCountdown(() => getLockDeadline(getAttempts(), Date.now()))

  const recordFailure = () => {
    const attempts = addFailure(getAttempts(), Date.now())
    localStore.set(STORAGE_KEY, attempts)
    changeDeadline(attempts.lockedUntil)
  }

  return { lockSeconds: remainingSeconds, recordFailure, clearFailures: () => localStore.remove(STORAGE_KEY) }
}
