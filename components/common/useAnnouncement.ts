import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Speaks each new `message`. VoiceOver and TalkBack do not announce an `alert` or `status` role. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
