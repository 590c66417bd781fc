import { splitPassages } from '../../../lib/screens/reader/splitPassages'
import { splitWords } from '../../../lib/tts/splitWords'

const getLengths = sentenceLengths => {
  const text = sentenceLengths.map(length => `${'Go '.repeat(length - 1)}Home.`).join(' ')
  return splitPassages(splitWords(text)).map(passage => passage.length)
}

it('fills passages with whole sentences up to 28 words', () => {
  expect(getLengths([8, 8, 8, 8, 10, 10, 6])).toEqual([24, 28, 6])
})

it('keeps a sentence that is longer than a passage whole', () => {
  expect(getLengths([5, 40, 5])).toEqual([5, 40, 5])
})
