import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, waitFor } from '@testing-library/react-native'
import { useCreateProfile, useDeleteProfile, useEntitlement, useProfiles } from '../../lib/api'
import { queryKeys } from '../../lib/api/queryKeys'
import { buildEntitlement, buildProfile, buildStory, renderHookWithProviders, replyError } from '../support'

const profiles = [buildProfile(), buildProfile({ name: 'Leo' })]

const useProfileData = () => ({
  profiles: useProfiles().data,
  entitlement: useEntitlement().data,
  createProfile: useCreateProfile().mutate,
  deleteProfile: useDeleteProfile().mutateAsync
})

async function renderProfileData (routes) {
  const view = await renderHookWithProviders(useProfileData, { routes: { 'GET /profiles': { items: profiles }, ...routes } })
  await waitFor(() => expect(view.result.current.profiles).toEqual(profiles))
  return view
}

test("deleting a profile removes its stories, unsent writes and local state, and keeps its sibling's", async () => {
  const { result, session } = await renderProfileData({ 'DELETE /profiles/:id': undefined, 'POST /stories/:id/completion': replyError(503, 'unavailable') })
  for (const { id: profileId } of profiles) {
    const story = buildStory({ profileId })
    session.queryClient.setQueryData(queryKeys.story(story.id), story)
    await session.storyWrites.completeStory({ profileId, storyId: story.id })
    await session.localStore.set(`profiles/${profileId}/readingSession`, {})
  }

  await act(() => result.current.deleteProfile(profiles[0].id))

  await waitFor(() => expect(result.current.profiles).toEqual([profiles[1]]))
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  const countKeysOf = ({ id }) => pairs.filter(pair => pair.join().includes(id)).length
  // The sibling is in the profile list, its story, the outbox and local state.
  expect(profiles.map(countKeysOf)).toEqual([0, 4])
})

test('a 402 refreshes the entitlement', async () => {
  const { result, server } = await renderProfileData({ 'POST /profiles': replyError(402, 'subscription_required') })
  server.setRoutes({ 'GET /entitlement': buildEntitlement({ status: 'expired', isEntitled: false }) })

  await act(async () => result.current.createProfile({ name: 'Ana' }))

  await waitFor(() => expect(result.current.entitlement.isEntitled).toBe(false))
})
