import { useMutation, useQuery } from '@tanstack/react-query'
import { useSessionContext } from '../session/SessionContext'
import { invalidateKeys, updateQueryData } from './queryClient'
import { queryKeys } from './queryKeys'

/** As on the server, the word that was added last comes first. */
const prependWords = (words, added) => [...added].reverse().concat(words.filter(word => !added.some(({ id }) => id === word.id)))

export function useWords (profileId) {
  const { api } = useSessionContext()
  return useQuery({
    queryKey: queryKeys.words(profileId),
    queryFn: async () => (await api.get('/profiles/{profile_id}/words', { path: { profile_id: profileId } })).items,
    staleTime: 0
  })
}

function useWordMutation (profileId, { sendRequest, updateWords }) {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    async onSuccess (response, variables) {
      await updateQueryData(queryClient, queryKeys.words(profileId), words => words && updateWords(words, response, variables))
      // Stories embed their practice words' definitions.
      invalidateKeys(queryClient, queryKeys.progress(profileId), queryKeys.story())
    }
  })
}

export function useAddWords (profileId) {
  return useWordMutation(profileId, {
    sendRequest: (api, words) => api.post('/profiles/{profile_id}/words/batch', { path: { profile_id: profileId }, body: { words } }),
    updateWords: (words, { items }) => prependWords(words, items)
  })
}

export function useUpdateWord (profileId) {
  return useWordMutation(profileId, {
    sendRequest: (api, { wordId, definition }) => api.patch('/words/{word_id}', { path: { word_id: wordId }, body: { definition } }),
    updateWords: (words, updated) => words.map(word => word.id === updated.id ? updated : word)
  })
}

export function useDeleteWord (profileId) {
  return useWordMutation(profileId, {
    sendRequest: (api, wordId) => api.delete('/words/{word_id}', { path: { word_id: wordId } }),
    updateWords: (words, _, wordId) => words.filter(({ id }) => id !== wordId)
  })
}
