import { fireEvent, screen } from '@testing-library/react-native'
import { ApiError } from '../../lib/api/errors'
import { QueryBoundary } from '../../lib/components/QueryBoundary'
import { Text } from '../../lib/components/Text'
import { renderWithProviders } from '../support'

const offlineError = new ApiError('offline')
const serverError = new ApiError('server_error', { status: 500 })

const renderBoundary = query => renderWithProviders(
  <QueryBoundary query={query} isEmpty={words => words.length === 0} empty={<Text>No words</Text>}>
    {words => <Text>{words.join()}</Text>}
  </QueryBoundary>
)

it('shows a skeleton while loading', async () => {
  await renderBoundary({})
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

it.each([
  ['cached data after a failed fetch', { data: ['lantern'], error: offlineError }, 'lantern'],
  ['the empty state', { data: [] }, 'No words'],
  ['the offline state', { error: offlineError }, "You're offline — connect to continue"],
  ['the error state', { error: serverError }, 'Something went wrong']
])('shows %s', async (_, query, expectedText) => {
  await renderBoundary(query)
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it('refetches on Try again', async () => {
  const refetch = jest.fn()
  await renderBoundary({ error: serverError, refetch })
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  expect(refetch).toHaveBeenCalledTimes(1)
})
