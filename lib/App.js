import { useFonts } from 'expo-font'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { AppProviders } from './AppProviders'
import { colors } from './constants/colors'
import { fontAssets } from './constants/fonts'
import { ErrorBoundary } from './ErrorBoundary'
import { RootNavigator } from './navigation/RootNavigator'
import { createSessionManager } from './session/sessionManager'
import { SessionProvider } from './session/SessionProvider'

/**
 * The splash screen stays until the fonts and the stored session are loaded. Neither needs the network.
 *
 * @param {{ services: import('./services/ServicesContext').Services }} props
 */
export function App ({ services }) {
  const [sessionManager] = useState(() => createSessionManager(services))
  const [areFontsLoaded, fontError] = useFonts(fontAssets)

  useEffect(() => {
    setBackgroundColorAsync(colors.background)
    sessionManager.restore()
  }, [sessionManager])

  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders services={services}>
        <ErrorBoundary>
          <SessionProvider sessionManager={sessionManager}>
            {(areFontsLoaded || fontError) && <RootNavigator />}
          </SessionProvider>
        </ErrorBoundary>
      </AppProviders>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background }
})
