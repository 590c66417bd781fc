import { useKeepAwake } from 'expo-keep-awake'
import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStory } from '../../api'
import { useReadingSession } from '../../readingSession/useReadingSession'
import { FailedNodeView } from './FailedNodeView'
import { ReaderPage } from './ReaderPage'
import { useChoiceRequest } from './useChoiceRequest'
import { useStoryEnding } from './useStoryEnding'
import { useStoryPosition } from './useStoryPosition'

/** The state of the Reader for a story that has at least one node: position, choice request and reading session. */
export const StoryReader = ({ storyId, profile }) => {
  // Read here, not passed down, so that the render which turns the page already has the new node.
  const { data: story, isFetching } = useStory(storyId)
  const { node, goToNode } = useStoryPosition(story, isFetching)
  const { status, choiceId, isFailureVisible, choose, retry, dismissFailure } = useChoiceRequest(storyId, node, goToNode)
  const { tracker, isIdle } = useReadingSession({ story, node, isPaused: status === 'pending' || isFailureVisible })
  const { hasQuiz, finishReading } = useStoryEnding({ story, profile, node, tracker })
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })

  // `story` changes with each saved position, which must not render the page again.
  const { profileId, title, theme, language, lengthNodes, practiceWords } = story
  const storyDetails = useMemo(
    () => ({ id: storyId, profileId, title, theme, language, lengthNodes, practiceWords }),
    [storyId, profileId, title, theme, language, lengthNodes, practiceWords]
  )

  // The page stays mounted under the failure, so that it keeps its scroll position.
  return (
    <>
      <View aria-hidden={isFailureVisible} style={styles.page}>
        <ReaderPage
          story={storyDetails}
          profile={profile}
          node={node}
          tracker={tracker}
          isIdle={isIdle}
          hasQuiz={hasQuiz}
          requestStatus={status}
          requestedChoiceId={choiceId}
          onGoToNode={goToNode}
          onChoose={choose}
          onRetry={retry}
          onFinish={finishReading}
        />
      </View>
      {isFailureVisible && (
        <FailedNodeView theme={theme} profile={profile} isRetrying={status === 'pending'} onRetry={retry} onDismiss={dismissFailure} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, zIndex: 0 }
})
