import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Takes over Android's Back while `enabled`. The newest taker wins. */
export function useAndroidBack(onBack: () => unknown, enabled = true): void {
  const back = useEffectEvent(onBack)
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back()
      return true
    })
    return () => subscription.remove()
  }, [enabled])
}
