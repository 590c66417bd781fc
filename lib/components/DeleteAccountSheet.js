import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeleteAccount, useEntitlement, useManageSubscription } from '../api'
import { tints } from '../constants/colors'
import { useErrorMessage } from '../hooks/useErrorMessage'
import { BottomSheet } from './BottomSheet'
import { Button } from './Button'
import { Confirmation } from './Confirmation'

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
  const [isCancelStepDone, setIsCancelStepDone] = useState(false)
  const renewingStore = entitlement?.willRenew ? entitlement.store : null
  // A manage page that fails to open must not block deletion.
  const canContinue = manageSubscription.isSuccess || manageSubscription.isError

  const close = () => {
    setIsCancelStepDone(false)
    manageSubscription.reset()
    deleteAccount.reset()
    onClose()
  }

  // Continue is a separate button, so that a double tap on the first step's action cannot delete the account.
  const cancelStep = (
    <Confirmation
      sprite='coin'
      title={t('deleteAccount.cancelTitle')}
      message={t('deleteAccount.cancelMessage')}
      confirmLabel={t('deleteAccount.openStore')}
      onConfirm={() => manageSubscription.mutate()}
      onCancel={close}
      isLoading={manageSubscription.isPending}
      error={getErrorMessage(manageSubscription.error)}
    >
      {canContinue && <Button variant='secondary' size='medium' title={t('common.continue')} onPress={() => setIsCancelStepDone(true)} />}
    </Confirmation>
  )

  const deleteStep = (
    <Confirmation
      sprite='closed-book'
      tint={tints.pink}
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message', { context: renewingStore })}
      confirmLabel={t('account.delete')}
      onConfirm={() => deleteAccount.mutate()}
      onCancel={close}
      isDestructive
      isLoading={deleteAccount.isPending}
      error={getErrorMessage(deleteAccount.error)}
    />
  )

  return (
    <BottomSheet isVisible={isVisible} onClose={close}>
      {renewingStore === 'app_store' && !isCancelStepDone ? cancelStep : deleteStep}
    </BottomSheet>
  )
}
