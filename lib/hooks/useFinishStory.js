import { useCallback } from 'react'
import { useStoryWrites } from '../api'
import { useReplaceScreen } from './useReplaceScreen'

/** Returns a function that completes the story, unless it is already complete, and opens Story End. */
export const useFinishStory = ({ id: storyId, profileId, status }) => {
  const replaceScreen = useReplaceScreen()
  const { completeStory } = useStoryWrites()
  return useCallback(() => {
    if (status !== 'completed') completeStory({ profileId, storyId })
    replaceScreen('StoryEnd', { profileId, storyId })
  }, [replaceScreen, completeStory, profileId, storyId, status])
}
