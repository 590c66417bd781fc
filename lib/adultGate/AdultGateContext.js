import { createContext, useContext } from 'react'

export const AdultGateContext = createContext({
  isOpen: false,
  isClosed: false,
  keepOpenDuring: (task) => task()
})

/**
 * Returns the state of the enclosing `AdultGate`. `isOpen` and `isClosed` are both false outside a gate.
 * `keepOpenDuring(task)` keeps the gate open in the background until the promise of `task` settles.
 */
export const useAdultGate = () => useContext(AdultGateContext)
