import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader announce `message` whenever it changes. The alert role alone announces nothing on iOS. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
