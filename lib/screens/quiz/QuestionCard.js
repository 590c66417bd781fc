import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Card } from '../../components/Card'
import { Scene } from '../../components/Scene'
import { SpeakerButton } from '../../components/SpeakerButton'
import { Text } from '../../components/Text'
import { layout, spacing } from '../../constants/layout'

const SCENE_HEIGHT_RATIO = 0.166

export const QuestionCard = ({ story, avatar, spriteId, prompt, storyStyle }) => {
  const { height } = useWindowDimensions()
  const { fontSize, lineHeight } = storyStyle.choiceText

  return (
    <Card isPadded={false} backgroundColor={storyStyle.surface} style={styles.card}>
      <Scene crop='banner' theme={story.theme} avatar={avatar} spriteId={spriteId} height={Math.round(height * SCENE_HEIGHT_RATIO)} />
      <View style={styles.row}>
        <SpeakerButton text={prompt} language={story.language} color={storyStyle.accent} style={styles.speaker} />
        <Text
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
