import { useProfiles } from '../../api'

export function useHasSavedStories () {
  return useProfiles().data?.some(({ storyCount }) => storyCount > 0) ?? false
}
