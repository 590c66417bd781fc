import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { screenOptions } from './navigationOptions'

const Stack = createNativeStackNavigator()

export function SignedOutStack () {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
    </Stack.Navigator>
  )
}
