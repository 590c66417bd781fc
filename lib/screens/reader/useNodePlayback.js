import { useCallback, useMemo, useState } from 'react'
import { splitWords } from '../../tts/splitWords'
import { useReadAloud } from '../../tts/useReadAloud'
import { splitPassages } from './splitPassages'

/**
 * Returns the passage of `node` that is on screen, and its read-aloud. Outside passage mode the whole
 * node is one passage. Read-aloud continues across passages, and the screen follows it.
 * `goToPreviousPassage` and `goToNextPassage` are undefined where there is no such passage.
 */
export const useNodePlayback = ({ node: { id: nodeId, text }, language, isPassageMode, tracker }) => {
  const words = useMemo(() => splitWords(text), [text])
  const passages = useMemo(() => isPassageMode ? splitPassages(words) : [words], [words, isPassageMode])
  const [position, setPosition] = useState({ nodeId, passageIndex: 0 })
  if (position.nodeId !== nodeId) setPosition({ nodeId, passageIndex: 0 })
  const passageIndex = position.nodeId === nodeId ? Math.min(position.passageIndex, passages.length - 1) : 0

  const showWord = useCallback(wordIndex => {
    const index = passages.findIndex(passage => wordIndex <= passage.at(-1).index)
    setPosition(current => current.passageIndex === index ? current : { nodeId, passageIndex: index })
  }, [passages, nodeId])

  const { readAloud, status, hasVoice } = useReadAloud(words, language, {
    onSentenceStart: showWord,
    onWordsSpoken: tracker.recordListenedWords
  })

  const createPassageAction = index => passages[index] && (() => {
    readAloud.stop()
    showWord(passages[index][0].index)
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
