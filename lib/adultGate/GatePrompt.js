import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { BackHandler } from 'react-native'
import { useAccount } from '../api'
import { QueryBoundary } from '../components/QueryBoundary'
import { Screen } from '../components/Screen'
import { ScreenHeader } from '../components/ScreenHeader'
import { RecoveryForm } from './RecoveryForm'
import { YearForm } from './YearForm'

/** The closed gate: asks for a year of birth, or adds another adult's year after an emailed code. */
export const GatePrompt = ({ onPass, onCancel }) => {
  const accountQuery = useAccount()
  const [isRecovering, setIsRecovering] = useState(false)

  // Without this handler, Android's back button would navigate the hidden screens.
  useFocusEffect(useCallback(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isRecovering) setIsRecovering(false)
      else onCancel()
      return true
    })
    return () => subscription.remove()
  }, [isRecovering, onCancel]))

  if (!accountQuery.data) {
    return (
      <Screen header={<ScreenHeader onClose={onCancel} />}>
        <QueryBoundary query={accountQuery} />
      </Screen>
    )
  }
  if (isRecovering) {
    return <RecoveryForm email={accountQuery.data.email} onPass={onPass} onBack={() => setIsRecovering(false)} />
  }
  return <YearForm onPass={onPass} onCancel={onCancel} onRecover={() => setIsRecovering(true)} />
}
