import de from './de.json'
import enGB from './en-GB.json'
import enUS from './en-US.json'

export const resources = {
  'en-US': { translation: enUS },
  // en-GB.json holds only the texts that differ. The other keys resolve through FALLBACK_LANGUAGE.
  'en-GB': { translation: enGB },
  de: { translation: de }
}
