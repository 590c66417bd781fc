import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout, spacing } from '../../constants/layout'
import { MAX_PASSAGE_WORD_COUNT } from './splitPassages'

const SCENE_HEIGHT_RATIO = 0.315
const MAX_SCENE_HEIGHT_RATIO = 0.62
const MIN_SCENE_HEIGHT = 200
// The title, the passage bar, the card's padding and the playback bar.
const HEIGHT_AROUND_PASSAGE = 230
const WORD_WIDTH_IN_LINE_HEIGHTS = 2

const estimatePassageHeight = (lineHeight, windowWidth) => {
  const lineWidth = Math.min(windowWidth, layout.maxContentWidth) - 2 * layout.readerPadding
  return Math.ceil(MAX_PASSAGE_WORD_COUNT * WORD_WIDTH_IN_LINE_HEIGHTS * lineHeight / lineWidth) * lineHeight
}

/**
 * Returns the heights of the Reader's frame. `cardTop` is where the text card starts over the scene. If
 * `isPassageAlone`, no choices follow the text, and the scene takes the height that the longest passage leaves.
 */
export const useReaderGeometry = (storyStyle, isPassageAlone) => {
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const topInset = Math.max(insets.top, spacing.sm)
  const minCardTop = topInset + Math.max(MIN_SCENE_HEIGHT, height * SCENE_HEIGHT_RATIO)
  const freeHeight = height - insets.bottom - HEIGHT_AROUND_PASSAGE - estimatePassageHeight(storyStyle.scaledLineHeight, width)
  const preferredCardTop = isPassageAlone ? Math.min(freeHeight, topInset + height * MAX_SCENE_HEIGHT_RATIO) : 0

  return {
    topInset,
    headerHeight: topInset + layout.headerHeight,
    cardTop: Math.round(Math.max(minCardTop, preferredCardTop)),
    windowHeight: height
  }
}
