import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useSession } from '../api'
import { navigationTheme } from './navigationOptions'
import { ReaderStack } from './ReaderStack'
import { SignedOutStack } from './SignedOutStack'
import { useLaunchState } from './useLaunchState'

// No state is restored and no link is handled, so only the routes' own actions reach the adult side.
const containerProps = { theme: navigationTheme, documentTitle: { enabled: false }, onReady: hideSplashScreen }

function SignedInNavigator () {
  const navigationRef = useNavigationContainerRef()
  const initialState = useLaunchState(navigationRef)
  return <NavigationContainer {...containerProps} ref={navigationRef} initialState={initialState}><ReaderStack /></NavigationContainer>
}

export function RootNavigator () {
  const { accountId } = useSession()
  return accountId ? <SignedInNavigator /> : <NavigationContainer {...containerProps}><SignedOutStack /></NavigationContainer>
}
