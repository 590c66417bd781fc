import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useSessionRecovery } from '../readingSession/useSessionStore'
import { LegalScreen } from '../screens/legal/LegalScreen'
import { LibraryScreen } from '../screens/library/LibraryScreen'
import { PaywallScreen } from '../screens/paywall/PaywallScreen'
import { ProfilePickerScreen } from '../screens/profilePicker/ProfilePickerScreen'
import { QuizScreen } from '../screens/quiz/QuizScreen'
import { ReaderScreen } from '../screens/reader/ReaderScreen'
import { StoryEndScreen } from '../screens/storyEnd/StoryEndScreen'
import { StoryLoaderScreen } from '../screens/storyLoader/StoryLoaderScreen'
import { StoryPathScreen } from '../screens/storyPath/StoryPathScreen'
import { StorySetupScreen } from '../screens/storySetup/StorySetupScreen'
import { AdultStack } from './AdultStack'
import { screenOptions } from './navigationOptions'
import { ReaderRouteLayout } from './ReaderRouteLayout'

const Stack = createNativeStackNavigator()

const renderRouteLayout = props => <ReaderRouteLayout {...props} />

export function ReaderStack () {
  useSessionRecovery()
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={renderRouteLayout}>
      <Stack.Screen name='ProfilePicker' component={ProfilePickerScreen} />
      <Stack.Screen name='Library' component={LibraryScreen} />
      <Stack.Screen name='StorySetup' component={StorySetupScreen} />
      <Stack.Screen name='StoryLoader' component={StoryLoaderScreen} />
      <Stack.Screen name='Reader' component={ReaderScreen} />
      <Stack.Screen name='Quiz' component={QuizScreen} />
      <Stack.Screen name='StoryEnd' component={StoryEndScreen} />
      <Stack.Screen name='StoryPath' component={StoryPathScreen} />
      <Stack.Screen name='Paywall' component={PaywallScreen} />
      <Stack.Screen name='Legal' component={LegalScreen} />
      <Stack.Screen name='Adult' component={AdultStack} />
    </Stack.Navigator>
  )
}
