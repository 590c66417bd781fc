import { findWordError, splitWordInput } from '../../../lib/screens/wordList/wordInput'

test.each([
  ['lantern, ice  cream;well\u2011known', ['lantern', 'ice cream', 'well-known']],
  ['1. because\r\n2) friend\n\n• said\n- were', ['because', 'friend', 'said', 'were']],
  [' nin\u0303o, NIÑO ', ['niño']],
  ['\u200eTaschen\u00adlampe\u200b', ['Taschenlampe']],
  [' , ', []]
])('splitWordInput(%j)', (text, expected) => {
  expect(splitWordInput(text)).toEqual(expected)
})

test.each([
  ['Straße', null], ['niño', null], ['ice cream', null], ['well-known', null], ['a'.repeat(30), null],
  ['hello@', 'invalid_word'], ['---', 'invalid_word'], ['a'.repeat(31), 'word_too_long']
])('findWordError(%j) is %s', (word, expected) => {
  expect(findWordError(word)).toBe(expected)
})
