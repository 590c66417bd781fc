import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { isOfflineError, isPaymentRequiredError, useGenerateQuiz } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { GenerationFailure } from '../../components/GenerationFailure'
import { Screen } from '../../components/Screen'
import { StoryHeader } from '../../components/StoryHeader'
import { useFinishStory } from '../../hooks/useFinishStory'

/** Requests the quiz. In every state the reader can finish the story without it; a 402 does so at once. */
export const QuizLoader = ({ story, profile }) => {
  const { t } = useTranslation()
  const finishStory = useFinishStory(story)
  const { mutate, error } = useGenerateQuiz(story.id)

  const requestQuiz = () => mutate(undefined, {
    onError: error => {
      if (isPaymentRequiredError(error)) finishStory()
    }
  })
  const requestOnMount = useEffectEvent(requestQuiz)
  useEffect(() => {
    requestOnMount()
  }, [])

  const hasFailed = Boolean(error) && !isPaymentRequiredError(error)
  return (
    <Screen
      header={<StoryHeader profile={profile} />}
      footer={
        <ActionBar>
          <Button
            icon='rotate-right'
            title={t(hasFailed ? 'common.tryAgain' : 'common.loading')}
            isLoading={!hasFailed}
            onPress={requestQuiz}
          />
          <Button variant='text' title={t('quiz.skip')} onPress={finishStory} />
        </ActionBar>
      }
    >
      {hasFailed
        ? <GenerationFailure
            theme={story.theme}
            avatar={profile.avatar}
            sprite={isOfflineError(error) ? 'satellite-antenna' : 'construction'}
            title={t(isOfflineError(error) ? 'errors.offline' : 'quiz.failedTitle')}
            message={t('quiz.failedMessage')}
          />
        : <EmptyState isSpoken sprite='light-bulb' title={t('quiz.loadingTitle')} message={t('quiz.loadingMessage')} />}
    </Screen>
  )
}
