import { StoryBoundary } from '../../components/StoryBoundary'
import { QuizLoader } from './QuizLoader'
import { QuizQuestions } from './QuizQuestions'

export const QuizScreen = ({ route }) => (
  <StoryBoundary {...route.params}>
    {({ story, profile }) => story.quiz
      ? <QuizQuestions story={story} profile={profile} />
      : <QuizLoader story={story} profile={profile} />}
  </StoryBoundary>
)
