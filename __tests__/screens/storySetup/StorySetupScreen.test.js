import { act, fireEvent, screen } from '@testing-library/react-native'
import { StorySetupScreen } from '../../../lib/screens/storySetup/StorySetupScreen'
import { buildProfile, renderScreen } from '../../support'

const profile = buildProfile()

const renderSetup = async () => {
  const view = await renderScreen(StorySetupScreen, { params: { profileId: profile.id }, routes: { 'GET /profiles': { items: [profile] } } })
  await screen.findByRole('button', { name: 'Switch reader' })
  return view
}

it('preselects a short space story', async () => {
  await renderSetup()
  expect(screen.getAllByRole('radio', { checked: true }).map(radio => radio.props.accessibilityLabel)).toEqual(['Space', 'Short, 5 pages'])
})

it('replaces itself with the loader for the selected theme and length', async () => {
  const { navigation } = await renderSetup()
  fireEvent.press(screen.getByRole('radio', { name: 'Jungle' }))
  fireEvent.press(screen.getByRole('radio', { name: 'Long, 12 pages' }))
  fireEvent.press(screen.getByRole('button', { name: 'Make my story' }))
  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Previous' },
    { name: 'StoryLoader', params: { profileId: profile.id, theme: 'jungle', lengthNodes: 12 } }
  ])
})

it('opens one loader on a double tap', async () => {
  const { navigation } = await renderSetup()
  const button = screen.getByRole('button', { name: 'Make my story' })
  const routeKeys = []
  await act(async () => {
    for (let tapCount = 0; tapCount < 2; tapCount++) {
      fireEvent.press(button)
      routeKeys.push(navigation.getCurrentRoute().key)
    }
  })
  expect(routeKeys[1]).toBe(routeKeys[0])
})

it('speaks a theme without selecting it', async () => {
  const { services } = await renderSetup()
  fireEvent.press(await screen.findByRole('button', { name: 'Listen: Ocean' }))
  await screen.findByRole('radio', { name: 'Ocean', checked: false })
  expect(services.speechEngine.getCurrentText()).toBe('Ocean')
})
