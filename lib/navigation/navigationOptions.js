import { DefaultTheme } from '@react-navigation/native'
import { colors } from '../constants/colors'

export const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }

/** Every screen draws its own header. */
export const screenOptions = { headerShown: false }
