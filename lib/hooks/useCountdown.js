import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 1000

/** Counts the whole seconds until a deadline, which is a timestamp. `remainingSeconds` is 0 once it has passed. */
export const useCountdown = (getInitialDeadline = () => 0) => {
  const [deadline, setDeadline] = useState(getInitialDeadline)
  const [now, setNow] = useState(Date.now)
  const remainingSeconds = Math.max(0, Math.ceil((deadline - now) / 1000))
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [isRunning])

  const changeDeadline = (timestamp) => {
    setNow(Date.now())
    setDeadline(timestamp)
  }

  return { remainingSeconds, changeDeadline }
}
