import { createContext, useEffect, useMemo, useState } from 'react'
import { AppState } from 'react-native'
import { createSpeechPlayer } from './createSpeechPlayer'
import { loadVoices } from './loadVoices'

export const SpeechContext = createContext(null)

/** Shares one speech player and the device's voices. `voices` is null until they have loaded. */
export const SpeechProvider = ({ engine, children }) => {
  const player = useMemo(() => createSpeechPlayer(engine), [engine])
  const [voices, setVoices] = useState(null)

  useEffect(() => {
    let cancelLoading = loadVoices(engine, setVoices)
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') return player.stop()
      // A voice may have been installed or removed in the system settings.
      cancelLoading()
      cancelLoading = loadVoices(engine, setVoices)
    })
    return () => {
      cancelLoading()
      subscription.remove()
    }
  }, [engine, player])

  const value = useMemo(() => ({ player, voices }), [player, voices])
  return <SpeechContext value={value}>{children}</SpeechContext>
}
