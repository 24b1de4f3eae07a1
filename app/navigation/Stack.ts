import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions
} from '@react-navigation/native-stack'

import type { StackParams } from '@/app/navigation/routes'

export const Stack = createNativeStackNavigator<StackParams>()

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 defaults to a back swipe from anywhere, which competes with sliders, carousels and maps.
  fullScreenGestureEnabled: false
}
