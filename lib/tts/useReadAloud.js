import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { createReadAloud } from './createReadAloud'
import { useSpeech } from './useSpeech'

/**
 * Read-aloud for one node. The caller does not re-render on a word boundary: the text subscribes to
 * `readAloud` itself. Playback stops when `words` or a callback changes.
 */
export const useReadAloud = (words, language, { onSentenceStart, onWordsSpoken }) => {
  const { hasVoice, speak, stop } = useSpeech(language)
  const readAloud = useMemo(
    () => createReadAloud(words, { speak, stop }, { onSentenceStart, onWordsSpoken }),
    [words, speak, stop, onSentenceStart, onWordsSpoken]
  )
  useEffect(() => readAloud.stop, [readAloud])

  const status = useSyncExternalStore(readAloud.subscribe, readAloud.getStatus)
  return { readAloud, status, hasVoice }
}
