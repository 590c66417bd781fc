import { Platform } from 'react-native'
import { colors } from './colors'

const ANDROID_BOX_SHADOW_API_LEVEL = 28

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 }

export const radii = { highlight: 8, input: 15, button: 20, card: 24, sheet: 32, pill: 999 }

export const layout = {
  screenPadding: 20,
  cardPadding: 16,
  readerPadding: 24,
  touchTarget: 48,
  buttonHeight: 60,
  headerHeight: 60,
  maxContentWidth: 600,
  compactWidth: 360,
  compactHeight: 700,
  tallHeight: 1000
}

export const shadow = Platform.OS === 'android' && Platform.Version < ANDROID_BOX_SHADOW_API_LEVEL
  ? { elevation: 3 }
  : { boxShadow: `0 4px 14px ${colors.shadow}` }

/** Fills a phone's width and centers the content on a tablet. */
export const contentColumn = { width: '100%', maxWidth: layout.maxContentWidth, alignSelf: 'center' }
