import { useState } from 'react'
import { useStoryWrites } from '../../api'
import { useFinishStory } from '../../hooks/useFinishStory'
import { QuizQuestion } from './QuizQuestion'

/** Asks the questions from the first unanswered one on. Each answer is saved at once, and the last one completes the story. */
export const QuizQuestions = ({ story, profile }) => {
  const { questions, answers } = story.quiz
  const lastIndex = questions.length - 1
  const { saveQuizAnswers, completeStory } = useStoryWrites()
  const finishStory = useFinishStory(story)
  const [questionIndex, setQuestionIndex] = useState(Math.min(answers.length, lastIndex))
  const isLast = questionIndex === lastIndex

  const saveAnswer = optionIndex => {
    const ids = { profileId: profile.id, storyId: story.id }
    saveQuizAnswers({ ...ids, answers: [...answers, optionIndex] })
    if (isLast) completeStory(ids)
  }

  return (
    <QuizQuestion
      key={questionIndex}
      story={story}
      profile={profile}
      questionIndex={questionIndex}
      isLast={isLast}
      onAnswer={saveAnswer}
      onContinue={isLast ? finishStory : () => setQuestionIndex(questionIndex + 1)}
    />
  )
}
