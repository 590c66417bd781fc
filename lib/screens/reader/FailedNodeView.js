import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { GenerationFailure } from '../../components/GenerationFailure'
import { RetryActions } from '../../components/RetryActions'
import { Screen } from '../../components/Screen'
import { StoryHeader } from '../../components/StoryHeader'

/** Covers the page when the next node could not be generated. Close and Android's back return to the page and its choices. */
export const FailedNodeView = ({ theme, profile, isRetrying, onRetry, onDismiss }) => {
  const navigation = useNavigation()

  usePreventRemove(true, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) onDismiss()
    else navigation.dispatch(action)
  })

  return (
    <Screen
      style={StyleSheet.absoluteFill}
      header={<StoryHeader profile={profile} onClose={onDismiss} />}
      footer={<RetryActions isLoading={isRetrying} onRetry={onRetry} onLeave={() => navigation.popTo('Library', { profileId: profile.id })} />}
    >
      <GenerationFailure theme={theme} avatar={profile.avatar} />
    </Screen>
  )
}
