import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { calculateRevealOffset } from './calculateRevealOffset'

/** The feedback panel shrinks the viewport. Once `answer` is defined, this scrolls the options back into view. */
export const useRevealOptions = (correctIndex, answer) => {
  const scrollRef = useRef(null)
  const optionLayoutsRef = useRef([])
  const animated = !useReducedMotion()

  const onViewportLayout = ({ nativeEvent: { layout: { height: viewportHeight } } }) => {
    const optionLayouts = optionLayoutsRef.current
    // A quiz that opens on an answered question lays out its viewport before its options.
    if (!optionLayouts[correctIndex] || !optionLayouts[answer]) return
    scrollRef.current.scrollTo({ y: calculateRevealOffset({ optionLayouts, correctIndex, answer, viewportHeight }), animated })
  }

  const recordOptionLayout = (index, layout) => {
    optionLayoutsRef.current[index] = layout
  }

  return { scrollRef, scrollProps: { onLayout: onViewportLayout }, recordOptionLayout }
}
