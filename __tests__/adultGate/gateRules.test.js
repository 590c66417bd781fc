import { addFailure, getLockDeadline, isAdultBirthYear } from '../../lib/adultGate/gateRules'

const NOW = new Date(2027, 5, 1).getTime()

test.each([[2009, true], [2010, false], [1927, true], [1926, false]])('isAdultBirthYear(%i) in 2027 is %s', (year, expected) => {
  expect(isAdultBirthYear(year, NOW)).toBe(expected)
})

test('the second failure does not lock', () => {
  expect(addFailure({ failureCount: 1, lockedUntil: 0 }, NOW)).toEqual({ failureCount: 2, lockedUntil: 0 })
})

test('the third failure locks for 60 s and resets the count', () => {
  expect(addFailure({ failureCount: 2, lockedUntil: 0 }, NOW)).toEqual({ failureCount: 0, lockedUntil: NOW + 60_000 })
})

test('a lock lasts at most 60 s after the clock moves back', () => {
  expect(getLockDeadline({ failureCount: 0, lockedUntil: NOW + 86_400_000 }, NOW)).toBe(NOW + 60_000)
})
