import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, render, renderHook } from '@testing-library/react-native'
import { AppProviders } from '../../lib/AppProviders'
import { SessionProvider } from '../../lib/session/SessionProvider'
import { createSessionManager } from '../../lib/session/sessionManager'
import { buildAccount, buildEntitlement } from './factories'
import { createFakeServer } from './fakeServer'
import { createFakeServices } from './fakeServices'

const ROUTE_NAMES = [
  'Previous', 'SignIn', 'ProfilePicker', 'Library', 'StorySetup', 'StoryLoader', 'Reader', 'Quiz', 'StoryEnd', 'StoryPath', 'Paywall',
  'Adult', 'AdultHub', 'ProfileForm', 'WordList', 'Progress', 'Account', 'Licenses', 'Legal'
]

const DEFAULT_ROUTES = {
  'GET /account': buildAccount(),
  'GET /entitlement': buildEntitlement(),
  'GET /profiles': { items: [] },
  'POST /auth/sign-out': undefined,
  'PUT /stories/:id/position': undefined,
  'PUT /reading-sessions/:id': undefined,
  'PUT /stories/:id/quiz/answers': undefined,
  'POST /stories/:id/completion': undefined,
  'POST /stories/:id/report': undefined
}

const Stack = createNativeStackNavigator()
const EmptyScreen = () => null
const openServers = []

afterEach(() => openServers.splice(0).forEach(server => server.close()))

/**
 * @typedef {object} RenderOptions
 * @property {object} [routes] Replies of the fake server, added to the defaults.
 * @property {object} [services] Replacements for the fake services.
 * @property {object} [localState] Initial values of the local store.
 * @property {boolean} [isSignedIn]
 * @property {boolean} [isOnline]
 */

/** @param {RenderOptions} options */
export function createEnvironment ({ routes, services, isSignedIn = true, isOnline = true } = {}) {
  const server = createFakeServer({ ...DEFAULT_ROUTES, ...routes })
  server.setOnline(isOnline)
  openServers.push(server)
  return { server, services: { ...createFakeServices(server, { isSignedIn }), ...services } }
}

async function createProviders (options = {}) {
  const { server, services } = createEnvironment(options)
  const sessionManager = createSessionManager(services)
  await sessionManager.restore()
  const session = sessionManager.getSession()
  await Promise.all(Object.entries(options.localState ?? {}).map(([key, value]) => session.localStore.set(key, value)))

  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      <SessionProvider sessionManager={sessionManager}>{children}</SessionProvider>
    </AppProviders>
  )
  return { wrapper, server, services, session, sessionManager }
}

/** Lets effects that only wait for promises finish inside `act`. */
export const flushEffects = () => act(async () => {})

/** @param {RenderOptions} [options] */
export async function renderWithProviders (element, options) {
  const { wrapper, ...environment } = await createProviders(options)
  const view = render(element, { wrapper })
  await flushEffects()
  return { ...view, ...environment }
}

/** @param {RenderOptions & { initialProps?: object }} [options] */
export async function renderHookWithProviders (useHook, options) {
  const { wrapper, ...environment } = await createProviders(options)
  const view = renderHook(useHook, { wrapper, initialProps: options?.initialProps })
  await flushEffects()
  return { ...view, ...environment }
}

/**
 * Renders `Screen` in a real stack, on top of the route `Previous`. Routes that `screens` does not name are empty.
 *
 * @param {RenderOptions & { name?: string, params?: object, screens?: object }} [options]
 */
export async function renderScreen (Screen, { name = Screen.name.replace(/Screen$/, ''), params, screens, ...options } = {}) {
  const navigation = createNavigationContainerRef()
  const components = { ...Object.fromEntries(ROUTE_NAMES.map(routeName => [routeName, EmptyScreen])), ...screens, [name]: Screen }
  const view = await renderWithProviders(
    <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Previous' }, { name, params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(components).map(([routeName, component]) => <Stack.Screen key={routeName} name={routeName} component={component} />)}
      </Stack.Navigator>
    </NavigationContainer>,
    options
  )
  return { ...view, navigation }
}
