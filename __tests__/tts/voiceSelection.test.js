import { selectVoice } from '../../lib/tts/voiceSelection'

const buildVoices = voices => Object.entries(voices).map(([identifier, language]) => ({ identifier, language }))

it.each([
  ['the saved voice', { first: 'en-US', saved: 'en-AU' }, 'en-US', 'saved'],
  ['the region of the language when the saved voice is not installed', { us: 'en-US', gb: 'en_GB' }, 'en-GB', 'gb'],
  ['a voice of the language when the saved one speaks another', { saved: 'en-US', german: 'de-DE' }, 'de', 'german'],
  ['Brazilian Portuguese for pt', { portugal: 'pt-PT', brazil: 'pt-BR' }, 'pt', 'brazil'],
  ['another region when the exact one is missing', { us: 'en-US' }, 'en-GB', 'us'],
  ['a voice that works offline', { 'en-us-x-iol-network': 'en-US', 'en-us-x-iol-local': 'en-US' }, 'en-US', 'en-us-x-iol-local'],
  ['nothing without a voice of the language', { us: 'en-US' }, 'fr', undefined]
])('selects %s', (description, voices, language, expected) => {
  expect(selectVoice(buildVoices(voices), language, 'saved')?.identifier).toBe(expected)
})
