import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { ProgressDots } from '../../components/ProgressDots'
import { Scene } from '../../components/Scene'
import { SceneScreen } from '../../components/SceneScreen'
import { SpokenHeading } from '../../components/SpokenHeading'
import { StoryBoundary } from '../../components/StoryBoundary'
import { StoryHeader } from '../../components/StoryHeader'
import { layout, spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { calculateStoryFigures } from './calculateStoryFigures'
import { Confetti } from './Confetti'
import { FiguresCard } from './FiguresCard'
import { PracticeWordsCard } from './PracticeWordsCard'
import { StoryEndActions } from './StoryEndActions'
import { Trophy } from './Trophy'

const PRACTICE_WORDS_PER_ROW = 3

/** The scene takes the height that the practice words leave. */
const getSceneHeight = practiceWordCount => {
  if (practiceWordCount === 0) return 460
  return practiceWordCount > PRACTICE_WORDS_PER_ROW ? 270 : 324
}

export const StoryEndScreen = ({ route }) => (
  <StoryBoundary {...route.params}>
    {({ story, profile }) => <StoryEnd story={story} profile={profile} />}
  </StoryBoundary>
)

const StoryEnd = ({ story, profile }) => {
  const { t } = useTranslation()
  const storyStyle = useStoryStyle(story, profile)
  const isCompact = useWindowDimensions().height < layout.compactHeight
  const figures = calculateStoryFigures(story)
  const { practiceWords } = figures

  const renderScene = ({ height }) => (
    <Scene theme={story.theme} avatar={profile.avatar} hasStaticSprites={false} height={height}>
      <Confetti sceneHeight={height} />
      <Trophy sceneHeight={height} />
    </Scene>
  )

  return (
    <SceneScreen
      scene={renderScene}
      sceneHeight={getSceneHeight(practiceWords.length)}
      statusBarStyle={themes[story.theme].statusBarStyle}
      backgroundColor={storyStyle.background}
      contentStyle={styles.content}
      header={
        <StoryHeader profile={profile}>
          <ProgressDots count={story.lengthNodes} index={story.lengthNodes - 1} color={storyStyle.accent} />
        </StoryHeader>
      }
      footer={<StoryEndActions story={story} speakerColor={storyStyle.accent} />}
    >
      <SpokenHeading isCentered variant={isCompact ? 'title' : 'display'} text={t('storyEnd.title', { name: profile.name })} speakerColor={storyStyle.accent} />
      <FiguresCard figures={figures} backgroundColor={storyStyle.surface} />
      {practiceWords.length > 0 && <PracticeWordsCard words={practiceWords} language={story.language} storyStyle={storyStyle} />}
    </SceneScreen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xxs }
})
