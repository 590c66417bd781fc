import fs from 'node:fs'
import path from 'node:path'
import { render, screen } from '@testing-library/react-native'
import { Translation } from 'react-i18next'
import { Text } from 'react-native'
import { LanguageProvider } from '../../lib/i18n'
import { FALLBACK_LANGUAGE, SUPPORTED_LANGUAGES } from '../../lib/i18n/languages'
import { resources } from '../../lib/i18n/resources'

const SOURCE_DIRECTORY = path.join(__dirname, '../../lib')
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/
const COMPLETE_LANGUAGES = SUPPORTED_LANGUAGES.filter(language => language !== 'en-GB')

function flattenTree (tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTree(value, `${prefix}${name}.`))
}

const getEntries = language => flattenTree(resources[language].translation)
const getKeys = language => getEntries(language).map(([key]) => key)
const removePluralSuffix = key => key.replace(PLURAL_SUFFIX, '')
const getBaseKeys = language => [...new Set(getKeys(language).map(removePluralSuffix))].sort()
const getPlaceholders = text => (text.match(/{{.*?}}/g) ?? []).sort().join()
const findKeys = (language, predicate) => getEntries(language).filter(([key, text]) => predicate(text, key)).map(([key]) => key)

const fallbackTexts = Object.fromEntries(getEntries(FALLBACK_LANGUAGE))

/** Returns the string literals in lib/ that are the first argument of `t`, or start with a top-level key and a dot. */
function findLiteralKeys () {
  const sections = Object.keys(resources[FALLBACK_LANGUAGE].translation).join('|')
  const pattern = new RegExp(`(?<=\\bt\\(')[^']+|(?<=')(${sections})\\.[\\w.-]+(?=')`, 'g')
  return fs.readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(filePath => filePath.endsWith('.js'))
    .flatMap(filePath => fs.readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').match(pattern) ?? [])
}

describe.each(COMPLETE_LANGUAGES)('%s', language => {
  test('has the same keys as the fallback language', () => {
    expect(getBaseKeys(language)).toEqual(getBaseKeys(FALLBACK_LANGUAGE))
  })

  test('has every CLDR plural category for each plural key', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()
    const expectedKeys = getKeys(FALLBACK_LANGUAGE)
      .filter(key => PLURAL_SUFFIX.test(key))
      .flatMap(key => pluralCategories.map(category => `${removePluralSuffix(key)}_${category}`))
    const keys = getKeys(language)

    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([])
  })
})

describe.each(SUPPORTED_LANGUAGES)('%s', language => {
  test('has the same placeholders and formats as the fallback language', () => {
    const hasMismatch = (text, key) =>
      getPlaceholders(text) !== getPlaceholders(fallbackTexts[key] ?? fallbackTexts[`${removePluralSuffix(key)}_other`] ?? '')

    expect(findKeys(language, hasMismatch)).toEqual([])
  })

  test('has no empty text', () => {
    expect(findKeys(language, text => text.trim() === '')).toEqual([])
  })
})

test('en-GB holds only keys whose text differs from the fallback language', () => {
  expect(findKeys('en-GB', (text, key) => !(key in fallbackTexts) || text === fallbackTexts[key])).toEqual([])
})

test.each([
  ['its own text for an overridden key', 'licenses.title', 'Licences'],
  ['the fallback text for any other key', 'library.newStory', 'New story']
])('en-GB resolves %s', async (_, key, expectedText) => {
  await render(<LanguageProvider language='en-GB'><Translation>{t => <Text>{t(key)}</Text>}</Translation></LanguageProvider>)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('fr uses U+00A0 before double punctuation and inside guillemets, and never U+202F', () => {
  const hasWrongSpace = text => /\u202f|[^\u00a0][?!:;»]|«[^\u00a0]/.test(text.replace(/{{.*?}}/g, 'value'))

  expect(findKeys('fr', hasWrongSpace)).toEqual([])
})

test('every literal key in lib/ exists in the fallback language', () => {
  const baseKeys = getBaseKeys(FALLBACK_LANGUAGE)
  const literalKeys = findLiteralKeys()

  expect(literalKeys).toContain('library.newStory')
  expect(literalKeys.filter(key => !baseKeys.includes(key))).toEqual([])
})
