import { createContext, use } from 'react'

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'

import type { DeviceViews } from '@/lib/interfaces/views'

export const DeviceViewsContext = createContext<DeviceViews | null>(null)
export const OnlineContext = createContext(true)

/** The map and the date input that the entry point handed in. */
export function useDeviceViews(): DeviceViews {
  return use(DeviceViewsContext)!
}

/** How much of the screen's foot the floating tab bar covers: 0 outside the tabs. */
export function useTabBarSpace(): number {
  return use(BottomTabBarHeightContext) ?? 0
}
