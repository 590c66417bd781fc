import { useEffect, useState } from 'react'

const DOUBLE_TAP_MS = 400

/**
 * Returns true for `DOUBLE_TAP_MS` after mounting. An action that cannot be undone stays disabled that long,
 * because it may have appeared under the second tap of a double tap.
 */
export const useDoubleTapGuard = () => {
  const [isGuarded, setIsGuarded] = useState(true)
  useEffect(() => {
    const timeoutId = setTimeout(setIsGuarded, DOUBLE_TAP_MS, false)
    return () => clearTimeout(timeoutId)
  }, [])
  return isGuarded
}
