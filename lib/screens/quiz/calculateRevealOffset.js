import { spacing } from '../../constants/layout'

const MARGIN = spacing.sm

/**
 * Returns the scroll offset that shows as many options as fit in `viewportHeight`: the correct one always,
 * then the answered one, then all down to the last. `optionLayouts` holds each option's `y` and `height`.
 */
export const calculateRevealOffset = ({ optionLayouts, correctIndex, answer, viewportHeight }) => {
  const alignTop = index => optionLayouts[index].y - MARGIN
  const alignBottom = index => optionLayouts[index].y + optionLayouts[index].height + MARGIN - viewportHeight
  const revealOption = (offset, index) => Math.min(Math.max(offset, alignBottom(index)), alignTop(index))

  const endOffset = alignBottom(optionLayouts.length - 1)
  return Math.max(0, revealOption(revealOption(endOffset, answer), correctIndex))
}
