export const MAX_WORD_LENGTH = 30
export const MAX_WORD_COUNT = 50

const SEPARATOR_PATTERN = /[,;\t\r\n]/
const LIST_MARKER_PATTERN = /^(?:\d+[.)]\s*|[•·*–-]\s+|•)/
// Soft hyphens, zero-width spaces and direction marks, which come with text copied from a document.
const INVISIBLE_PATTERN = /\p{Cf}/gu
const WORD_PATTERN = /^[\p{L}\p{M} -]+$/u
const LETTER_PATTERN = /\p{L}/u

const normalizeEntry = (entry) =>
  entry.normalize('NFC').replace(INVISIBLE_PATTERN, '').replace(/[\u2010\u2011]/g, '-').replace(/\s+/g, ' ').trim().replace(LIST_MARKER_PATTERN, '')

/** Splits typed or pasted `text` into distinct entries, without the numbers or bullets of a list. */
export const splitWordInput = (text) => {
  const entries = text.split(SEPARATOR_PATTERN).map(normalizeEntry).filter(Boolean)
  const keys = entries.map((entry) => entry.toLowerCase())
  return entries.filter((entry, index) => keys.indexOf(keys[index]) === index)
}

/** Returns the error code that the server would give for `word`, or `null` if its form is valid. */
export const findWordError = (word) => {
  if (!WORD_PATTERN.test(word) || !LETTER_PATTERN.test(word)) return 'invalid_word'
  return [...word].length > MAX_WORD_LENGTH ? 'word_too_long' : null
}

/** Groups `rejections` (`{ word, code }`) into `{ code, words }`, in order of first appearance. */
export const groupRejections = (rejections) =>
  [...new Set(rejections.map(({ code }) => code))].map((code) => ({
    code,
    words: rejections.filter((rejection) => rejection.code === code).map(({ word }) => word)
  }))
