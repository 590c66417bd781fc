import { createContext, useContext, useEffect } from 'react'

export const AdultGateContext = createContext({
  isOpen: false,
  isClosed: false,
  keepOpenDuring: (task) => task(),
  setUnsavedFormCount: () => {}
})

/**
 * Returns the state of the enclosing `AdultGate`. `isOpen` and `isClosed` are both false outside a gate.
 * `keepOpenDuring(task)` keeps the gate open in the background until the promise of `task` settles.
 */
export const useAdultGate = () => useContext(AdultGateContext)

/** While `hasChanges`, the enclosing gate asks before it is cancelled, since that unmounts the caller. */
export const useReportUnsavedChanges = (hasChanges) => {
  const { setUnsavedFormCount } = useAdultGate()

  useEffect(() => {
    if (!hasChanges) return
    setUnsavedFormCount((count) => count + 1)
    return () => setUnsavedFormCount((count) => count - 1)
  }, [hasChanges, setUnsavedFormCount])
}
