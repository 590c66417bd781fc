import { useKeepAwake } from 'expo-keep-awake'
import { useState } from 'react'
import { useStory } from '../../api'
import { ProgressDots } from '../../components/ProgressDots'
import { StoryHeader } from '../../components/StoryHeader'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { useReadingSession } from '../../readingSession/useReadingSession'
import { ChoicePanel } from './ChoicePanel'
import { DefinitionSheet } from './DefinitionSheet'
import { EndingPanel } from './EndingPanel'
import { FailedNodeView } from './FailedNodeView'
import { PageCard } from './PageCard'
import { PlaybackBar } from './PlaybackBar'
import { ReaderLayout } from './ReaderLayout'
import { ReaderText } from './ReaderText'
import { StillReadingButton } from './StillReadingButton'
import { useChoiceRequest } from './useChoiceRequest'
import { useNodePlayback } from './useNodePlayback'
import { usePageScroll } from './usePageScroll'
import { useStoryEnding } from './useStoryEnding'
import { useStoryPosition } from './useStoryPosition'

/** The Reader for a story that has at least one node. */
export const StoryReader = ({ storyId, profile }) => {
  // Read here, not passed down, so that the render which turns the page already has the new node.
  const { data: story, isFetching } = useStory(storyId)
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const storyStyle = useStoryStyle(story, profile)
  const { node, goToNode } = useStoryPosition(story, isFetching)
  const { status: requestStatus, choiceId, choose, retry, dismiss } = useChoiceRequest(story, node, goToNode)
  const isWaiting = ['pending', 'failed'].includes(requestStatus)
  const { tracker, isIdle } = useReadingSession({ story, node, isPaused: isWaiting })
  const { recordActivity, confirmReading } = tracker
  const playback = useNodePlayback({ node, language: story.language, isPassageMode: profile.passageMode, tracker })
  const { passage, readAloud } = playback
  const { isEndVisible, scrollToEnd, scrollDown, revealElement, onTextLayout, ...scroll } = usePageScroll(passage, tracker)
  const ending = useStoryEnding({ story, profile, node, tracker })
  const [definedWordId, setDefinedWordId] = useState(null)

  /** Wraps an action that moves past the passage on screen. */
  const afterPassage = action => (...args) => {
    readAloud.stop()
    tracker.recordPassedWords(passage.at(-1).index + 1)
    action(...args)
  }

  const goToNextNode = () => goToNode(node.index + 1)
  const goToPreviousNode = node.index > 0 ? () => goToNode(node.index - 1) : undefined
  // Next never skips text that is still below the viewport.
  const advancePassage = isEndVisible ? afterPassage(playback.goToNextPassage) : scrollDown
  const isDecided = node.index < story.nodes.length - 1

  if (requestStatus === 'failed') {
    return <FailedNodeView story={story} profile={profile} onRetry={retry} onDismiss={dismiss} />
  }

  return (
    <ReaderLayout
      theme={story.theme}
      avatar={profile.avatar}
      spriteId={node.spriteId}
      storyStyle={storyStyle}
      scroll={scroll}
      onActivity={recordActivity}
      header={
        <StoryHeader profile={profile}>
          {isIdle
            ? <StillReadingButton onPress={confirmReading} />
            : <ProgressDots count={story.lengthNodes} index={node.index} color={storyStyle.accent} />}
        </StoryHeader>
      }
      footer={
        <PlaybackBar
          playback={playback}
          requestStatus={requestStatus}
          isEnding={node.isEnding}
          isEndVisible={isEndVisible}
          onPrevious={playback.goToPreviousPassage ?? goToPreviousNode}
          onNextPassage={playback.goToNextPassage && advancePassage}
          onNextNode={isDecided ? afterPassage(goToNextNode) : undefined}
          onScrollToEnd={scrollToEnd}
          onRetry={retry}
        />
      }
    >
      <PageCard
        story={story}
        nodeIndex={node.index}
        storyStyle={storyStyle}
        passageIndex={playback.passageIndex}
        passageCount={playback.passageCount}
      >
        <ReaderText
          key={`${node.id}/${playback.passageIndex}`}
          words={passage}
          practiceWordSpans={node.practiceWordSpans}
          language={story.language}
          storyStyle={storyStyle}
          readAloud={readAloud}
          onPracticeWordPress={setDefinedWordId}
          onLayout={onTextLayout}
          onSpokenWordChange={revealElement}
        />
      </PageCard>
      {!playback.goToNextPassage && (node.isEnding
        ? <EndingPanel storyStyle={storyStyle} hasQuiz={ending.hasQuiz} onFinish={afterPassage(ending.finish)} />
        : <ChoicePanel
            story={story}
            node={node}
            avatar={profile.avatar}
            storyStyle={storyStyle}
            selectedChoiceId={node.chosenChoiceId ?? choiceId}
            isPending={requestStatus === 'pending'}
            onChoose={afterPassage(isDecided ? goToNextNode : choose)}
          />)}
      <DefinitionSheet
        word={story.practiceWords.find(word => word.id === definedWordId)}
        language={story.language}
        storyStyle={storyStyle}
        onClose={() => setDefinedWordId(null)}
      />
    </ReaderLayout>
  )
}
