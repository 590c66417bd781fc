import { useNavigation } from '@react-navigation/native'
import { useStory } from '../api'
import { ProfileBoundary } from './ProfileBoundary'
import { QueryBoundary } from './QueryBoundary'
import { Screen } from './Screen'
import { ScreenHeader } from './ScreenHeader'

/**
 * Loads the story and the profile of a story route. Renders `children({ story, profile })`
 * as soon as both are cached, and the loading or error state with a way back until then.
 */
export const StoryBoundary = ({ profileId, storyId, children }) => {
  const navigation = useNavigation()
  const storyQuery = useStory(storyId)
  const story = storyQuery.data

  if (story) return <ProfileBoundary profileId={profileId}>{profile => children({ story, profile })}</ProfileBoundary>
  return (
    <Screen header={<ScreenHeader onClose={() => navigation.goBack()} />}>
      <QueryBoundary isSpoken query={storyQuery}>{() => null}</QueryBoundary>
    </Screen>
  )
}
