import { fireEvent, screen } from '@testing-library/react-native'
import { ProfilePickerScreen } from '../../../lib/screens/profilePicker/ProfilePickerScreen'
import { buildEmptyEntitlement, buildProfile, renderScreen } from '../../support'

const profile = buildProfile({ name: 'Zoë', storyCount: 3 })

const renderPicker = (profiles, routes) => renderScreen(ProfilePickerScreen, { routes: { 'GET /profiles': { items: profiles }, ...routes } })
const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }))

it('opens the Library of the pressed profile', async () => {
  const { navigation } = await renderPicker([buildProfile(), profile])
  await pressButton('Zoë, 3 stories')
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Library', params: { profileId: profile.id } })
})

it('shows only the empty state without profiles', async () => {
  await renderPicker([])
  expect(await screen.findByRole('heading', { name: 'No readers yet' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add reader' })).toBeNull()
})

it.each([
  ['Add your first reader', []],
  ['Add reader', [profile]]
])('opens the gated profile form from "%s"', async (name, profiles) => {
  const { navigation } = await renderPicker(profiles)
  await pressButton(name)
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Adult', params: { screen: 'ProfileForm' } })
})

it('opens the Paywall instead of the profile form without entitlement', async () => {
  const { navigation } = await renderPicker([], { 'GET /entitlement': buildEmptyEntitlement() })
  await pressButton('Add your first reader')
  expect(navigation.getCurrentRoute().name).toBe('Paywall')
})

it('opens the gated adult stack from Grown-ups', async () => {
  const { navigation } = await renderPicker([profile])
  await pressButton('Grown-ups')
  expect(navigation.getCurrentRoute().name).toBe('Adult')
})
