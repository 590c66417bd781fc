import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { SignInScreen } from '../screens/signIn/SignInScreen'
import { screenOptions } from './navigationOptions'

const Stack = createNativeStackNavigator()

export function SignedOutStack () {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name='SignIn' component={SignInScreen} />
    </Stack.Navigator>
  )
}
