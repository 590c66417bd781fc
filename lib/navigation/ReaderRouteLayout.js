import { useEffect } from 'react'
import { useAccount, useProfile } from '../api'
import { getDeviceLanguage, LanguageProvider } from '../i18n'
import { ProfileVoiceProvider } from '../tts/ProfileVoiceProvider'

/**
 * Gives a route with a `profileId` that profile's language and voice, and any other route the account's language.
 * Leaves the route when its profile was deleted on another device.
 */
export function ReaderRouteLayout ({ route, navigation, children }) {
  const profileId = route.params?.profileId
  const { data: account } = useAccount()
  const { data: profile, isSuccess } = useProfile(profileId)
  const isProfileDeleted = Boolean(profileId) && isSuccess && !profile

  useEffect(() => {
    if (isProfileDeleted) navigation.popTo('ProfilePicker')
  }, [isProfileDeleted, navigation])

  return (
    <LanguageProvider language={profile?.language ?? account?.interfaceLanguage ?? getDeviceLanguage()}>
      <ProfileVoiceProvider profile={profile}>{isProfileDeleted ? null : children}</ProfileVoiceProvider>
    </LanguageProvider>
  )
}
