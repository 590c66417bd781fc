import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useProfiles } from '../api'
import { QueryBoundary } from './QueryBoundary'
import { Screen } from './Screen'
import { ScreenHeader } from './ScreenHeader'

/** Renders the screen `children(profile)`. Once the profile is deleted, on any device, it returns to the Profile Picker. */
export const ProfileBoundary = ({ profileId, children }) => {
  const navigation = useNavigation()
  const profilesQuery = useProfiles()
  const profile = profilesQuery.data?.find(({ id }) => id === profileId)
  const isDeleted = Boolean(profilesQuery.data) && !profile

  useEffect(() => {
    if (isDeleted) navigation.popTo('ProfilePicker')
  }, [isDeleted, navigation])

  if (profile) return children(profile)
  return (
    <Screen header={<ScreenHeader onBack={() => navigation.goBack()} />}>
      <QueryBoundary query={profilesQuery}>{() => null}</QueryBoundary>
    </Screen>
  )
}
