import { createContext, useMemo } from 'react'

const DEFAULT_RATE = 1

export const ProfileVoiceContext = createContext({ voiceId: null, rate: DEFAULT_RATE })

/** Makes the speech below it use the voice and rate of `profile`, which may still be loading. */
export const ProfileVoiceProvider = ({ profile, children }) => {
  const voiceId = profile?.ttsVoice ?? null
  const rate = profile?.ttsRate ?? DEFAULT_RATE
  const value = useMemo(() => ({ voiceId, rate }), [voiceId, rate])
  return <ProfileVoiceContext value={value}>{children}</ProfileVoiceContext>
}
