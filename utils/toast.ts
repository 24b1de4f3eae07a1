import Toast from 'react-native-toast-message'

import { failureOf } from '@/utils/failure'

export type ToastKind = 'success' | 'error' | 'info'
type Extras = { detail?: string; onPress?: () => void }

function raiser(type: ToastKind): (title: string, extras?: Extras) => void {
  return (title, { detail, onPress } = {}) =>
    Toast.show({
      type,
      text1: title,
      text2: detail,
      onPress: () => {
        Toast.hide()
        onPress?.()
      }
    })
}

export const toast = {
  success: raiser('success'),
  info: raiser('info'),
  error: raiser('error'),
  /** Says why a request failed: `save().unwrap().catch(toast.failure)`. */
  failure: (error: unknown): void => raiser('error')(failureOf(error).message)
}
