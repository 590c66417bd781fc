import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { ProfileButton } from '../../components/ProfileButton'
import { ReportStoryButton } from '../../components/ReportStoryButton'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { StatusBanner } from '../../components/StatusBanner'
import { StoryBoundary } from '../../components/StoryBoundary'
import { Text } from '../../components/Text'
import { colors } from '../../constants/colors'
import { radii } from '../../constants/layout'
import { useStartReadAgain } from '../../hooks/useStartReadAgain'
import { useStoryStyle } from '../../hooks/useStoryStyle'
import { NodeTextSheet } from './NodeTextSheet'
import { StoryPathMap } from './StoryPathMap'

export const StoryPathScreen = ({ navigation, route: { params } }) => (
  <StoryBoundary profileId={params.profileId} storyId={params.storyId}>
    {({ story, profile }) => <StoryPath story={story} profile={profile} isReadOnly={params.isReadOnly} navigation={navigation} />}
  </StoryBoundary>
)

const StoryPath = ({ story, profile, isReadOnly, navigation }) => {
  const { t } = useTranslation()
  const storyStyle = useStoryStyle(story, profile)
  const [openedNode, setOpenedNode] = useState(null)
  const leaveStory = () => isReadOnly ? navigation.goBack() : navigation.popTo('Library', { profileId: profile.id })

  return (
    <Screen
      backgroundColor={storyStyle.container}
      backdrop={<Backdrop />}
      header={
        <ScreenHeader
          isSpoken={!isReadOnly}
          title={t('storyPath.title', { name: profile.name })}
          speakerColor={storyStyle.accent}
          right={<ProfileButton profile={profile} onPress={isReadOnly ? undefined : () => navigation.popTo('ProfilePicker')} />}
          onBack={() => navigation.goBack()}
        />
      }
      footer={!isReadOnly && <ReadAgainBar story={story} storyStyle={storyStyle} />}
    >
      <View style={styles.titleRow}>
        <Text variant='label' color={storyStyle.accent} style={styles.title}>{story.title ?? t('common.untitledStory')}</Text>
        {!story.reportedAt && <ReportStoryButton story={story} onReported={leaveStory} />}
      </View>
      <StoryPathMap story={story} avatar={profile.avatar} storyStyle={storyStyle} onNodePress={setOpenedNode} />
      <NodeTextSheet node={openedNode} language={story.language} storyStyle={storyStyle} onClose={() => setOpenedNode(null)} />
    </Screen>
  )
}

const ReadAgainBar = ({ story, storyStyle }) => {
  const { t } = useTranslation()
  const { startReadAgain, isPending, errorMessage } = useStartReadAgain(story)
  return (
    <ActionBar
      accessory={errorMessage && <StatusBanner isSpoken title={errorMessage} />}
      speakerText={t('storyPath.readAgain')}
      speakerColor={storyStyle.accent}
      backgroundColor={`${storyStyle.accent}2B`}
    >
      <Button icon='rotate-right' title={t('storyPath.readAgain')} isLoading={isPending} onPress={startReadAgain} />
    </ActionBar>
  )
}

const Backdrop = () => (
  <View style={styles.backdrop}>
    <View style={[styles.disc, { top: 50, right: -110 }]} />
    <View style={[styles.disc, { top: '44%', left: -130 }]} />
  </View>
)

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  disc: { position: 'absolute', width: 240, height: 240, borderRadius: radii.pill, backgroundColor: colors.surface, opacity: 0.45 }
})
