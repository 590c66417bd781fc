import { screen } from '@testing-library/react-native'
import { StoryPathScreen } from '../../../lib/screens/storyPath/StoryPathScreen'
import { press } from '../../support/actions'
import { buildPath, renderStoryScreen } from '../../support/storyScreens'

jest.useFakeTimers()

const renderPath = (nodes, options) => renderStoryScreen(StoryPathScreen, { story: { nodes }, ...options })

it('labels the chosen and the unchosen branch', async () => {
  const [firstNode, lastNode] = buildPath(2)
  await renderPath([{ ...firstNode, chosenChoiceId: 'b' }, lastNode])
  expect(screen.getByLabelText('Chosen: B, Climb the tree')).toBeOnTheScreen()
  expect(screen.getByLabelText('Not chosen: A, Follow the fox')).toBeOnTheScreen()
})

it('lists all pages of a long story in story order', async () => {
  await renderPath(buildPath(12, { hasEnding: true }))
  const labels = screen.getAllByLabelText(/^Page \d+$/).map(marker => marker.props['aria-label'] ?? marker.props.accessibilityLabel)
  expect(labels).toEqual(Array.from({ length: 12 }, (_, index) => `Page ${index + 1}`))
})

it('shows the text of a tapped page', async () => {
  await renderPath(buildPath(3))
  await press('Page 2')
  expect(screen.getByText('Text of page 2.')).toBeOnTheScreen()
})

it.each([[false, 1], [true, 0]])('with isReadOnly %s has %i Try another path buttons', async (isReadOnly, expectedCount) => {
  await renderPath(buildPath(2, { hasEnding: true }), { params: { isReadOnly } })
  expect(screen.queryAllByRole('button', { name: 'Try another path' })).toHaveLength(expectedCount)
})
