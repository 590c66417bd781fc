import { memo } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { colors } from '../../constants/colors'
import { layout, radii } from '../../constants/layout'
import { maxFontScales } from '../../constants/typography'
import { stripPunctuation } from '../../tts/splitWords'
import { breakLigatures } from '../../utils/breakLigatures'

const TEXT_PROPS = { accessible: false, suppressHighlighting: true, maxFontSizeMultiplier: maxFontScales.readerText }

/**
 * One word of the story. It is not nested text, which has no padding, radius or `hitSlop` on a phone.
 * The word gap is padding, so the highlight never moves a line.
 */
export const Word = memo(function Word ({ ref, word, isHighlighted, storyStyle, onPress }) {
  const boxStyle = [styles.box, { paddingHorizontal: storyStyle.wordGap / 2 }, isHighlighted && styles.highlighted]

  if (!word.practiceWordId) {
    return (
      <Text ref={ref} {...TEXT_PROPS} style={[storyStyle.text, boxStyle]} onPress={() => onPress(word)}>
        {breakLigatures(word.text)}
      </Text>
    )
  }

  const letters = stripPunctuation(word.text)
  const [prefix, suffix] = word.text.split(letters)
  const color = isHighlighted ? colors.textPrimary : storyStyle.accent
  return (
    <Pressable
      ref={ref}
      accessible={false}
      hitSlop={Math.max(0, (layout.touchTarget - storyStyle.scaledLineHeight) / 2)}
      style={[styles.practiceWord, boxStyle]}
      onPress={() => onPress(word)}
    >
      {prefix !== '' && <Text {...TEXT_PROPS} style={storyStyle.text}>{prefix}</Text>}
      <View style={styles.letters}>
        <Text {...TEXT_PROPS} style={[storyStyle.text, { color, fontFamily: storyStyle.boldFontFamily }]}>{breakLigatures(letters)}</Text>
        <View style={[styles.underline, { backgroundColor: color, bottom: storyStyle.underlineBottom }]} />
      </View>
      {suffix !== '' && <Text {...TEXT_PROPS} style={storyStyle.text}>{suffix}</Text>}
    </Pressable>
  )
})

const styles = StyleSheet.create({
  // A word that is wider than the line wraps instead of being clipped.
  box: { maxWidth: '100%' },
  highlighted: { backgroundColor: colors.highlight, borderRadius: radii.highlight },
  practiceWord: { flexDirection: 'row' },
  letters: { flexShrink: 1 },
  underline: { position: 'absolute', left: 0, right: 0, height: 3, borderRadius: radii.pill }
})
