import { act } from '@testing-library/react-native'
import { AppState } from 'react-native'

/** Reports `state` to the listeners that the mocked `AppState` has not removed. */
export function changeAppState (state) {
  const { calls, results } = AppState.addEventListener.mock
  const listeners = calls.filter(([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0)
  return act(async () => listeners.forEach(([, listener]) => listener(state)))
}
