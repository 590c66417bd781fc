import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useProgress } from '../../api'
import { NoticeCard } from '../../components/NoticeCard'
import { ProfileBoundary } from '../../components/ProfileBoundary'
import { ProfileButton } from '../../components/ProfileButton'
import { QueryBoundary } from '../../components/QueryBoundary'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { spacing } from '../../constants/layout'
import { LevelCard } from './LevelCard'
import { ReportedStories } from './ReportedStories'
import { StatGrid } from './StatGrid'
import { StoryPaths } from './StoryPaths'
import { WpmCard } from './WpmCard'

export const ProgressScreen = ({ navigation, route: { params: { profileId } } }) => {
  const { t } = useTranslation()
  const progressQuery = useProgress(profileId)

  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => (
        <Screen
          header={<ScreenHeader onBack={() => navigation.goBack()} title={t('progress.title', { name: profile.name })} right={<ProfileButton profile={profile} />} />}
          contentStyle={styles.content}
        >
          <QueryBoundary query={progressQuery}>
            {(progress) => (
              <>
                <LevelCard profile={profile} progress={progress} />
                {progress.isLevelCapped && (
                  <NoticeCard
                    title={t('progress.cappedTitle', { name: profile.name })}
                    message={t('progress.cappedMessage')}
                    actionLabel={t('progress.openSettings')}
                    onAction={() => navigation.navigate('ProfileForm', { profileId })}
                  />
                )}
                <WpmCard points={progress.wpmPoints} name={profile.name} />
                <StatGrid progress={progress} />
                <ReportedStories profile={profile} />
                <StoryPaths profile={profile} />
              </>
            )}
          </QueryBoundary>
        </Screen>
      )}
    </ProfileBoundary>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm }
})
