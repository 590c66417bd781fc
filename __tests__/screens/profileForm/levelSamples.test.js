import { SUPPORTED_LANGUAGES } from '../../../lib/i18n'
import { getLevelSample } from '../../../lib/screens/profileForm/levelSamples'

test.each(SUPPORTED_LANGUAGES)('the %s sample gets longer with each band', (language) => {
  const wordCounts = [100, 300, 500, 700, 900, 1100, 1400].map((lexile) => getLevelSample({ language, lexile }).split(' ').length)
  expect(wordCounts).toEqual([...new Set(wordCounts)].sort((a, b) => a - b))
})

test('the hero name is inserted literally', () => {
  expect(getLevelSample({ language: 'en-US', lexile: 100, heroName: '$&' })).toBe('$& can see a big light.')
})
