import { useIsFocused } from '@react-navigation/native'
import { useContext, useEffect, useMemo, useState } from 'react'
import { AppState } from 'react-native'
import { SpeechContext } from '../tts/SpeechProvider'
import { createSessionTracker } from './createSessionTracker'
import { useSessionStore } from './useSessionStore'

/**
 * Records reading sessions for `story` until unmount. The timer runs only while the screen is
 * focused in the foreground, `isPaused` is false and `node` is not the copy made by Read again.
 */
export const useReadingSession = ({ story, node, isPaused }) => {
  const { id: storyId, profileId } = story
  const { player } = useContext(SpeechContext)
  const sessionStore = useSessionStore()
  const isFocused = useIsFocused()
  const [isIdle, setIsIdle] = useState(false)
  const tracker = useMemo(
    () => createSessionTracker({ profileId, storyId, sessionStore, onIdleChange: setIsIdle }),
    [profileId, storyId, sessionStore]
  )

  const timedNodeIndex = isFocused && !isPaused && !node.isCopy ? node.index : null
  useEffect(() => {
    const updateTimer = appState => tracker.setTimedNode(appState === 'background' ? null : timedNodeIndex)
    updateTimer(AppState.currentState)
    const subscription = AppState.addEventListener('change', updateTimer)
    return () => subscription.remove()
  }, [tracker, timedNodeIndex])

  useEffect(() => player.subscribe(tracker.recordActivity), [player, tracker])
  useEffect(() => tracker.endSession, [tracker])

  return { tracker, isIdle }
}
