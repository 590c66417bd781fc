import { useTranslation } from 'react-i18next'
import { useSignOut, useUnsentRequestCount } from '../api'
import { useErrorMessage } from '../hooks/useErrorMessage'
import { ConfirmationSheet } from './ConfirmationSheet'

/** Confirms and performs sign-out, with a warning if the outbox still holds requests. */
export const SignOutSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const signOut = useSignOut()
  const hasUnsentRequests = useUnsentRequestCount() > 0
  const variant = hasUnsentRequests ? 'unsent' : 'default'

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      sprite={hasUnsentRequests ? 'satellite-antenna' : 'key'}
      title={t(`signOut.${variant}.title`)}
      message={t(`signOut.${variant}.message`)}
      confirmLabel={t(`signOut.${variant}.confirm`)}
      onConfirm={() => signOut.mutate()}
      isDestructive={hasUnsentRequests}
      isLoading={signOut.isPending}
      error={getErrorMessage(signOut.error)}
    />
  )
}
