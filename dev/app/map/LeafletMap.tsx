import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { MapSurfaceProps } from '@/lib/interfaces/map'

export function LeafletMap(_: MapSurfaceProps): ReactNode {
  return <View className="flex-1 bg-gray-100" />
}
