import AsyncStorage from '@react-native-async-storage/async-storage'
import { getProfilesQuery } from '../../lib/api/profiles'
import { queryKeys } from '../../lib/api/queryKeys'
import { createSessionManager } from '../../lib/session/sessionManager'
import { ACCOUNT_ID, buildProfile, buildStory } from '../support/factories'
import { createFakeServer, replyError } from '../support/fakeServer'
import { createFakeServices, CREDENTIALS } from '../support/fakeServices'

const profile = buildProfile()
const story = buildStory({ profileId: profile.id })
const ids = { profileId: profile.id, storyId: story.id }
const profileStateKey = `profiles/${profile.id}/readingSession`

/** A signed-in session with a cached profile and story, an unsent write and local state. */
async function restoreSessionWithData () {
  const server = createFakeServer({ 'GET /profiles': { items: [profile] } })
  const services = createFakeServices(server, { isSignedIn: true })
  const manager = createSessionManager(services)
  await manager.restore()
  const session = manager.getSession()
  await session.queryClient.fetchQuery(getProfilesQuery(session))
  session.queryClient.setQueryData(queryKeys.story(story.id), story)
  await session.storyWrites.completeStory(ids)
  await session.localStore.set(profileStateKey, { wordsRead: 40 })
  return { server, services, manager, session }
}

async function expireToken ({ server, session, manager }) {
  const sessionChanged = new Promise(resolve => manager.subscribe(resolve))
  server.setRoutes({ 'GET /account': replyError(401, 'unauthorized') })
  await session.api.get('/account').catch(() => {})
  await sessionChanged
  server.setRoutes({ 'GET /account': {} })
}

const readStoredText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))

test('a restart restores the cache, the outbox and local state with no request', async () => {
  const { server, services } = await restoreSessionWithData()
  const requestCount = server.requests.length
  const manager = createSessionManager(services)

  await manager.restore()

  const { queryClient, outbox, localStore } = manager.getSession()
  expect(queryClient.getQueryData(queryKeys.story(story.id))).toMatchObject({ status: 'completed' })
  expect(outbox.getEntries()).toHaveLength(1)
  expect(localStore.get(profileStateKey)).toEqual({ wordsRead: 40 })
  expect(server.requests).toHaveLength(requestCount)
})

test('an unreadable token leads to a signed-out session', async () => {
  const manager = createSessionManager({ apiUrl: 'http://api.test', tokenStorage: { load: jest.fn().mockRejectedValue(new Error('Could not decrypt')) } })
  await manager.restore()
  expect(manager.getSession()).toMatchObject({ accountId: null })
})

test('a launch without a token removes names and story text that an interrupted sign-out left', async () => {
  const { services } = await restoreSessionWithData()
  await services.tokenStorage.clear()

  await createSessionManager(services).restore()

  expect(await readStoredText()).not.toContain(profile.name)
})

test('sign-out clears the token and all data, including writes of screens that unmount afterwards', async () => {
  const { services, manager, session } = await restoreSessionWithData()

  await session.signOut()
  await session.storyWrites.savePosition({ ...ids, nodeIndex: 0 })
  await session.localStore.set('adultGate', {})

  expect(manager.getSession()).toMatchObject({ accountId: null, isExpired: false })
  expect(await services.tokenStorage.load()).toBeNull()
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test('an expired token signs out and removes names and story text', async () => {
  const environment = await restoreSessionWithData()

  await expireToken(environment)

  expect(environment.manager.getSession()).toMatchObject({ accountId: null, isExpired: true })
  expect(await environment.services.tokenStorage.load()).toBeNull()
  expect(await readStoredText()).not.toContain(profile.name)
})

test('unsent data survives an expired token for the same account', async () => {
  const environment = await restoreSessionWithData()
  await expireToken(environment)

  await environment.manager.getSession().signIn({ ...CREDENTIALS, token: 'new-token' })

  const { outbox, localStore } = environment.manager.getSession()
  expect(outbox.getEntries()).toMatchObject([{ type: 'completion' }])
  expect(localStore.get(profileStateKey)).toEqual({ wordsRead: 40 })
})

test('unsent data is removed when another account signs in', async () => {
  const environment = await restoreSessionWithData()
  await expireToken(environment)

  await environment.manager.getSession().signIn({ token: 'other-token', accountId: 'other-account' })

  expect(environment.manager.getSession().outbox.getEntries()).toEqual([])
  expect(await readStoredText()).not.toContain(ACCOUNT_ID)
})

test('a late 401 of an ended session does not end the next one', async () => {
  const { server, services, manager, session } = await restoreSessionWithData()
  await session.signOut()
  await manager.getSession().signIn({ ...CREDENTIALS, token: 'new-token' })
  server.setRoutes({ 'GET /account': replyError(401, 'unauthorized') })

  await session.api.get('/account').catch(() => {})

  expect(await services.tokenStorage.load()).toMatchObject({ token: 'new-token' })
})

test('a profile that another device deleted leaves the cache, the outbox and local state', async () => {
  const { server, session } = await restoreSessionWithData()
  server.setRoutes({ 'GET /profiles': { items: [] } })

  await session.queryClient.refetchQueries({ queryKey: queryKeys.profiles })

  expect(await readStoredText()).not.toContain(profile.id)
})
