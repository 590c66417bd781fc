import { useTranslation } from 'react-i18next'
import { ActionBar } from './ActionBar'
import { Button } from './Button'

/** The footer of GenerationFailure. */
export const RetryActions = ({ onRetry, onLeave, isLoading = false }) => {
  const { t } = useTranslation()

  return (
    <ActionBar speakerText={t('common.tryAgain')}>
      <Button icon='rotate-right' title={t('common.tryAgain')} isLoading={isLoading} onPress={onRetry} />
      <Button variant='text' title={t('common.backToLibrary')} onPress={onLeave} />
    </ActionBar>
  )
}
