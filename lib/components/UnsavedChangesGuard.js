import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useAdultGate } from '../adultGate/AdultGateContext'
import { ConfirmationSheet } from './ConfirmationSheet'

/** While `hasChanges`, asks before a button, Android's back or a swipe removes the screen. */
export const UnsavedChangesGuard = ({ hasChanges }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isClosed: isGateClosed } = useAdultGate()
  const [pendingAction, setPendingAction] = useState(null)

  // A closed gate hides the question, so blocking then would disable the gate's own close button.
  usePreventRemove(hasChanges && !isGateClosed, ({ data }) => {
    Keyboard.dismiss()
    setPendingAction(data.action)
  })

  const discardChanges = () => {
    setPendingAction(null)
    navigation.dispatch(pendingAction)
  }

  return (
    <ConfirmationSheet
      isVisible={pendingAction !== null}
      onClose={() => setPendingAction(null)}
      sprite='pencil'
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keep')}
      onConfirm={discardChanges}
      isDestructive
    />
  )
}
