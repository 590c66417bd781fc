import { useEffect } from 'react'
import { useProfile } from '../../api'
import { ProfileButton } from '../../components/ProfileButton'
import { ScreenHeader } from '../../components/ScreenHeader'
import { FailureView } from './FailureView'
import { LoadingView } from './LoadingView'
import { useFirstNode } from './useFirstNode'

/** Shows the loader until the story's first node exists, then replaces itself with the Reader. */
export const StoryLoaderScreen = ({ navigation, route }) => {
  const { profileId, theme, lengthNodes } = route.params
  const { data: profile } = useProfile(profileId)
  const { story, error, retry } = useFirstNode(route.params)
  const needsSubscription = error?.code === 'subscription_required'

  useEffect(() => {
    if (story) navigation.replace('Reader', { profileId, storyId: story.id })
    else if (needsSubscription) navigation.replace('Paywall')
  }, [navigation, profileId, story, needsSubscription])

  const returnToLibrary = () => navigation.popTo('Library', { profileId })
  const header = <ScreenHeader onClose={returnToLibrary} right={<ProfileButton profile={profile} onPress={() => navigation.popTo('ProfilePicker')} />} />

  return error && !needsSubscription
    ? <FailureView header={header} error={error} theme={theme} avatar={profile?.avatar} onRetry={retry} onLeave={returnToLibrary} />
    : <LoadingView header={header} profile={profile} theme={theme} lengthNodes={lengthNodes} />
}
