import { useCallback, useLayoutEffect, useRef, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { layout, radii, spacing } from '../../constants/layout'

const SCENE_HEIGHT_RATIO = 0.315
const MIN_SCENE_HEIGHT = 200
const END_DISTANCE = 48
// A spoken word that leaves the viewport is scrolled to this fraction of the viewport's height.
const SPOKEN_WORD_POSITION = 0.25
// `scrollDown` moves by this fraction of the viewport, so that the last visible line stays in view.
const SCROLL_STEP = 0.6

/**
 * The scroll state of the Reader: the scene's height, whether the scene has left the viewport,
 * whether the end is in it, and keeping the spoken word in view. Text that scrolls out at the top
 * is reported to `tracker` as read. A new `passage` scrolls back to the top.
 */
export const usePageScroll = (passage, tracker) => {
  const scrollRef = useRef(null)
  const contentRef = useRef(null)
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, textTop: 0, textHeight: 0 })
  const [isPastScene, setIsPastScene] = useState(false)
  const [isEndVisible, setIsEndVisible] = useState(true)
  const animated = !useReducedMotion()
  const topInset = Math.max(useSafeAreaInsets().top, spacing.sm)
  const headerHeight = topInset + layout.headerHeight
  const cardTop = topInset + Math.max(MIN_SCENE_HEIGHT, Math.round(useWindowDimensions().height * SCENE_HEIGHT_RATIO))

  const updateMetrics = changes => {
    const { offset, viewportHeight, contentHeight } = Object.assign(metricsRef.current, changes)
    setIsPastScene(offset > cardTop - headerHeight - radii.card)
    setIsEndVisible(offset + viewportHeight >= contentHeight - END_DISTANCE)
  }

  const onScroll = ({ nativeEvent: { contentOffset } }) => {
    updateMetrics({ offset: contentOffset.y })
    const { textTop, textHeight } = metricsRef.current
    const hiddenHeight = Math.min(contentOffset.y + headerHeight - cardTop - textTop, textHeight)
    if (hiddenHeight <= 0) return tracker.recordActivity()
    tracker.recordPassedWords(passage[0].index + Math.floor(passage.length * hiddenHeight / textHeight))
  }

  const scrollToEnd = () => scrollRef.current.scrollToEnd({ animated })

  const scrollDown = () => {
    const { offset, viewportHeight } = metricsRef.current
    scrollRef.current.scrollTo({ y: offset + (viewportHeight - headerHeight) * SCROLL_STEP, animated })
  }

  const onViewportLayout = ({ nativeEvent: { layout: { height } } }) => {
    // A banner in the footer shrinks the viewport, and must not hide the last choice.
    if (isEndVisible && height < metricsRef.current.viewportHeight) scrollToEnd()
    updateMetrics({ viewportHeight: height })
  }

  const onTextLayout = useCallback(({ nativeEvent }) => {
    Object.assign(metricsRef.current, { textTop: nativeEvent.layout.y, textHeight: nativeEvent.layout.height })
  }, [])

  const revealElement = useCallback(element => {
    element?.measureLayout(contentRef.current, (left, top, width, height) => {
      const { offset, viewportHeight } = metricsRef.current
      const isInView = top >= offset + headerHeight && top + height * 2 <= offset + viewportHeight
      if (isInView) return
      const y = top - headerHeight - (viewportHeight - headerHeight) * SPOKEN_WORD_POSITION
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated })
    })
  }, [headerHeight, animated])

  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [passage])

  return {
    topInset,
    sceneHeight: cardTop + radii.card,
    isPastScene,
    isEndVisible,
    contentRef,
    onTextLayout,
    revealElement,
    scrollToEnd,
    scrollDown,
    scrollViewProps: {
      ref: scrollRef,
      scrollEventThrottle: 32,
      onScroll,
      onLayout: onViewportLayout,
      onContentSizeChange: (width, contentHeight) => updateMetrics({ contentHeight })
    }
  }
}
