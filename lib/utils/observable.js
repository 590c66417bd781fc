/** Holds one value and calls listeners when it changes. `get` and `subscribe` fit `useSyncExternalStore`. */
export function createObservable (initialValue) {
  const listeners = new Set()
  let value = initialValue

  return {
    get: () => value,
    set (nextValue) {
      if (nextValue === value) return
      value = nextValue
      listeners.forEach(listener => listener(value))
    },
    subscribe (listener) {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    }
  }
}
