import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { spacing } from '../../constants/layout'

/**
 * The feedback panel shrinks the viewport. Once `answer` is defined, this scrolls just far enough to
 * show the correct option, and the answered one too if both fit.
 */
export const useRevealOption = (correctIndex, answer) => {
  const scrollRef = useRef(null)
  const optionLayoutsRef = useRef([])
  const animated = !useReducedMotion()

  const onViewportLayout = ({ nativeEvent: { layout: viewport } }) => {
    const correctOption = optionLayoutsRef.current[correctIndex]
    const answeredOption = optionLayoutsRef.current[answer]
    // A quiz that opens on an answered question lays out its viewport before its options.
    if (!correctOption || !answeredOption) return
    const { y, height } = answer > correctIndex ? answeredOption : correctOption
    const offset = Math.min(y + height + spacing.sm - viewport.height, correctOption.y)
    scrollRef.current.scrollTo({ y: Math.max(0, offset), animated })
  }

  const recordOptionLayout = (index, layout) => {
    optionLayoutsRef.current[index] = layout
  }

  return { scrollRef, scrollProps: { onLayout: onViewportLayout }, recordOptionLayout }
}
