import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

/** Returns a `navigation.replace` that ignores a second call, which would replace the screen that the first one opened. */
export const useReplaceScreen = () => {
  const navigation = useNavigation()
  return useCallback((routeName, params) => {
    if (navigation.isFocused()) navigation.replace(routeName, params)
  }, [navigation])
}
