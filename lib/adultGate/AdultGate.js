import { useNavigation } from '@react-navigation/native'
import { useEffect, useMemo, useRef, useState } from 'react'
import { AppState, Keyboard, Platform, StyleSheet, View } from 'react-native'
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard'
import { AdultGateContext, useAdultGate } from './AdultGateContext'
import { GatePrompt } from './GatePrompt'

/**
 * Renders the gate until an adult passes it, then `children`. When the app goes to the background or the
 * enclosing route loses focus, the gate returns and `children` stay mounted but hidden, so edits survive.
 * Inside another gate it only renders `children`.
 */
export const AdultGate = (props) => {
  const { isOpen, isClosed } = useAdultGate()
  return isOpen || isClosed ? props.children : <OutermostGate {...props} />
}

const OutermostGate = ({ onCancel, isInitiallyOpen = false, children }) => {
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(isInitiallyOpen)
  const [hasOpened, setHasOpened] = useState(isInitiallyOpen)
  const [unsavedFormCount, setUnsavedFormCount] = useState(0)
  const pendingTaskCount = useRef(0)

  useEffect(() => {
    const close = () => {
      Keyboard.dismiss()
      setIsOpen(false)
    }
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background' && pendingTaskCount.current === 0) close()
    })
    const removeBlurListener = navigation.addListener('blur', () => {
      // Reading the terms is part of checkout, and `Legal` leads nowhere but back.
      if (navigation.getState().routes.at(-1).name !== 'Legal') close()
    })
    return () => {
      appStateSubscription.remove()
      removeBlurListener()
    }
  }, [navigation])

  const context = useMemo(() => ({
    isOpen,
    isClosed: !isOpen,
    setUnsavedFormCount,
    keepOpenDuring: async (task) => {
      pendingTaskCount.current += 1
      try {
        return await task()
      } finally {
        pendingTaskCount.current -= 1
      }
    }
  }), [isOpen])

  const open = () => {
    setIsOpen(true)
    setHasOpened(true)
  }

  return (
    <>
      {hasOpened && (
        <View collapsable={false} style={isOpen ? styles.visible : styles.hidden} aria-hidden={!isOpen}>
          <AdultGateContext value={context}>{children}</AdultGateContext>
        </View>
      )}
      {!isOpen && <GatePrompt onPass={open} onCancel={onCancel} />}
      <UnsavedChangesGuard hasChanges={!isOpen && unsavedFormCount > 0} />
    </>
  )
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  // On iOS `display: 'none'` destroys the native views, including the nested stack and its scroll positions.
  hidden: Platform.select({
    ios: { position: 'absolute', width: '100%', height: '100%', opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' }
  })
})
