import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { BottomSheet } from '../../components/BottomSheet'
import { Button } from '../../components/Button'
import { ProgressRing } from '../../components/ProgressRing'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Sprite } from '../../components/Sprite'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { spacing } from '../../constants/layout'
import { MASTERY_STORY_COUNT } from '../../constants/practiceWords'
import { maxFontScales } from '../../constants/typography'

/** Shows the definition of a practice word. It is open while `word` is defined, and reports the height of its content. */
export const DefinitionSheet = memo(function DefinitionSheet ({ word, language, storyStyle, onHeightChange, onClose }) {
  return (
    <BottomSheet isDimmed={false} isVisible={word !== undefined} backgroundColor={storyStyle.surface} onClose={onClose}>
      <View onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        {word && <Definition word={word} language={language} storyStyle={storyStyle} onClose={onClose} />}
      </View>
    </BottomSheet>
  )
})

const Definition = ({ word, language, storyStyle, onClose }) => {
  const { t } = useTranslation()
  const { accent } = storyStyle
  const definition = word.definition ?? t('reader.missingDefinition')
  const storyCountText = t('reader.wordStoryCount', { count: word.timesSeen })

  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <SpeakerButton text={word.word} language={language} color={colors.textInverse} style={{ backgroundColor: accent }} />
        <Text variant='display' role='heading' color={accent} accessibilityLanguage={language} style={[styles.word, { fontFamily: storyStyle.boldFontFamily }]}>
          {word.word}
        </Text>
      </View>
      <View style={styles.definitionRow}>
        <SpeakerButton text={definition} language={word.definition ? language : undefined} color={accent} style={styles.speaker} />
        <Text maxFontSizeMultiplier={maxFontScales.readerText} style={[storyStyle.text, styles.fill]}>{definition}</Text>
      </View>
      <View style={styles.row}>
        <Sprite name='star' size={24} />
        <Text variant='caption' color={colors.textSecondary} maxFontSizeMultiplier={maxFontScales.control} style={styles.fill}>
          {storyCountText}
        </Text>
        <ProgressRing
          value={Math.min(word.timesSeen, MASTERY_STORY_COUNT)}
          total={MASTERY_STORY_COUNT}
          color={accent}
          isComplete={word.mastered}
        />
      </View>
      <Button icon='check' title={t('reader.closeDefinition')} onPress={onClose} />
    </View>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  word: { flex: 1, fontSize: 28, lineHeight: 44 },
  definitionRow: { flexDirection: 'row', alignItems: 'flex-start' },
  speaker: { marginLeft: -spacing.sm, marginTop: -spacing.xxs },
  fill: { flex: 1 }
})
