import { useCallback, useLayoutEffect, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { radii } from '../../constants/layout'

const END_DISTANCE = 48
// A highlight that leaves the viewport is scrolled to this fraction of the viewport's height.
const HIGHLIGHT_POSITION = 0.25
// `scrollDown` moves by this fraction of the viewport, so that the last visible line stays in view.
const SCROLL_STEP = 0.6

/**
 * The scroll state of the Reader: whether the scene has left the viewport, whether the end is in it, and
 * keeping the highlighted word in view. Text that scrolls out at the top is reported to `tracker` as read.
 * A new `passage` scrolls back to the top.
 */
export const usePageScroll = ({ passage, geometry: { headerHeight, cardTop }, tracker }) => {
  const scrollRef = useRef(null)
  const contentRef = useRef(null)
  const highlightRef = useRef(null)
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, textTop: 0, textHeight: 0 })
  const [isPastScene, setIsPastScene] = useState(false)
  const [isEndVisible, setIsEndVisible] = useState(true)
  const animated = !useReducedMotion()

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
    const first = passage[0].index
    tracker.recordPassedWords({ first, last: first + Math.floor(passage.length * hiddenHeight / textHeight) - 1 })
  }

  const hasTextBelow = () => {
    const { offset, viewportHeight, textTop, textHeight } = metricsRef.current
    return textHeight > 0 && cardTop + textTop + textHeight > offset + viewportHeight
  }

  const scrollToEnd = () => scrollRef.current.scrollToEnd({ animated })

  const scrollDown = () => {
    const { offset, viewportHeight } = metricsRef.current
    scrollRef.current.scrollTo({ y: offset + (viewportHeight - headerHeight) * SCROLL_STEP, animated })
  }

  const onViewportLayout = ({ nativeEvent: { layout: { height } } }) => {
    // A banner in the footer shrinks the viewport, and must not hide the choice that was just tapped.
    const { offset, viewportHeight } = metricsRef.current
    if (offset > 0 && height < viewportHeight) scrollRef.current.scrollTo({ y: offset + viewportHeight - height, animated })
    updateMetrics({ viewportHeight: height })
  }

  const onTextLayout = useCallback(({ nativeEvent }) => {
    Object.assign(metricsRef.current, { textTop: nativeEvent.layout.y, textHeight: nativeEvent.layout.height })
  }, [])

  /** Scrolls the highlighted word into the viewport, of which a sheet covers `coveredHeight` at the bottom. */
  const revealHighlight = useCallback(coveredHeight => {
    highlightRef.current?.measureLayout(contentRef.current, (left, top, width, lineHeight) => {
      const { offset, viewportHeight } = metricsRef.current
      const visibleHeight = viewportHeight - headerHeight - coveredHeight
      const visibleTop = top - offset - headerHeight
      if (visibleTop >= 0 && visibleTop + 2 * lineHeight <= visibleHeight) return
      const y = top - headerHeight - Math.max(0, visibleHeight - lineHeight) * HIGHLIGHT_POSITION
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated })
    })
  }, [headerHeight, animated])

  const followHighlight = useCallback(element => {
    highlightRef.current = element
    revealHighlight(0)
  }, [revealHighlight])

  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false })
  }, [passage])

  return {
    isPastScene,
    isEndVisible,
    contentRef,
    onTextLayout,
    followHighlight,
    revealHighlight,
    hasTextBelow,
    scrollToEnd,
    scrollDown,
    scrollViewProps: {
      ref: scrollRef,
      // A larger value can drop the last event of a scroll on a phone.
      scrollEventThrottle: 16,
      onScroll,
      onLayout: onViewportLayout,
      onContentSizeChange: (width, contentHeight) => updateMetrics({ contentHeight })
    }
  }
}
