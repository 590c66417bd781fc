import { memo } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { colors } from '../../constants/colors'
import { layout, radii } from '../../constants/layout'
import { stripPunctuation } from '../../tts/splitWords'

/**
 * One word of the story. It is not nested text, which has no padding, radius or `hitSlop` on a phone.
 * The word gap is padding, so the highlight never moves a line.
 */
export const Word = memo(function Word ({ ref, word, isSpoken, storyStyle, onPress }) {
  const boxStyle = [styles.box, { paddingHorizontal: storyStyle.wordGap / 2 }, isSpoken && styles.spoken]

  if (!word.practiceWordId) {
    return (
      <Text ref={ref} accessible={false} suppressHighlighting style={[storyStyle.text, boxStyle]} onPress={() => onPress(word)}>
        {word.text}
      </Text>
    )
  }

  const letters = stripPunctuation(word.text)
  const [prefix, suffix] = word.text.split(letters)
  const color = isSpoken ? colors.textPrimary : storyStyle.accent
  const { fontSize, lineHeight } = storyStyle.text
  return (
    <Pressable
      ref={ref}
      accessible={false}
      hitSlop={Math.max(0, (layout.touchTarget - lineHeight) / 2)}
      style={[styles.practiceWord, boxStyle]}
      onPress={() => onPress(word)}
    >
      {prefix !== '' && <Text style={storyStyle.text}>{prefix}</Text>}
      <View style={styles.letters}>
        <Text style={[storyStyle.text, { color, fontFamily: storyStyle.boldFontFamily }]}>{letters}</Text>
        <View style={[styles.underline, { backgroundColor: color, bottom: (lineHeight - fontSize) / 2 - 5 }]} />
      </View>
      {suffix !== '' && <Text style={storyStyle.text}>{suffix}</Text>}
    </Pressable>
  )
})

const styles = StyleSheet.create({
  // A word that is wider than the line wraps instead of being clipped.
  box: { maxWidth: '100%' },
  spoken: { backgroundColor: colors.highlight, borderRadius: radii.highlight },
  practiceWord: { flexDirection: 'row' },
  letters: { flexShrink: 1 },
  underline: { position: 'absolute', left: 0, right: 0, height: 3, borderRadius: radii.pill }
})
