import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStoryWrites } from '../../api'
import { ProgressDots } from '../../components/ProgressDots'
import { Screen } from '../../components/Screen'
import { StoryHeader } from '../../components/StoryHeader'
import { spacing } from '../../constants/layout'
import { useFinishStory } from '../../hooks/useFinishStory'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { AnswerOption } from './AnswerOption'
import { FeedbackPanel } from './FeedbackPanel'
import { QuestionCard } from './QuestionCard'
import { useRevealOption } from './useRevealOption'

// An option can appear under the Next button, where a double tap would give a final answer.
const DOUBLE_TAP_MS = 400

const getOptionStatus = (optionIndex, answer, correctIndex) => {
  if (answer === undefined) return 'neutral'
  if (optionIndex === correctIndex) return 'correct'
  return optionIndex === answer ? 'incorrect' : 'neutral'
}

/** Asks the questions from the first unanswered one on. Each answer is saved at once and is final. */
export const QuizQuestions = ({ story, profile }) => {
  const { questions, answers } = story.quiz
  const lastIndex = questions.length - 1
  const storyStyle = useStoryStyle(story, profile)
  const { saveQuizAnswers, completeStory } = useStoryWrites()
  const finishStory = useFinishStory(story)
  const [questionIndex, setQuestionIndex] = useState(Math.min(answers.length, lastIndex))
  // The cache notifies asynchronously, so `answers` alone would let through a second tap.
  const answeredIndexRef = useRef(-1)
  const [enabledIndex, setEnabledIndex] = useState(questionIndex)

  useEffect(() => {
    const timeoutId = setTimeout(setEnabledIndex, DOUBLE_TAP_MS, questionIndex)
    return () => clearTimeout(timeoutId)
  }, [questionIndex])

  const question = questions[questionIndex]
  const answer = answers[questionIndex]
  const isLast = questionIndex === lastIndex
  const { scrollRef, scrollProps, recordOptionLayout } = useRevealOption(question.correctIndex, answer)

  const submitAnswer = optionIndex => {
    if (answeredIndexRef.current === questionIndex) return
    answeredIndexRef.current = questionIndex
    const ids = { profileId: profile.id, storyId: story.id }
    saveQuizAnswers({ ...ids, answers: [...answers, optionIndex] })
    if (isLast) completeStory(ids)
    notificationAsync(optionIndex === question.correctIndex ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning)
  }

  return (
    <Screen
      key={questionIndex}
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
          isCorrect={answer === question.correctIndex}
          isLast={isLast}
          explanation={question.explanation}
          language={story.language}
          storyStyle={storyStyle}
          onContinue={isLast ? finishStory : () => setQuestionIndex(questionIndex + 1)}
        />
      )}
    >
      <QuestionCard
        story={story}
        avatar={profile.avatar}
        spriteId={story.nodes[Math.round(questionIndex / lastIndex * (story.nodes.length - 1))].spriteId}
        prompt={question.prompt}
        storyStyle={storyStyle}
      />
      {question.options.map((option, index) => (
        <View key={index} onLayout={({ nativeEvent }) => recordOptionLayout(index, nativeEvent.layout)}>
          <AnswerOption
            label={option}
            disabled={answer !== undefined || questionIndex !== enabledIndex}
            status={getOptionStatus(index, answer, question.correctIndex)}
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
  content: { gap: 10, paddingTop: spacing.xxs, paddingBottom: spacing.lg }
})
