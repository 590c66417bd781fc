import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { useAdultGate, useReportUnsavedChanges } from '../adultGate/AdultGateContext'
import { BottomSheet } from './BottomSheet'
import { DiscardConfirmation } from './DiscardConfirmation'

/** While `hasChanges`, asks before a button, Android's back or a swipe removes the screen. */
export const UnsavedChangesGuard = ({ hasChanges }) => {
  const navigation = useNavigation()
  const { isClosed: isGateClosed } = useAdultGate()
  const [pendingAction, setPendingAction] = useState(null)
  const close = () => setPendingAction(null)

  // A closed gate hides this sheet, so the gate asks instead.
  useReportUnsavedChanges(hasChanges)
  usePreventRemove(hasChanges && !isGateClosed, ({ data }) => {
    Keyboard.dismiss()
    setPendingAction(data.action)
  })

  // A save that completes during the confirmation lets the pending navigation proceed.
  useEffect(() => {
    if (pendingAction && !hasChanges) navigation.dispatch(pendingAction)
  }, [hasChanges, navigation, pendingAction])

  const discardChanges = () => {
    close()
    navigation.dispatch(pendingAction)
  }

  return (
    <BottomSheet isVisible={hasChanges && pendingAction !== null} onClose={close}>
      <DiscardConfirmation onDiscard={discardChanges} onKeep={close} />
    </BottomSheet>
  )
}
