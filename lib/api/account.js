import { useMutation, useQuery } from '@tanstack/react-query'
import { useSessionContext } from '../session/SessionContext'
import { updateQueryData } from './queryClient'
import { queryKeys } from './queryKeys'

const EXPORT_POLL_INTERVAL_MS = 3000

export const getAccountQuery = ({ api }) => ({ queryKey: queryKeys.account, queryFn: () => api.get('/account') })

export function useAccount () {
  return useQuery(getAccountQuery(useSessionContext()))
}

function useAccountMutation (sendRequest) {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: body => sendRequest(api, body),
    onSuccess: account => updateQueryData(queryClient, queryKeys.account, account)
  })
}

export function useUpdateAccount () {
  return useAccountMutation((api, body) => api.patch('/account', { body }))
}

export function useAddAdultBirthYear () {
  return useAccountMutation((api, body) => api.post('/account/adult-birth-years', { body }))
}

export function useDeleteAccount () {
  const { api, signOut } = useSessionContext()
  return useMutation({ mutationFn: () => api.delete('/account'), onSuccess: () => signOut() })
}

/** Polls while an export is pending, because live updates are optional. */
export function useExports () {
  const { api } = useSessionContext()
  return useQuery({
    queryKey: queryKeys.exports,
    queryFn: async () => (await api.get('/exports')).items,
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.some(({ status }) => status === 'pending') ? EXPORT_POLL_INTERVAL_MS : false
  })
}

export function useCreateExport () {
  const { api, queryClient } = useSessionContext()
  return useMutation({
    mutationFn: () => api.post('/exports'),
    onSuccess: created => updateQueryData(queryClient, queryKeys.exports, (items = []) => [created, ...items.filter(({ id }) => id !== created.id)])
  })
}
