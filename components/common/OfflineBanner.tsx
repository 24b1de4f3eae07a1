import { type ReactNode, use } from 'react'
import { Text, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { OnlineContext } from '@/components/common/surroundings'
import { COLOURS } from '@/constants/theme'

type Props = { note?: string; className?: string }

/** Draws nothing while the app is online. */
export function OfflineBanner({
  note = 'Waiting for a connection',
  className = ''
}: Props): ReactNode {
  if (use(OnlineContext)) return null
  return (
    <View
      role="status"
      className={`flex-row items-center gap-2 bg-amber-100 px-5 py-2 ${className}`}>
      <Icon name="cloud-offline-outline" size={18} color={COLOURS.warning} />
      <Text className="text-sm font-bold text-amber-900">Offline</Text>
      <Text className="shrink text-sm text-amber-900">{note}</Text>
    </View>
  )
}
