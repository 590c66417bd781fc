import { useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { spacing } from '../../constants/layout'

/**
 * The feedback panel shrinks the viewport. Once `isAnswered`, this scrolls just far enough to show
 * the option that reports to `onOptionLayout`.
 */
export const useRevealOption = isAnswered => {
  const scrollRef = useRef(null)
  const optionBottomRef = useRef(0)
  const animated = !useReducedMotion()

  const onViewportLayout = ({ nativeEvent: { layout } }) => {
    if (isAnswered) scrollRef.current.scrollTo({ y: Math.max(0, optionBottomRef.current + spacing.sm - layout.height), animated })
  }

  const onOptionLayout = ({ nativeEvent: { layout } }) => {
    optionBottomRef.current = layout.y + layout.height
  }

  return { scrollRef, scrollProps: { onLayout: onViewportLayout }, onOptionLayout }
}
