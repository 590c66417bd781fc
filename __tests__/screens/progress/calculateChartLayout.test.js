import { calculateChartLayout } from '../../../lib/screens/progress/calculateChartLayout'

const calculateLayout = (values) => calculateChartLayout({ points: values.map((wpm, index) => ({ date: `2027-01-0${index + 1}`, wpm })), width: 250, height: 100 })

test('the ticks are round numbers that enclose the values', () => {
  expect(calculateLayout([62, 98]).ticks.map(({ wpm }) => wpm)).toEqual([60, 80, 100])
})

test('the points span the plot, higher values nearer the top', () => {
  expect(calculateLayout([60, 100]).coordinates).toEqual([[40, 92], [240, 12]])
})

test('a single point is centered', () => {
  expect(calculateLayout([80]).coordinates).toEqual([[140, 52]])
})

test('the axis never goes below zero', () => {
  expect(calculateLayout([4]).ticks[0].wpm).toBe(0)
})
