import { fireEvent, screen } from '@testing-library/react-native'
import { AdultGateContext } from '../../lib/adultGate/AdultGateContext'
import { ConfirmationSheet } from '../../lib/components/ConfirmationSheet'
import { renderWithProviders } from '../support'

const renderSheet = async ({ isGateClosed = false } = {}) => {
  const callbacks = { onClose: jest.fn(), onConfirm: jest.fn() }
  await renderWithProviders(
    <AdultGateContext value={{ isClosed: isGateClosed }}>
      <ConfirmationSheet isVisible title='Delete the word?' confirmLabel='Delete' {...callbacks} />
    </AdultGateContext>
  )
  return callbacks
}

const dragHandle = (distance) => {
  const handle = screen.getByTestId('sheet-handle')
  fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } })
  fireEvent(handle, 'responderRelease', { nativeEvent: { pageY: 400 + distance } })
}

it('confirms with its action', async () => {
  const { onConfirm } = await renderSheet()
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }))
  expect(onConfirm).toHaveBeenCalledTimes(1)
})

it.each([
  ['Cancel', () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))],
  ['the scrim', () => fireEvent.press(screen.getByTestId('sheet-scrim'))],
  ['a drag on the handle', () => dragHandle(120)],
  ["Android's back button", () => fireEvent(screen.getByRole('heading'), 'requestClose')]
])('closes with %s without confirming', async (_, dismissSheet) => {
  const { onClose, onConfirm } = await renderSheet()
  dismissSheet()
  expect(onClose).toHaveBeenCalledTimes(1)
  expect(onConfirm).not.toHaveBeenCalled()
})

it('stays open after a short drag', async () => {
  const { onClose } = await renderSheet()
  dragHandle(20)
  expect(onClose).not.toHaveBeenCalled()
})

it('is hidden while the adult gate is closed', async () => {
  await renderSheet({ isGateClosed: true })
  expect(screen.queryByRole('heading')).toBeNull()
})
