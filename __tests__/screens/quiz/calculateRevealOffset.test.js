import { calculateRevealOffset } from '../../../lib/screens/quiz/calculateRevealOffset'

// Four options from 200 to 590. The offsets below include a margin of 12.
const optionLayouts = [200, 300, 400, 500].map(y => ({ y, height: 90 }))

it.each([
  ['stays at the top when every option fits', { viewportHeight: 700, correctIndex: 0, answer: 0 }, 0],
  ['shows the last option when all four fit', { viewportHeight: 450, correctIndex: 0, answer: 1 }, 152],
  ['shows the answer and the correct option before the last one', { viewportHeight: 250, correctIndex: 1, answer: 0 }, 188],
  ['prefers the correct option to an answer far above it', { viewportHeight: 250, correctIndex: 3, answer: 0 }, 352],
  ['prefers the correct option to an answer far below it', { viewportHeight: 250, correctIndex: 0, answer: 3 }, 188]
])('%s', (description, options, expected) => {
  expect(calculateRevealOffset({ optionLayouts, ...options })).toBe(expected)
})
