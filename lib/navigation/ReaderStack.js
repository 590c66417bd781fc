import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { LegalScreen } from '../screens/legal/LegalScreen'
import { PaywallScreen } from '../screens/paywall/PaywallScreen'
import { QuizScreen } from '../screens/quiz/QuizScreen'
import { ReaderScreen } from '../screens/reader/ReaderScreen'
import { StoryEndScreen } from '../screens/storyEnd/StoryEndScreen'
import { StoryPathScreen } from '../screens/storyPath/StoryPathScreen'
import { AdultStack } from './AdultStack'
import { screenOptions } from './navigationOptions'
import { ReaderRouteLayout } from './ReaderRouteLayout'

const Stack = createNativeStackNavigator()

const renderRouteLayout = props => <ReaderRouteLayout {...props} />

export function ReaderStack () {
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={renderRouteLayout}>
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
