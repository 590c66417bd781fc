import { useWindowDimensions } from 'react-native'
import { layout } from '../constants/layout'

/** Returns the width of one of `columnCount` tiles, `gap` apart, that fill a screen's content column. */
export const useTileWidth = (columnCount, gap) => {
  const contentWidth = Math.min(useWindowDimensions().width, layout.maxContentWidth) - 2 * layout.screenPadding
  return Math.floor((contentWidth - gap * (columnCount - 1)) / columnCount)
}
