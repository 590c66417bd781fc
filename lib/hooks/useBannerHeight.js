import { useWindowDimensions } from 'react-native'

const WINDOW_HEIGHT_RATIO = 0.155

/** Returns the height of a banner `Scene` at the top of a card, which leaves more room for content on a short window. */
export const useBannerHeight = () => Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO)
