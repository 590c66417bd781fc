import { DefaultTheme } from '@react-navigation/native'
import { colors } from '../constants/colors'

export const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }

/** Every screen draws its own header. On iOS 26 the full-screen back gesture would take over the sliders. */
export const screenOptions = { headerShown: false, fullScreenGestureEnabled: false }
