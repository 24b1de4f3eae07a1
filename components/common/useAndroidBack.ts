import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useIsFocused } from '@react-navigation/native'

/** Handles Android's Back while `enabled` and the screen is focused. The newest handler wins. */
export function useAndroidBack(onBack: () => unknown, enabled = true): void {
  const handleBack = useEffectEvent(onBack)
  const isActive = useIsFocused() && enabled
  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isActive])
}
