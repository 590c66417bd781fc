import { useProfileDefaults, useProfiles } from '../../api'
import { ProfileBoundary } from '../../components/ProfileBoundary'
import { QueryBoundary } from '../../components/QueryBoundary'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { CreateProfileForm } from './CreateProfileForm'
import { EditProfileForm } from './EditProfileForm'

export const ProfileFormScreen = ({ navigation, route }) => {
  const profileId = route.params?.profileId
  const profilesQuery = useProfiles()
  const defaultsQuery = useProfileDefaults()
  const unloadedQuery = [profilesQuery, defaultsQuery].find((query) => !query.data)

  if (unloadedQuery) {
    return (
      <Screen header={<ScreenHeader onBack={() => navigation.goBack()} />}>
        <QueryBoundary query={unloadedQuery} />
      </Screen>
    )
  }
  if (!profileId) return <CreateProfileForm profiles={profilesQuery.data} profileDefaults={defaultsQuery.data} />
  return (
    <ProfileBoundary profileId={profileId}>
      {(profile) => <EditProfileForm profile={profile} profileDefaults={defaultsQuery.data} />}
    </ProfileBoundary>
  )
}
