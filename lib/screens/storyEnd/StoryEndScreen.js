import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { ProgressDots } from '../../components/ProgressDots'
import { Scene } from '../../components/Scene'
import { SceneScreen } from '../../components/SceneScreen'
import { SpokenHeading } from '../../components/SpokenHeading'
import { StatusBanner } from '../../components/StatusBanner'
import { StoryBoundary } from '../../components/StoryBoundary'
import { StoryHeader } from '../../components/StoryHeader'
import { spacing } from '../../constants/layout'
import { themes } from '../../constants/themes'
import { useStartReadAgain } from '../../hooks/useStartReadAgain'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { calculateStoryFigures } from './calculateStoryFigures'
import { Confetti } from './Confetti'
import { FiguresCard } from './FiguresCard'
import { PracticeWordsCard } from './PracticeWordsCard'
import { Trophy } from './Trophy'

export const StoryEndScreen = ({ navigation, route }) => (
  <StoryBoundary {...route.params}>
    {({ story, profile }) => <StoryEnd story={story} profile={profile} navigation={navigation} />}
  </StoryBoundary>
)

const StoryEnd = ({ story, profile, navigation }) => {
  const { t } = useTranslation()
  const storyStyle = useStoryStyle(story, profile)
  const { startReadAgain, isPending, errorMessage } = useStartReadAgain(story)
  const figures = calculateStoryFigures(story)

  const renderScene = ({ height }) => (
    <Scene theme={story.theme} avatar={profile.avatar} hasStaticSprites={false} height={height}>
      <Confetti sceneHeight={height} />
      <Trophy sceneHeight={height} />
    </Scene>
  )

  return (
    <SceneScreen
      scene={renderScene}
      sceneHeight={336}
      statusBarStyle={themes[story.theme].statusBarStyle}
      backgroundColor={storyStyle.background}
      contentStyle={styles.content}
      header={
        <StoryHeader profile={profile}>
          <ProgressDots count={story.lengthNodes} index={story.lengthNodes - 1} color={storyStyle.accent} />
        </StoryHeader>
      }
      footer={
        <ActionBar speakerText={errorMessage ? undefined : t('common.backToLibrary')} speakerColor={storyStyle.accent}>
          {errorMessage && <StatusBanner isSpoken title={errorMessage} />}
          <Button
            icon='book-open'
            title={t('common.backToLibrary')}
            onPress={() => navigation.popTo('Library', { profileId: profile.id })}
          />
        </ActionBar>
      }
    >
      <SpokenHeading isCentered variant='display' text={t('storyEnd.title', { name: profile.name })} speakerColor={storyStyle.accent} />
      <FiguresCard figures={figures} backgroundColor={storyStyle.surface} />
      {figures.practiceWords.length > 0 && (
        <PracticeWordsCard words={figures.practiceWords} language={story.language} storyStyle={storyStyle} />
      )}
      <View style={styles.actions}>
        <Button
          variant='secondary'
          size='medium'
          icon='rotate-right'
          title={t('storyEnd.readAgain')}
          isLoading={isPending}
          style={styles.action}
          onPress={startReadAgain}
        />
        <Button
          variant='secondary'
          size='medium'
          icon='route'
          title={t('storyEnd.showPath')}
          style={styles.action}
          onPress={() => navigation.navigate('StoryPath', { profileId: profile.id, storyId: story.id })}
        />
      </View>
    </SceneScreen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 'auto' },
  action: { flexGrow: 1, flexBasis: 150 }
})
