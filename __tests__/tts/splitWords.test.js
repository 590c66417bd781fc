import { findWordAtOffset, groupWords, joinWords, splitWords, stripPunctuation } from '../../lib/tts/splitWords'

const getGroups = (text, key) => groupWords(splitWords(text), key).map(joinWords)

describe('splitWords', () => {
  it('reports UTF-16 offsets into the original text', () => {
    const text = '🦊 Zoë  ran.\n\nShe hid.'
    expect(splitWords(text).map(({ start, end }) => text.slice(start, end))).toEqual(['🦊', 'Zoë', 'ran.', 'She', 'hid.'])
  })

  it('starts a paragraph after a blank line', () => {
    expect(getGroups('Mia ran.\n\nThe fox hid.', 'paragraphIndex')).toEqual(['Mia ran.', 'The fox hid.'])
  })

  it('keeps spaced French punctuation with its word and replaces U+202F', () => {
    expect(splitWords('Il dit : « Viens\u202F! » Puis').map(word => word.text))
      .toEqual(['Il', 'dit\u00A0:', '«\u00A0Viens\u00A0!\u00A0»', 'Puis'])
  })

  it.each([
    ['Mia ran. The fox hid.', ['Mia ran.', 'The fox hid.']],
    ['“Stop!” she said. “Why?”', ['“Stop!” she said.', '“Why?”']],
    ['Mr. Fox hid. So did I. Then we ran.', ['Mr. Fox hid.', 'So did I.', 'Then we ran.']],
    ['„Halt!“ Mia blieb stehen.', ['„Halt!“', 'Mia blieb stehen.']],
    ['Mia corrió. ¿Dónde estaba?', ['Mia corrió.', '¿Dónde estaba?']]
  ])('finds the sentences of %s', (text, expected) => {
    expect(getGroups(text, 'sentenceIndex')).toEqual(expected)
  })
})

it.each([[0, 'The'], [3, 'fox'], [5, 'fox'], [8, 'hid.'], [99, 'hid.']])('findWordAtOffset maps %i to %s', (charIndex, expected) => {
  expect(findWordAtOffset(splitWords('The fox hid.'), charIndex).text).toBe(expected)
})

it.each([['“lantern,”', 'lantern'], ['well-known.', 'well-known'], ['¡cafe\u0301!', 'cafe\u0301']])('stripPunctuation reduces %s to %s', (text, expected) => {
  expect(stripPunctuation(text)).toBe(expected)
})
