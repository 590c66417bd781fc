import { useTranslation } from 'react-i18next'
import { useDeleteAccount, useEntitlement, useManageSubscription } from '../api'
import { tints } from '../constants/colors'
import { useErrorMessage } from '../hooks/useErrorMessage'
import { ConfirmationSheet } from './ConfirmationSheet'

/**
 * Confirms and performs account deletion. Only the buyer can cancel an App Store subscription,
 * so while one renews, the first step opens the store's manage page.
 */
export const DeleteAccountSheet = ({ isVisible, onClose }) => {
  const { t } = useTranslation()
  const getErrorMessage = useErrorMessage()
  const { data: entitlement } = useEntitlement()
  const manageSubscription = useManageSubscription()
  const deleteAccount = useDeleteAccount()
  const renewingStore = entitlement?.willRenew ? entitlement.store : null
  // A manage page that fails to open must not block deletion, so any settled attempt ends the step.
  const isCancelStep = renewingStore === 'app_store' && (manageSubscription.isIdle || manageSubscription.isPending)
  const mutation = isCancelStep ? manageSubscription : deleteAccount

  const close = () => {
    manageSubscription.reset()
    deleteAccount.reset()
    onClose()
  }

  const stepProps = isCancelStep
    ? { title: t('deleteAccount.cancelTitle'), message: t('deleteAccount.cancelMessage'), confirmLabel: t('deleteAccount.openStore') }
    : { title: t('deleteAccount.title'), message: t('deleteAccount.message', { context: renewingStore }), confirmLabel: t('account.delete') }

  return (
    <ConfirmationSheet
      {...stepProps}
      isVisible={isVisible}
      onClose={close}
      sprite='closed-book'
      tint={tints.pink}
      onConfirm={() => mutation.mutate()}
      isDestructive={!isCancelStep}
      isLoading={mutation.isPending}
      error={getErrorMessage(deleteAccount.error)}
    />
  )
}
