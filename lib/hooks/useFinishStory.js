import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useStoryWrites } from '../api'

/** Returns a function that completes the story, unless it is already complete, and opens Story End. */
export const useFinishStory = ({ id: storyId, profileId, status }) => {
  const navigation = useNavigation()
  const { completeStory } = useStoryWrites()
  return useCallback(() => {
    if (status !== 'completed') completeStory({ profileId, storyId })
    navigation.replace('StoryEnd', { profileId, storyId })
  }, [navigation, completeStory, profileId, storyId, status])
}
