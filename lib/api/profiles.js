import { useMutation, useQuery } from '@tanstack/react-query'
import { useCallback } from 'react'
import { useSessionContext } from '../session/SessionContext'
import { invalidateKeys, updateQueryData } from './queryClient'
import { queryKeys } from './queryKeys'

function removeProfileData ({ queryClient, outbox, localStore }, profileId) {
  queryClient.removeQueries({ predicate: ({ queryKey, state }) => queryKey.includes(profileId) || state.data?.profileId === profileId })
  outbox.removeEntries(entry => entry.profileId === profileId)
  localStore.getKeys(`profiles/${profileId}/`).forEach(localStore.remove)
}

export function getProfilesQuery (session) {
  return {
    queryKey: queryKeys.profiles,
    async queryFn () {
      const knownProfiles = session.queryClient.getQueryData(queryKeys.profiles) ?? []
      const { items } = await session.api.get('/profiles')
      // A known profile that the server no longer lists was deleted on another device.
      knownProfiles
        .filter(known => !items.some(({ id }) => id === known.id))
        .forEach(({ id }) => removeProfileData(session, id))
      return items
    }
  }
}

export function useProfiles () {
  return useQuery(getProfilesQuery(useSessionContext()))
}

export function useProfile (profileId) {
  const select = useCallback(profiles => profiles.find(({ id }) => id === profileId), [profileId])
  return useQuery({ ...getProfilesQuery(useSessionContext()), select })
}

export function useProfileDefaults () {
  const { api } = useSessionContext()
  return useQuery({ queryKey: queryKeys.profileDefaults, queryFn: () => api.get('/profile-defaults') })
}

export function useCreateProfile () {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: body => api.post('/profiles', { body }),
    async onSuccess (created) {
      await updateQueryData(queryClient, queryKeys.profiles, profiles => profiles && [...profiles.filter(({ id }) => id !== created.id), created])
      // The first profile records consent.
      invalidateKeys(queryClient, queryKeys.account)
    }
  })
}

export function useUpdateProfile (profileId) {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: body => api.patch('/profiles/{profile_id}', { path: { profile_id: profileId }, body }),
    async onSuccess (updated) {
      await updateQueryData(queryClient, queryKeys.profiles, profiles => profiles?.map(profile => profile.id === profileId ? updated : profile))
      invalidateKeys(queryClient, queryKeys.words(profileId), queryKeys.progress(profileId), queryKeys.levelChanges(profileId))
    }
  })
}

export function useDeleteProfile () {
  const session = useSessionContext()
  const { api, queryClient } = session
  return useMutation({
    mutationFn: profileId => api.delete('/profiles/{profile_id}', { path: { profile_id: profileId } }),
    async onSuccess (_, profileId) {
      const profiles = await updateQueryData(queryClient, queryKeys.profiles, known => known?.filter(({ id }) => id !== profileId))
      removeProfileData(session, profileId)
      // The freed slot in the plan can pass to another profile.
      if (profiles?.some(({ canGenerate }) => !canGenerate)) invalidateKeys(queryClient, queryKeys.profiles)
    }
  })
}

export function useActivateProfile () {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: profileId => api.post('/profiles/{profile_id}/activation', { path: { profile_id: profileId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.profiles })
  })
}
