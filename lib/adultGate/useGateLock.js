import { useEffect, useState } from 'react'
import { useLocalStore } from '../hooks/useLocalStore'
import { addFailure, clampLock, INITIAL_ATTEMPTS } from './gateRules'

const STORAGE_KEY = 'adultGate/attempts'

/** Counts wrong years on the device. `lockSeconds` counts down once a second and is 0 without a lock. */
export const useGateLock = () => {
  const localStore = useLocalStore()
  const [now, setNow] = useState(Date.now)
  const [attempts, setAttempts] = useState(() => clampLock(localStore.get(STORAGE_KEY) ?? INITIAL_ATTEMPTS, now))
  const lockSeconds = Math.max(0, Math.ceil((attempts.lockedUntil - now) / 1000))
  const isLocked = lockSeconds > 0

  useEffect(() => {
    if (!isLocked) return
    const interval = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(interval)
  }, [isLocked])

  const recordFailure = () => {
    const failedAt = Date.now()
    const nextAttempts = addFailure(attempts, failedAt)
    localStore.set(STORAGE_KEY, nextAttempts)
    setAttempts(nextAttempts)
    setNow(failedAt)
  }

  return { lockSeconds, recordFailure, clearFailures: () => localStore.remove(STORAGE_KEY) }
}
