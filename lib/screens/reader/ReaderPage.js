import { memo, useDeferredValue } from 'react'
import { View } from 'react-native'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { ChoicePanel } from './ChoicePanel'
import { DefinitionSheet } from './DefinitionSheet'
import { EndingPanel } from './EndingPanel'
import { PageCard } from './PageCard'
import { PlaybackBar } from './PlaybackBar'
import { ReaderHeader } from './ReaderHeader'
import { ReaderLayout } from './ReaderLayout'
import { ReaderText } from './ReaderText'
import { useDefinition } from './useDefinition'
import { useNodePlayback } from './useNodePlayback'
import { usePageScroll } from './usePageScroll'
import { useReaderGeometry } from './useReaderGeometry'

/** One node on screen: its scene, its text, read-aloud, and its choices or the ending. */
export const ReaderPage = memo(function ReaderPage ({
  story, profile, node, tracker, isIdle, hasQuiz, requestStatus, requestedChoiceId, onGoToNode, onChoose, onRetry, onFinish
}) {
  const storyStyle = useStoryStyle(story, profile)
  const playback = useNodePlayback({ node, profile, language: story.language, tracker })
  const { passage, readAloud, goToNextPassage } = playback
  const geometry = useReaderGeometry(storyStyle, Boolean(goToNextPassage))
  const scroll = usePageScroll({ passage, geometry, tracker })
  const { isEndVisible, hasTextBelow, scrollDown, scrollToEnd, followHighlight, revealHighlight, onTextLayout } = scroll
  const { practiceWord, selectedWordIndex, sheetHeight, setSheetHeight, openDefinition, closeDefinition } = useDefinition(story.practiceWords)
  const { recordActivity, confirmReading } = tracker
  // A new node shows its first lines at once. What lies below the viewport follows in a background render.
  const isPartial = useDeferredValue(node.id) !== node.id

  /** Wraps an action that moves past the passage on screen. */
  const withPassedWords = action => (...args) => {
    readAloud.stop()
    tracker.recordPassedWords({ first: passage[0].index, last: passage.at(-1).index })
    action(...args)
  }

  const isDecided = node.chosenChoiceId !== null
  const goToNextNode = () => onGoToNode(node.index + 1)
  const goToPreviousNode = node.index > 0 ? () => onGoToNode(node.index - 1) : undefined
  // Next never skips text that is still below the viewport.
  const advancePassage = () => hasTextBelow() ? scrollDown() : withPassedWords(goToNextPassage)()

  const panel = node.isEnding
    ? <EndingPanel storyStyle={storyStyle} hasQuiz={hasQuiz} onFinish={withPassedWords(onFinish)} />
    : (
      <ChoicePanel
        story={story}
        node={node}
        avatar={profile.avatar}
        storyStyle={storyStyle}
        selectedChoiceId={node.chosenChoiceId ?? requestedChoiceId}
        isPending={requestStatus === 'pending'}
        onChoose={withPassedWords(isDecided ? goToNextNode : onChoose)}
      />
      )

  return (
    <ReaderLayout
      theme={story.theme}
      avatar={profile.avatar}
      spriteId={node.spriteId}
      storyStyle={storyStyle}
      geometry={geometry}
      scroll={scroll}
      onActivity={recordActivity}
      header={
        <ReaderHeader
          profile={profile}
          nodeIndex={node.index}
          nodeCount={story.lengthNodes}
          color={storyStyle.accent}
          isIdle={isIdle}
          onConfirmReading={confirmReading}
        />
      }
      footer={
        <PlaybackBar
          playback={playback}
          requestStatus={requestStatus}
          isEnding={node.isEnding}
          isEndVisible={isEndVisible}
          onPrevious={playback.goToPreviousPassage ?? goToPreviousNode}
          onNextPassage={goToNextPassage && advancePassage}
          onNextNode={isDecided ? withPassedWords(goToNextNode) : undefined}
          onScrollToEnd={scrollToEnd}
          onRetry={onRetry}
        />
      }
    >
      <PageCard story={story} storyStyle={storyStyle} passageIndex={playback.passageIndex} passageCount={playback.passageCount}>
        <ReaderText
          key={`${node.id}/${playback.passageIndex}`}
          words={passage}
          isPartial={isPartial}
          selectedWordIndex={selectedWordIndex}
          practiceWordSpans={node.practiceWordSpans}
          language={story.language}
          storyStyle={storyStyle}
          readAloud={readAloud}
          onPracticeWordPress={openDefinition}
          onLayout={onTextLayout}
          onHighlightChange={followHighlight}
        />
      </PageCard>
      {!goToNextPassage && (isPartial ? <View style={{ height: geometry.windowHeight }} /> : panel)}
      {sheetHeight > 0 && <View style={{ height: sheetHeight }} onLayout={() => revealHighlight(sheetHeight)} />}
      <DefinitionSheet
        word={practiceWord}
        language={story.language}
        storyStyle={storyStyle}
        onHeightChange={setSheetHeight}
        onClose={closeDefinition}
      />
    </ReaderLayout>
  )
})
