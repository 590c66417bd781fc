import { groupWords } from '../../tts/splitWords'

// Whole sentences up to this count average about 25 words, and take under the 60 s idle timeout at 30 WPM.
export const MAX_PASSAGE_WORD_COUNT = 28

/** Groups `words` into passages. A sentence is never split, even if it is longer than a passage. */
export const splitPassages = words => {
  const passages = []
  for (const sentence of groupWords(words, 'sentenceIndex')) {
    const passage = passages.at(-1)
    if (passage && passage.length + sentence.length <= MAX_PASSAGE_WORD_COUNT) passage.push(...sentence)
    else passages.push(sentence)
  }
  return passages
}
