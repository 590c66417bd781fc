import { memo, useCallback, useMemo, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated'
import { spacing } from '../../constants/layout'
import { durations } from '../../constants/motion'
import { groupWords, joinWords, stripPunctuation } from '../../tts/splitWords'
import { Word } from './Word'

const PAGE_FADE = FadeIn.duration(durations.page).reduceMotion(ReduceMotion.Never)
// About what a phone shows below the scene.
const PARTIAL_WORD_COUNT = 60

const attachPracticeWordId = (word, spans) => ({
  ...word,
  practiceWordId: spans.find(span => span.start < word.end && word.start < span.end)?.wordId
})

/**
 * The story text, one component per word. A speech boundary re-renders only the word that loses the
 * highlight and the word that gains it.
 * @param {boolean} isPartial Renders only the first `PARTIAL_WORD_COUNT` words.
 * @param {number} [selectedWordIndex] Highlights this word instead of the spoken one.
 * @param {(element: ?object) => void} onHighlightChange Receives the element of the first highlighted word.
 */
export const ReaderText = memo(function ReaderText ({
  words, isPartial, selectedWordIndex, practiceWordSpans, language, storyStyle, readAloud, onPracticeWordPress, onHighlightChange, onLayout
}) {
  const spokenRange = useSyncExternalStore(readAloud.subscribe, readAloud.getHighlight)
  const highlight = selectedWordIndex === undefined ? spokenRange : { first: selectedWordIndex, last: selectedWordIndex }
  const markedWords = useMemo(() => words.map(word => attachPracticeWordId(word, practiceWordSpans)), [words, practiceWordSpans])
  const paragraphs = useMemo(
    () => groupWords(isPartial ? markedWords.slice(0, PARTIAL_WORD_COUNT) : markedWords, 'paragraphIndex'),
    [markedWords, isPartial]
  )

  const onWordPress = useCallback(word => {
    readAloud.speakWord(word)
    if (word.practiceWordId) onPracticeWordPress(word)
  }, [readAloud, onPracticeWordPress])

  const hasHighlight = paragraph => highlight?.first >= paragraph[0].index && highlight.first <= paragraph.at(-1).index

  return (
    <Animated.View entering={PAGE_FADE} style={styles.text} onLayout={onLayout}>
      {paragraphs.map(paragraph => (
        <Paragraph
          key={paragraph[0].index}
          words={paragraph}
          highlight={hasHighlight(paragraph) ? highlight : null}
          language={language}
          storyStyle={storyStyle}
          onWordPress={onWordPress}
          onHighlightChange={onHighlightChange}
        />
      ))}
    </Animated.View>
  )
})

/** One element for a screen reader, which reaches the definitions through custom actions. */
const Paragraph = memo(function Paragraph ({ words, highlight, language, storyStyle, onWordPress, onHighlightChange }) {
  const { t } = useTranslation()
  const definitionActions = words.filter(word => word.practiceWordId).map(word => ({
    name: String(word.index),
    label: t('reader.defineWord', { word: stripPunctuation(word.text) })
  }))

  return (
    <View
      accessible
      aria-label={joinWords(words)}
      accessibilityLanguage={language}
      accessibilityActions={definitionActions}
      onAccessibilityAction={({ nativeEvent }) => onWordPress(words.find(word => String(word.index) === nativeEvent.actionName))}
      style={[styles.paragraph, { marginHorizontal: -storyStyle.wordGap / 2 }]}
    >
      {words.map(word => (
        <Word
          key={word.index}
          ref={word.index === highlight?.first ? onHighlightChange : undefined}
          word={word}
          isHighlighted={word.index >= highlight?.first && word.index <= highlight.last}
          storyStyle={storyStyle}
          onPress={onWordPress}
        />
      ))}
    </View>
  )
})

const styles = StyleSheet.create({
  text: { gap: spacing.md },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap' }
})
