import { useTranslation } from 'react-i18next'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { GenerationFailure } from '../../components/GenerationFailure'
import { RetryActions } from '../../components/RetryActions'
import { Screen } from '../../components/Screen'

const FAILURES_BY_CODE = {
  offline: { sprite: 'satellite-antenna', titleKey: 'errors.offline', messageKey: 'common.offlineHint', canRetry: true },
  story_limit_reached: { sprite: 'books', titleKey: 'storyLoader.limitTitle', messageKey: 'storyLoader.limitMessage', canRetry: false },
  profile_not_in_plan: { sprite: 'locked', titleKey: 'common.askGrownUp', messageKey: 'common.notInPlanMessage', canRetry: false }
}

const DEFAULT_FAILURE = { sprite: 'construction', titleKey: 'errors.generation_failed', messageKey: 'storyLoader.failedMessage', canRetry: true }

export const FailureView = ({ header, error, theme, avatar, onRetry, onLeave }) => {
  const { t } = useTranslation()
  const { sprite, titleKey, messageKey, canRetry } = FAILURES_BY_CODE[error.code] ?? DEFAULT_FAILURE

  const footer = canRetry
    ? <RetryActions onRetry={onRetry} onLeave={onLeave} />
    : (
      <ActionBar speakerText={t('common.backToLibrary')}>
        <Button icon='book-open' title={t('common.backToLibrary')} onPress={onLeave} />
      </ActionBar>
      )

  return (
    <Screen header={header} footer={footer}>
      <GenerationFailure theme={theme} avatar={avatar} sprite={sprite} title={t(titleKey)} message={t(messageKey)} />
    </Screen>
  )
}
