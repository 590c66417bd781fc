import { act, screen, waitFor } from '@testing-library/react-native'
import { useStoryWrites } from '../../lib/api'
import { Button } from '../../lib/components/Button'
import { SignOutSheet } from '../../lib/components/SignOutSheet'
import { renderWithProviders } from '../support'
import { press } from '../support/actions'
import { SignedInOnly } from '../support/SignedInOnly'

jest.useFakeTimers()

const SheetWithWrite = () => {
  const writes = useStoryWrites()
  return (
    <>
      <Button title='Complete' onPress={() => writes.completeStory({ profileId: 'profile', storyId: 'story' })} />
      <SignOutSheet isVisible />
    </>
  )
}

test('confirming removes the token', async () => {
  const { services } = await renderWithProviders(<SignedInOnly><SignOutSheet isVisible /></SignedInOnly>)
  await press('Sign out')
  await waitFor(async () => expect(await services.tokenStorage.load()).toBeNull())
})

test('warns while the outbox holds a request', async () => {
  const { server } = await renderWithProviders(<SheetWithWrite />)
  await act(() => server.setOnline(false))
  await press('Complete')
  expect(await screen.findByRole('heading', { name: 'Some reading isn’t saved yet' })).toBeVisible()
})
