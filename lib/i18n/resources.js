import de from './de.json'
import enGB from './en-GB.json'
import enUS from './en-US.json'
import es from './es.json'
import fr from './fr.json'
import pt from './pt.json'

export const resources = {
  'en-US': { translation: enUS },
  // en-GB.json holds only the texts that differ. The other keys resolve through FALLBACK_LANGUAGE.
  'en-GB': { translation: enGB },
  es: { translation: es },
  fr: { translation: fr },
  de: { translation: de },
  pt: { translation: pt }
}
