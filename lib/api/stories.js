import { useMutation, useQuery } from '@tanstack/react-query'
import { useSessionContext } from '../session/SessionContext'
import { invalidateKeys, updateQueryData } from './queryClient'
import { queryKeys } from './queryKeys'
import { addNode, putStoryInLibrary } from './storyCache'
import { applyWrites } from './storyWrites'

export function getStoryQuery ({ api, outbox }, storyId) {
  return {
    queryKey: queryKeys.story(storyId),
    async queryFn () {
      const { data, pendingEntries } = await outbox.readWithPendingEntries(() => api.get('/stories/{story_id}', { path: { story_id: storyId } }))
      return applyWrites(data, pendingEntries)
    }
  }
}

export function useStory (storyId) {
  return useQuery({ ...getStoryQuery(useSessionContext(), storyId), enabled: Boolean(storyId) })
}

export function useStoryWrites () {
  return useSessionContext().storyWrites
}

function addStoryToLibrary (queryClient, story) {
  putStoryInLibrary(queryClient, story)
  // A story enters its profile's `storyCount` with its first node.
  if (story.nodeCount === 1) invalidateKeys(queryClient, queryKeys.profiles)
}

function useNewStoryMutation (sendRequest) {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess (story) {
      queryClient.setQueryData(queryKeys.story(story.id), story)
      addStoryToLibrary(queryClient, story)
    }
  })
}

export function useCreateStory (profileId) {
  return useNewStoryMutation((api, body) => api.post('/profiles/{profile_id}/stories', { path: { profile_id: profileId }, body }))
}

export function useReadAgain () {
  return useNewStoryMutation((api, storyId) => api.post('/stories/{story_id}/read-again', { path: { story_id: storyId } }))
}

async function reloadStory (session, storyId) {
  await session.queryClient.cancelQueries({ queryKey: queryKeys.story(storyId) })
  return session.queryClient.fetchQuery({ ...getStoryQuery(session, storyId), staleTime: 0 })
}

async function generateNode (session, { storyId, index, choiceId }) {
  const { api, queryClient } = session
  const queryKey = queryKeys.story(storyId)
  let response
  try {
    response = await api.post('/stories/{story_id}/nodes', { path: { story_id: storyId }, body: { index, choiceId } })
  } catch (error) {
    if (error.code === 'choice_conflict') return reloadStory(session, storyId)
    throw error
  }

  const canAddNode = queryClient.getQueryData(queryKey)?.nodes.length >= index
  return canAddNode ? updateQueryData(queryClient, queryKey, story => addNode(story, response, choiceId)) : reloadStory(session, storyId)
}

/** Resolves with the story once it holds node `index`. If another device chose differently, that is the stored path. */
export function useGenerateNode () {
  const session = useSessionContext()
  return useMutation({
    mutationFn: variables => generateNode(session, variables),
    onSuccess: story => addStoryToLibrary(session.queryClient, story),
    onError (error) {
      // The server marked the story as failed.
      if (error.status >= 500) invalidateKeys(session.queryClient, queryKeys.stories())
    }
  })
}

export function useGenerateQuiz (storyId) {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: () => api.post('/stories/{story_id}/quiz', { path: { story_id: storyId } }),
    // A cached quiz can hold answers that the server has not received yet.
    onSuccess: quiz => updateQueryData(queryClient, queryKeys.story(storyId), story => story && { ...story, quiz: story.quiz ?? quiz })
  })
}

export function useUnreportStory () {
  const { api, queryClient, outbox } = useSessionContext()
  return useMutation({
    async mutationFn (storyId) {
      // An unsent report would hide the story again.
      await outbox.flush()
      await api.delete('/stories/{story_id}/report', { path: { story_id: storyId } })
      await outbox.removeEntries(entry => entry.type === 'report' && entry.storyId === storyId)
    },
    async onSuccess (_, storyId) {
      await updateQueryData(queryClient, queryKeys.story(storyId), story => story && { ...story, reportedAt: null })
      invalidateKeys(queryClient, queryKeys.profiles)
      await queryClient.invalidateQueries({ queryKey: queryKeys.stories() })
    }
  })
}
