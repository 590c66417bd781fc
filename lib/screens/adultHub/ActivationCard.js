import { useTranslation } from 'react-i18next'
import { useActivateProfile } from '../../api'
import { NoticeCard } from '../../components/NoticeCard'
import { useErrorMessage } from '../../hooks/useErrorMessage'

/** After a downgrade, offers to make `profile` the one that can generate stories. */
export const ActivationCard = ({ profile: { id, name } }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const activateProfile = useActivateProfile()

  return (
    <NoticeCard
      title={t('adultHub.inactiveTitle', { name })}
      message={t('adultHub.inactiveMessage')}
      actionLabel={t('adultHub.activate', { name })}
      onAction={() => activateProfile.mutate(id)}
      isLoading={activateProfile.isPending}
      error={getErrorMessage(activateProfile.error)}
    />
  )
}
