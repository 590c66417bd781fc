import { useCallback, useMemo } from 'react'
import { splitWords } from '../../tts/splitWords'
import { useReadAloud } from '../../tts/useReadAloud'
import { splitPassages } from './splitPassages'
import { usePassagePosition } from './usePassagePosition'

/**
 * Returns the passage of `node` that is on screen, and its read-aloud. Outside passage mode the whole
 * node is one passage. Read-aloud continues across passages, and the screen follows it.
 * `goToPreviousPassage` and `goToNextPassage` are undefined where there is no such passage.
 */
export const useNodePlayback = ({ node: { id: nodeId, text }, profile, language, tracker }) => {
  const words = useMemo(() => splitWords(text), [text])
  const passages = useMemo(() => profile.passageMode ? splitPassages(words) : [words], [words, profile.passageMode])
  const [storedPassageIndex, setPassageIndex] = usePassagePosition(profile.id, nodeId)
  const passageIndex = Math.min(storedPassageIndex, passages.length - 1)

  const showWord = useCallback(
    wordIndex => setPassageIndex(passages.findIndex(passage => wordIndex <= passage.at(-1).index)),
    [passages, setPassageIndex]
  )

  const { readAloud, status, hasVoice } = useReadAloud(words, language, {
    onSentenceStart: showWord,
    onWordsSpoken: tracker.recordListenedWords
  })

  const createPassageAction = index => passages[index] && (() => {
    readAloud.stop()
    setPassageIndex(index)
  })

  return {
    passage: passages[passageIndex],
    passageIndex,
    passageCount: passages.length,
    goToPreviousPassage: createPassageAction(passageIndex - 1),
    goToNextPassage: createPassageAction(passageIndex + 1),
    readAloud,
    status,
    hasVoice,
    togglePlayback: () => status === 'playing' ? readAloud.pause() : readAloud.play(passages[passageIndex][0].index)
  }
}
