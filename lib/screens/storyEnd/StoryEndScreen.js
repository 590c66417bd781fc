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

const SCENE_HEIGHT = 336
const SCENE_HEIGHT_WITHOUT_PRACTICE_WORDS = 460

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
  const hasPracticeWords = figures.practiceWords.length > 0

  const renderScene = ({ height }) => (
    <Scene theme={story.theme} avatar={profile.avatar} hasStaticSprites={false} height={height}>
      <Confetti sceneHeight={height} />
      <Trophy sceneHeight={height} />
    </Scene>
  )

  return (
    <SceneScreen
      scene={renderScene}
      sceneHeight={hasPracticeWords ? SCENE_HEIGHT : SCENE_HEIGHT_WITHOUT_PRACTICE_WORDS}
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
      {hasPracticeWords && <PracticeWordsCard words={figures.practiceWords} language={story.language} storyStyle={storyStyle} />}
    </SceneScreen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xxs }
})
