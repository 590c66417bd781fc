import adult from './fragments/adult.json'
import data from './fragments/data.json'
import design from './fragments/design.json'
import reader from './fragments/reader.json'

export const resources = {
  'en-US': { translation: { ...data, ...design, ...reader, ...adult } }
}
