import { screen } from '@testing-library/react-native'
import { press } from './actions'

/** Presses the button `name` once its double-tap guard has ended. */
export async function pressWhenEnabled (name) {
  await screen.findByRole('button', { name, disabled: false })
  await press(name)
}
