import { useEffect, useState, useSyncExternalStore } from 'react'
import { Button, Modal, ScrollView, StyleSheet, Text, View } from 'react-native'
import { createApiClient } from '../lib/api/client'
import { isBrowser } from './devServices'
import { STORE_MODES } from './fakeBillingStore'

const OPENING_KEY = 'F2'
const OPENING_TOUCH_COUNT = 3

async function setSubscriptionStatus (services, status) {
  const api = createApiClient({ ...services, ...await services.tokenStorage.load() })
  const { plan } = await api.get('/entitlement')
  await services.billingStore.clearPurchases()
  await api.post('/dev/subscription', { body: { plan: plan ?? 'family', status } })
}

function MenuContent ({ services, onClose }) {
  const { billingStore } = services
  const currentMode = useSyncExternalStore(billingStore.mode.subscribe, billingStore.mode.get)
  const [errorMessage, setErrorMessage] = useState(null)
  const createHandler = action => () => action().then(onClose, error => setErrorMessage(error.message))

  return (
    <ScrollView contentContainerStyle={styles.menu}>
      <Text role='heading'>Result of the next purchase: {currentMode}</Text>
      {STORE_MODES.map(mode => <Button key={mode} title={`Store: ${mode}`} onPress={createHandler(async () => billingStore.mode.set(mode))} />)}
      <Text role='heading'>This account</Text>
      {['active', 'past_due', 'expired'].map(status => (
        <Button key={status} title={`Subscription: ${status}`} onPress={createHandler(() => setSubscriptionStatus(services, status))} />
      ))}
      <Button title='Approve pending purchase' onPress={createHandler(billingStore.approvePendingPurchase)} />
      {errorMessage && <Text role='alert'>{errorMessage}</Text>}
      <Button title='Close menu' color='gray' onPress={onClose} />
    </ScrollView>
  )
}

/** Controls the fake store. It draws nothing until it is opened with three fingers, or with F2 in the browser. */
export function DevMenu ({ services, children }) {
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)

  useEffect(() => {
    if (!isBrowser) return
    const handleKeyDown = ({ key }) => key === OPENING_KEY && setIsOpen(true)
    document.addEventListener('keydown', handleKeyDown)
    return () => document.removeEventListener('keydown', handleKeyDown)
  }, [])

  return (
    <View style={styles.root} onTouchStart={({ nativeEvent }) => nativeEvent.touches.length === OPENING_TOUCH_COUNT && setIsOpen(true)}>
      {children}
      {isOpen && <Modal onRequestClose={close}><MenuContent services={services} onClose={close} /></Modal>}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  menu: { gap: 8, paddingHorizontal: 20, paddingVertical: 64 }
})
