import { useCountdown } from '../../hooks/useCountdown'

/** Counts down the lock on an email address. `lockFromError` starts it if the error is `email_locked`. */
export const useLockout = () => {
  const { remainingSeconds, changeDeadline } = useCountdown()

  const lockFromError = error => {
    if (isLockoutError(error)) changeDeadline(Date.now() + error.retryAfterSeconds * 1000)
  }

  return { isLocked: remainingSeconds > 0, remainingSeconds, lockFromError, clearLock: () => changeDeadline(0) }
}

export const isLockoutError = error => error?.code === 'email_locked' && error.retryAfterSeconds > 0
