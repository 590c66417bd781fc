import { useIsFocused } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useEntitlement, useProfile, useStories } from '../../api'
import { ActionBar } from '../../components/ActionBar'
import { Button } from '../../components/Button'
import { ConfirmationSheet } from '../../components/ConfirmationSheet'
import { ProfileButton } from '../../components/ProfileButton'
import { QueryBoundary } from '../../components/QueryBoundary'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { EmptyLibrary } from './EmptyLibrary'
import { LibrarySkeleton } from './LibrarySkeleton'
import { StoryList } from './StoryList'

export const LibraryScreen = ({ navigation, route }) => {
  const { profileId } = route.params
  const { t } = useTranslation()
  const { data: profile } = useProfile(profileId)
  const { data: entitlement } = useEntitlement()
  // Each page turn in the Reader changes the list, which must not render again underneath it.
  const storiesQuery = useStories(profileId, 'library', { subscribed: useIsFocused() })
  const [isPlanSheetVisible, setIsPlanSheetVisible] = useState(false)
  const hasStories = storiesQuery.data?.length > 0

  const switchProfile = () => navigation.popTo('ProfilePicker')

  const startStory = () => {
    if (entitlement?.isEntitled === false) navigation.navigate('Paywall')
    else if (profile?.canGenerate === false) setIsPlanSheetVisible(true)
    else navigation.navigate('StorySetup', { profileId })
  }

  const openStory = useCallback(({ id: storyId, nodeCount, theme, lengthNodes }) => {
    if (nodeCount > 0) navigation.navigate('Reader', { profileId, storyId })
    else navigation.navigate('StoryLoader', { profileId, storyId, theme, lengthNodes })
  }, [navigation, profileId])

  return (
    <Screen
      isScrollable={!hasStories}
      isPadded={!hasStories}
      contentStyle={hasStories && styles.fullWidth}
      header={(
        <ScreenHeader
          isSpoken
          title={profile && t('library.greeting', { name: profile.name })}
          onBack={switchProfile}
          right={<ProfileButton profile={profile} onPress={switchProfile} />}
        />
      )}
      footer={(
        <ActionBar speakerText={t('library.newStory')}>
          <Button icon='wand-magic-sparkles' title={t('library.newStory')} onPress={startStory} />
        </ActionBar>
      )}
    >
      <QueryBoundary isSpoken query={storiesQuery} skeleton={<LibrarySkeleton />} isEmpty={() => !hasStories} empty={<EmptyLibrary avatar={profile?.avatar} />}>
        {() => <StoryList query={storiesQuery} avatar={profile?.avatar} onOpen={openStory} />}
      </QueryBoundary>
      <ConfirmationSheet
        isSpoken
        isVisible={isPlanSheetVisible}
        onClose={() => setIsPlanSheetVisible(false)}
        sprite='locked'
        title={t('common.askGrownUp')}
        message={t('common.notInPlanMessage')}
        cancelLabel={t('common.ok')}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  fullWidth: { maxWidth: '100%' }
})
