import { getLocales } from 'expo-localization'
import { getDeviceLanguage } from '../../lib/i18n/languages'

test.each([
  [['en-GB'], 'en-GB'],
  [['en-AU'], 'en-GB'],
  [['en-CA'], 'en-US'],
  [['pt-PT'], 'pt'],
  [['ja-JP', 'de-AT'], 'de'],
  [['ja-JP'], 'en-US']
])('a device set to %j uses %s', (languageTags, language) => {
  getLocales.mockReturnValueOnce(languageTags.map(languageTag => ({ languageTag, languageCode: languageTag.slice(0, 2) })))
  expect(getDeviceLanguage()).toBe(language)
})
