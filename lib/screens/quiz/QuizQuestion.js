import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressDots } from '../../components/ProgressDots'
import { Screen } from '../../components/Screen'
import { StoryHeader } from '../../components/StoryHeader'
import { spacing } from '../../constants/layout'
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { AnswerOption } from './AnswerOption'
import { FeedbackPanel } from './FeedbackPanel'
import { QuestionCard } from './QuestionCard'
import { useRevealOptions } from './useRevealOptions'

const getOptionStatus = (optionIndex, answer, correctIndex) => {
  if (answer === undefined) return 'neutral'
  if (optionIndex === correctIndex) return 'correct'
  return optionIndex === answer ? 'incorrect' : 'neutral'
}

/** One question with its options and, once it is answered, the feedback. The first answer is final. */
export const QuizQuestion = ({ story, profile, questionIndex, isLast, onAnswer, onContinue }) => {
  const { questions, answers } = story.quiz
  const { prompt, options, correctIndex, explanation } = questions[questionIndex]
  const answer = answers[questionIndex]
  const storyStyle = useStoryStyle(story, profile)
  const isGuarded = useDoubleTapGuard()
  // The cache notifies asynchronously, so `answer` alone would let through a second tap.
  const hasAnsweredRef = useRef(false)
  const { scrollRef, scrollProps, recordOptionLayout } = useRevealOptions(correctIndex, answer)
  // The pictures run from the story's first node to its last.
  const { spriteId } = story.nodes[Math.round(questionIndex / (questions.length - 1) * (story.nodes.length - 1))]

  const submitAnswer = optionIndex => {
    if (hasAnsweredRef.current) return
    hasAnsweredRef.current = true
    onAnswer(optionIndex)
    notificationAsync(optionIndex === correctIndex ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning)
  }

  return (
    <Screen
      backgroundColor={storyStyle.background}
      scrollRef={scrollRef}
      scrollProps={scrollProps}
      contentStyle={styles.content}
      header={
        <StoryHeader profile={profile}>
          <ProgressDots count={questions.length} index={questionIndex} color={storyStyle.accent} />
        </StoryHeader>
      }
      footer={answer !== undefined && (
        <FeedbackPanel
          isCorrect={answer === correctIndex}
          isLast={isLast}
          explanation={explanation}
          language={story.language}
          storyStyle={storyStyle}
          onContinue={onContinue}
        />
      )}
    >
      <QuestionCard story={story} avatar={profile.avatar} spriteId={spriteId} prompt={prompt} storyStyle={storyStyle} />
      {options.map((option, index) => (
        <View key={index} onLayout={({ nativeEvent }) => recordOptionLayout(index, nativeEvent.layout)}>
          <AnswerOption
            label={option}
            disabled={answer !== undefined || isGuarded}
            status={getOptionStatus(index, answer, correctIndex)}
            language={story.language}
            storyStyle={storyStyle}
            onPress={() => submitAnswer(index)}
          />
        </View>
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: spacing.xxs, paddingBottom: spacing.sm }
})
