import { useEffect } from 'react'
import { StoryBoundary } from '../../components/StoryBoundary'
import { StoryReader } from './StoryReader'

export const ReaderScreen = ({ navigation, route }) => (
  <StoryBoundary {...route.params}>
    {({ story, profile }) => story.nodes.length > 0
      ? <StoryReader key={story.id} storyId={story.id} profile={profile} />
      : <LoaderRedirect story={story} navigation={navigation} />}
  </StoryBoundary>
)

const LoaderRedirect = ({ story: { id: storyId, profileId, theme, lengthNodes }, navigation }) => {
  useEffect(() => {
    navigation.replace('StoryLoader', { profileId, storyId, theme, lengthNodes })
  }, [navigation, profileId, storyId, theme, lengthNodes])
  return null
}
