import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useEffect, useId, useMemo, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { ProfileVoiceContext } from './ProfileVoiceProvider'
import { SpeechContext } from './SpeechProvider'
import { selectVoice } from './voiceSelection'

/**
 * Speaks text, replacing whatever is playing. The utterance stops when the caller unmounts or its
 * screen loses focus.
 * @param {string} [language] The language of the text; defaults to the interface language.
 * @param {{ voiceId: ?string, rate: number }} [voiceSettings] Defaults to those of the current profile.
 */
export const useSpeech = (language, voiceSettings) => {
  const { i18n } = useTranslation()
  const { player, voices } = useContext(SpeechContext)
  const profileVoiceSettings = useContext(ProfileVoiceContext)
  const navigation = useContext(NavigationContext)
  const ownerId = useId()

  const { voiceId, rate } = voiceSettings ?? profileVoiceSettings
  const textLanguage = language ?? i18n.language
  // Strings keep `speak` stable when the voice list is reloaded, so paused playback keeps its position.
  const { identifier, language: locale } = useMemo(
    () => selectVoice(voices ?? [], textLanguage, voiceId) ?? {},
    [voices, textLanguage, voiceId]
  )
  const isSpeaking = useSyncExternalStore(player.subscribe, () => player.getOwnerId() === ownerId)

  const speak = useCallback((text, { onBoundary, onEnd } = {}) => {
    if (identifier) player.speak({ ownerId, text, voice: { identifier, language: locale }, rate, onBoundary, onEnd })
  }, [player, ownerId, identifier, locale, rate])

  const stop = useCallback(() => {
    if (player.getOwnerId() === ownerId) player.stop()
  }, [player, ownerId])

  useEffect(() => stop, [stop])
  useEffect(() => navigation?.addListener('blur', stop), [navigation, stop])

  return { hasVoice: identifier !== undefined, isSpeaking, speak, stop }
}
