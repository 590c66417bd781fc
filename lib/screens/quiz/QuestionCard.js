import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Card } from '../../components/Card'
import { Scene } from '../../components/Scene'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { layout, spacing } from '../../constants/layout'

const SCENE_HEIGHT_RATIO = 0.166
// The header, the question, the options and the feedback. A taller window gives the rest to the scene.
const RESERVED_HEIGHT = 880

export const QuestionCard = ({ story, avatar, spriteId, prompt, storyStyle }) => {
  const { height } = useWindowDimensions()
  const sceneHeight = Math.round(Math.max(height * SCENE_HEIGHT_RATIO, height - RESERVED_HEIGHT))
  const { fontSize, lineHeight } = storyStyle.choiceText

  return (
    <Card isPadded={false} backgroundColor={storyStyle.surface} style={styles.card}>
      <Scene crop='banner' theme={story.theme} avatar={avatar} spriteId={spriteId} height={sceneHeight} />
      <View style={styles.row}>
        <SpeakerButton text={prompt} language={story.language} color={storyStyle.accent} style={styles.speaker} />
        <Text
          variant='choice'
          role='heading'
          accessibilityLanguage={story.language}
          style={[storyStyle.choiceText, styles.prompt, { fontSize: fontSize + 2, lineHeight: lineHeight + 4 }]}
        >
          {prompt}
        </Text>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingHorizontal: layout.cardPadding },
  speaker: { marginLeft: -spacing.xs },
  prompt: { flex: 1 }
})
