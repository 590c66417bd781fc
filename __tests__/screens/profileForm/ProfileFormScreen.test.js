import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getReaderTypography } from '../../../lib/constants/typography'
import { ProfileFormScreen } from '../../../lib/screens/profileForm/ProfileFormScreen'
import { buildAccount, buildEntitlement, buildProfile, renderScreen, replyError } from '../../support'
import { press, typeInto } from '../../support/actions'
import { createFakeSpeechEngine } from '../../support/fakeSpeechEngine'

jest.useFakeTimers()

const PROFILE_DEFAULTS = { items: [{ birthYear: 2020, lexile: 250 }, { birthYear: 2017, lexile: 800 }], passageModeMaxLexile: 400 }
const mia = buildProfile()

const renderForm = ({ routes, ...options } = {}) => renderScreen(ProfileFormScreen, {
  ...options,
  routes: {
    'GET /profile-defaults': PROFILE_DEFAULTS,
    'GET /profiles': { items: [mia] },
    'POST /profiles': ({ body }) => buildProfile(body),
    'PATCH /profiles/:id': ({ body }) => ({ ...mia, ...body }),
    'DELETE /profiles/:id': undefined,
    ...routes
  }
})

const waitForPicker = (navigation) => waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ProfilePicker'))

describe('creating', () => {
  const fillRequiredFields = async (name = 'Leo') => {
    await typeInto('Name', name)
    await press(/^Birth year/)
    await press('2020', 'radio')
  }

  test('sends a normalized name, leaves the level to the server and returns to the picker', async () => {
    const { server, navigation } = await renderForm()
    await fillRequiredFields(' Zoe\u0308 ')
    await press('Create reader')
    await waitForPicker(navigation)
    const [{ body }] = server.getRequests('POST /profiles')
    expect(body).toMatchObject({ name: 'Zoë', heroName: 'Zoë', avatar: 'cat-face', birthYear: 2020, language: 'en-US' })
    expect(body).not.toHaveProperty('lexile')
  })

  test.each([['', /Enter a name/], ['x'.repeat(21), /up to 20/], ['Mia🦊', /without symbols/]])('refuses the name "%s"', async (name, expectedError) => {
    const { server } = await renderForm()
    await typeInto('Name', name)
    await press('Create reader')
    // The form focuses the invalid field from a timer.
    await act(() => jest.advanceTimersByTimeAsync(0))
    expect(screen.getByText(expectedError)).toBeVisible()
    expect(server.getRequests('POST /profiles')).toEqual([])
  })

  test('the level and passage mode start from the age', async () => {
    await renderForm()
    await fillRequiredFields()
    await press(/More settings/)
    expect(screen.getByText('250L')).toBeVisible()
    expect(screen.getByRole('switch', { name: 'A few lines at a time' })).toBeChecked()
  })

  test('the first profile waits for consent', async () => {
    const { server, navigation } = await renderForm({ routes: { 'GET /account': buildAccount({ consentedAt: null }) } })
    await fillRequiredFields()
    await press('Create reader')
    expect(server.getRequests('POST /profiles')).toEqual([])
    await press('Agree and create reader')
    await waitForPicker(navigation)
  })

  test('a full Individual plan offers the upgrade at once', async () => {
    const { navigation } = await renderForm({ routes: { 'GET /entitlement': buildEntitlement({ plan: 'individual', profileLimit: 1 }) } })
    await press('Upgrade to Family')
    expect(navigation.getCurrentRoute().name).toBe('Paywall')
  })

  test('a full Family plan shows the limit and goes back', async () => {
    const { navigation } = await renderForm({ routes: { 'GET /profiles': { items: Array.from({ length: 5 }, () => buildProfile()) } } })
    await screen.findByText('Your family plan is full')
    await press('OK')
    expect(navigation.getCurrentRoute().name).toBe('Previous')
  })

  test('a 409 shows the same limit and keeps the input', async () => {
    await renderForm({ routes: { 'POST /profiles': replyError(409, 'profile_limit_reached') } })
    await fillRequiredFields()
    await press('Create reader')
    await screen.findByText('Your family plan is full')
    await press('OK')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo')
  })
})

