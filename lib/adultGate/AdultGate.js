import { useNavigation } from '@react-navigation/native'
import { useEffect, useMemo, useRef, useState } from 'react'
import { AppState, Keyboard, StyleSheet, View } from 'react-native'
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
        <View style={isOpen ? styles.visible : styles.hidden} aria-hidden={!isOpen}>
          <AdultGateContext value={context}>{children}</AdultGateContext>
        </View>
      )}
      {!isOpen && <GatePrompt onPass={open} onCancel={onCancel} />}
    </>
  )
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' }
})
