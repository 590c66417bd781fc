const PARAGRAPH = /\S[^\n]*/g
// French and Spanish set quotation marks, dashes and `!?;:` apart by a space. They stay with their word.
const WORD = /(?:^[—–]\s+)?(?:[«‹]\s+)?\S+(?:\s+[»›!?;:—–…][^\s\p{L}\p{N}]*(?=\s|$))*/gu
const SENTENCE_END = /[.!?…][\s"'”“’»«)]*$/
const LOWERCASE_START = /^[^\p{L}\p{N}]*\p{Ll}/u
const ABBREVIATION = /^[^\p{L}\p{N}]*(Mrs?|Ms|Dra?|Sra?|St|Mme|Prof|[A-HJ-Z])\.$/u

const isSentenceStart = (text, previousText) =>
  SENTENCE_END.test(previousText) && !ABBREVIATION.test(previousText) && !LOWERCASE_START.test(text)

/**
 * Splits a node's text into the units that are displayed, highlighted and counted.
 * `start` and `end` are UTF-16 offsets into `text`; punctuation is part of its word.
 * @returns {{ index, text, start, end, paragraphIndex, sentenceIndex }[]}
 */
export const splitWords = text => {
  const words = []
  let sentenceIndex = -1

  for (const [paragraphIndex, paragraph] of [...text.matchAll(PARAGRAPH)].entries()) {
    for (const match of paragraph[0].matchAll(WORD)) {
      if (match.index === 0 || isSentenceStart(match[0], words.at(-1).text)) sentenceIndex += 1
      const start = paragraph.index + match.index
      words.push({
        index: words.length,
        // U+00A0 prevents a line break inside the word. OpenDyslexic has no glyph for U+202F.
        text: match[0].replace(/\s/g, '\u00A0'),
        start,
        end: start + match[0].length,
        paragraphIndex,
        sentenceIndex
      })
    }
  }
  return words
}

/** Groups consecutive words that share the value of `key`: 'paragraphIndex' or 'sentenceIndex'. */
export const groupWords = (words, key) => {
  const groups = []
  words.forEach((word, index) => {
    if (word[key] !== words[index - 1]?.[key]) groups.push([])
    groups.at(-1).push(word)
  })
  return groups
}

export const joinWords = words => words.map(word => word.text).join(' ')

/** Returns the word at `charIndex` of `joinWords(words)`. An index past the end gives the last word. */
export const findWordAtOffset = (words, charIndex) => {
  let end = -1
  return words.find(word => {
    end += word.text.length + 1
    return charIndex < end
  }) ?? words.at(-1)
}

/** Removes the punctuation around a word. */
export const stripPunctuation = text => text.replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu, '')
