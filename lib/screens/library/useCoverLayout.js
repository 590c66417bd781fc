import { useWindowDimensions } from 'react-native'
import { layout, spacing } from '../../constants/layout'
import { useTileWidth } from '../../hooks/useTileWidth'

const COVER_ASPECT_RATIO = 108 / 128

export const COVER_GAP = spacing.sm

/** Returns the number of covers in a row and their size. A narrow window or a large system font gets fewer. */
export const useCoverLayout = () => {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const availableWidth = windowWidth / Math.max(1, fontScale * 0.9)
  const columnCount = 2 + Number(availableWidth >= layout.compactWidth) + Number(availableWidth >= layout.maxContentWidth)
  const width = useTileWidth(columnCount, COVER_GAP)
  return { columnCount, width, height: Math.round(width / COVER_ASPECT_RATIO) }
}
