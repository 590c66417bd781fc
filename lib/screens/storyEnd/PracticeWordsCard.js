import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '../../components/Card'
import { SpokenHeading } from '../../components/SpokenHeading'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { layout, radii, spacing } from '../../constants/layout'
import { useSpeech } from '../../tts/useSpeech'

/** The practice words of the story. A tap speaks the word. */
export const PracticeWordsCard = ({ words, language, storyStyle }) => {
  const { t } = useTranslation()
  const { hasVoice, speak } = useSpeech(language)

  return (
    <Card backgroundColor={storyStyle.surface} style={styles.card}>
      <SpokenHeading variant='label' text={t('storyEnd.practiceWords')} speakerColor={storyStyle.accent} />
      <View style={styles.words}>
        {words.map(({ id, word }) => (
          <Touchable
            key={id}
            disabled={!hasVoice}
            style={[styles.word, { backgroundColor: storyStyle.container }]}
            onPress={() => speak(word)}
          >
            <Text variant='choice' color={storyStyle.accent} style={storyStyle.choiceText}>{word}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, gap: spacing.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  word: {
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input
  }
})