describe('editing', () => {
  const renderEditForm = (options) => renderForm({ params: { profileId: mia.id }, ...options })

  const saveChanges = async ({ server, navigation }) => {
    await press('Save changes')
    await waitForPicker(navigation)
    return server.getRequests('PATCH /profiles/:id').map(({ body }) => body)
  }

  test('an automatic level change during the edit is shown and not undone', async () => {
    const view = await renderEditForm()
    await press('Courage', 'checkbox')
    await press('Quiz after each story', 'switch')
    view.server.setRoutes({ 'GET /profiles': { items: [{ ...mia, lexile: 550 }] } })
    await act(() => view.session.queryClient.invalidateQueries())
    await screen.findByText('550L')
    expect(await saveChanges(view)).toEqual([{ values: ['kindness', 'courage'], quizzesOn: false }])
  })

  test('the hero name follows the name while they are equal', async () => {
    const view = await renderEditForm()
    await typeInto('Name', 'D’Arcy')
    expect(await saveChanges(view)).toEqual([{ name: 'D’Arcy', heroName: 'D’Arcy' }])
  })

  test('a fourth value cannot be chosen', async () => {
    await renderEditForm({ routes: { 'GET /profiles': { items: [{ ...mia, values: ['kindness', 'honesty', 'teamwork'] }] } } })
    expect(await screen.findByRole('checkbox', { name: 'Courage' })).toBeDisabled()
  })

  test('a new language asks to confirm the level with a sample in that language', async () => {
    const view = await renderEditForm()
    await press(/^Story language/)
    await press('Deutsch', 'radio')
    expect(screen.getByText('Mia hob die Laterne und sah in die Höhle.')).toBeVisible()
    fireEvent.press(screen.getAllByLabelText('Lower the level').at(-1))
    await press('Confirm 450L')
    expect(await saveChanges(view)).toEqual([{ language: 'de', lexile: 450 }])
  })

  test('the preview uses the chosen font and size', async () => {
    await renderEditForm()
    await press('Dyslexia-friendly', 'radio')
    await press('Extra large', 'radio')
    const { fontFamily, fontSize } = getReaderTypography('dyslexic', 'xl')
    expect(screen.getByText('Mia can see a big light.')).toHaveStyle({ fontFamily, fontSize })
  })

  test('a change of voice or speed plays a sample with the new settings', async () => {
    const { services } = await renderEditForm()
    await press(/^Voice/)
    await press('Voice en-US 2', 'radio')
    await act(async () => fireEvent(screen.getByLabelText('Speed'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }))
    expect(services.speechEngine.utterances).toMatchObject([{ voice: 'en-US-2', rate: 1 }, { voice: 'en-US-2', rate: 1.1 }])
  })

  test('a voice that is named by its identifier gets a number', async () => {
    const voices = [{ identifier: 'en-us-x-sfg-local', name: 'en-us-x-sfg-local', language: 'en-US' }]
    await renderEditForm({ services: { speechEngine: createFakeSpeechEngine({ voices }) } })
    expect(await screen.findByLabelText('Voice: Voice 1')).toBeVisible()
  })

  test('a language without a voice shows the note', async () => {
    await renderEditForm({ services: { speechEngine: createFakeSpeechEngine({ voices: [{ identifier: 'fr-1', name: 'Amélie', language: 'fr-FR' }] }) } })
    expect(await screen.findByText(/No voice on this device/)).toBeVisible()
  })

  test('a failed save is shown and keeps the edits', async () => {
    const { server } = await renderEditForm()
    await typeInto('Name', 'Maya')
    await act(() => server.setOnline(false))
    await press('Save changes')
    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/)
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya')
  })

  test.each([['Keep editing', 'ProfileForm'], ['Discard changes', 'Previous']])('going back with edits, "%s" ends on %s', async (answer, routeName) => {
    const { navigation } = await renderEditForm()
    await typeInto('Name', 'Maya')
    await act(async () => navigation.goBack())
    await press(answer)
    expect(navigation.getCurrentRoute().name).toBe(routeName)
  })

  test('edits are still guarded after the profile changes on the server', async () => {
    const { server, session, navigation } = await renderEditForm()
    await press('Courage', 'checkbox')
    server.setRoutes({ 'GET /profiles': { items: [{ ...mia, lexile: 550 }] } })
    await act(() => session.queryClient.invalidateQueries())
    await screen.findByText('550L')
    await act(async () => navigation.goBack())
    expect(screen.getByText('Discard your changes?')).toBeVisible()
  })

  test('deletion asks first, then returns to the picker despite edits', async () => {
    const { server, navigation } = await renderEditForm()
    await typeInto('Name', 'Maya')
    await press('Delete Mia’s profile')
    expect(server.getRequests('DELETE /profiles/:id')).toEqual([])
    await press('Delete profile')
    await waitForPicker(navigation)
  })
})
