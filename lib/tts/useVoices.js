import { useContext, useMemo } from 'react'
import { SpeechContext } from './SpeechProvider'
import { filterVoices } from './voiceSelection'

/** Returns the device's voices for `language`, best first. */
export const useVoices = language => {
  const { voices } = useContext(SpeechContext)
  return useMemo(
    () => ({ voices: filterVoices(voices ?? [], language), isLoading: voices === null }),
    [voices, language]
  )
}
