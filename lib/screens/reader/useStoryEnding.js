import { useCallback, useEffect } from 'react'
import { useGenerateQuiz } from '../../api'
import { useFinishStory } from '../../hooks/useFinishStory'
import { useReplaceScreen } from '../../hooks/useReplaceScreen'

/** Leads from the ending to the Quiz or to Story End. The quiz is fetched while the ending is read. */
export const useStoryEnding = ({ story, profile, node, tracker }) => {
  const { id: storyId, profileId } = story
  const replaceScreen = useReplaceScreen()
  const finishStory = useFinishStory(story)
  const { mutate: generateQuiz } = useGenerateQuiz(storyId)

  const hasQuiz = profile.quizzesOn && story.status !== 'completed'
  const shouldPrefetchQuiz = hasQuiz && node.isEnding && !story.quiz
  useEffect(() => {
    if (shouldPrefetchQuiz) generateQuiz()
  }, [shouldPrefetchQuiz, generateQuiz])

  const finishReading = useCallback(() => {
    tracker.endSession()
    if (hasQuiz) replaceScreen('Quiz', { profileId, storyId })
    else finishStory()
  }, [tracker, hasQuiz, replaceScreen, finishStory, profileId, storyId])

  return { hasQuiz, finishReading }
}
