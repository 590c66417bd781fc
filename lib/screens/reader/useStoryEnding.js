import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useGenerateQuiz } from '../../api'
import { useFinishStory } from '../../hooks/useFinishStory'

/** Leads from the ending to the Quiz or to Story End. The quiz is fetched while the ending is read. */
export const useStoryEnding = ({ story, profile, node, tracker }) => {
  const navigation = useNavigation()
  const finishStory = useFinishStory(story)
  const { mutate: generateQuiz } = useGenerateQuiz(story.id)

  const hasQuiz = profile.quizzesOn && story.status !== 'completed'
  const shouldPrefetchQuiz = hasQuiz && node.isEnding && !story.quiz
  useEffect(() => {
    if (shouldPrefetchQuiz) generateQuiz()
  }, [shouldPrefetchQuiz, generateQuiz])

  const finish = () => {
    tracker.endSession()
    if (hasQuiz) navigation.replace('Quiz', { profileId: profile.id, storyId: story.id })
    else finishStory()
  }

  return { hasQuiz, finish }
}
