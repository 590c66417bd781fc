import { useEffect, useState } from 'react'

/** Counts down the lock on an email address. `lockFromError` starts it if the error is `email_locked`. */
export const useLockout = () => {
  const [lockedUntil, setLockedUntil] = useState(0)
  const [now, setNow] = useState(0)
  const remainingSeconds = Math.max(0, Math.ceil((lockedUntil - now) / 1000))
  const isLocked = remainingSeconds > 0

  useEffect(() => {
    if (!isLocked) return
    const interval = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(interval)
  }, [isLocked])

  const lockFromError = error => {
    if (!isLockoutError(error)) return
    const lockedAt = Date.now()
    setNow(lockedAt)
    setLockedUntil(lockedAt + error.retryAfterSeconds * 1000)
  }

  return { isLocked, remainingSeconds, lockFromError, clearLock: () => setLockedUntil(0) }
}

export const isLockoutError = error => error?.code === 'email_locked' && error.retryAfterSeconds > 0
