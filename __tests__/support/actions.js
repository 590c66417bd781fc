import { act, fireEvent, screen } from '@testing-library/react-native'

/** Waits for the element with `role` and accessible `name`, presses it, and flushes the promises that follow. */
export async function press (name, role = 'button') {
  const element = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(element))
}

/** Waits for the input with `label` and replaces its text, as a paste does. */
export async function typeInto (label, text) {
  const input = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(input, text))
}
