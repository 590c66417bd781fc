import { useNavigation } from '@react-navigation/native'
import { ProfileButton } from './ProfileButton'
import { ScreenHeader } from './ScreenHeader'

/** The header of the Reader, the Quiz and Story End. Close leads to the Library unless `onClose` is given. */
export const StoryHeader = ({ profile, onClose, children }) => {
  const navigation = useNavigation()
  return (
    <ScreenHeader
      onClose={onClose ?? (() => navigation.popTo('Library', { profileId: profile.id }))}
      right={<ProfileButton profile={profile} onPress={() => navigation.popTo('ProfilePicker')} />}
    >
      {children}
    </ScreenHeader>
  )
}
