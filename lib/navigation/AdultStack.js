import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { AdultGate } from '../adultGate/AdultGate'
import { AccountScreen } from '../screens/account/AccountScreen'
import { AdultHubScreen } from '../screens/adultHub/AdultHubScreen'
import { LegalScreen } from '../screens/legal/LegalScreen'
import { LicensesScreen } from '../screens/licenses/LicensesScreen'
import { PaywallScreen } from '../screens/paywall/PaywallScreen'
import { ProfileFormScreen } from '../screens/profileForm/ProfileFormScreen'
import { ProgressScreen } from '../screens/progress/ProgressScreen'
import { StoryPathScreen } from '../screens/storyPath/StoryPathScreen'
import { WordListScreen } from '../screens/wordList/WordListScreen'
import { screenOptions } from './navigationOptions'

const Stack = createNativeStackNavigator()

/** The gate wraps the whole navigator, so that no adult route can mount without it. */
export function AdultStack ({ navigation }) {
  return (
    <AdultGate onCancel={() => navigation.pop()}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name='AdultHub' component={AdultHubScreen} />
        <Stack.Screen name='ProfileForm' component={ProfileFormScreen} />
        <Stack.Screen name='WordList' component={WordListScreen} />
        <Stack.Screen name='Progress' component={ProgressScreen} />
        <Stack.Screen name='StoryPath' component={StoryPathScreen} />
        <Stack.Screen name='Account' component={AccountScreen} />
        <Stack.Screen name='Paywall' component={PaywallScreen} />
        <Stack.Screen name='Licenses' component={LicensesScreen} />
        <Stack.Screen name='Legal' component={LegalScreen} />
      </Stack.Navigator>
    </AdultGate>
  )
}
