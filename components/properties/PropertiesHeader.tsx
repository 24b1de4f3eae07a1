import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { StatusFilter } from '@/components/properties/StatusFilter'

type Props = {
  add: ComponentProps<typeof ActionButton>
  filter?: ComponentProps<typeof StatusFilter>
  onConfirmAll: (active: number) => void
}

export function PropertiesHeader({ add, filter, onConfirmAll }: Props): ReactNode {
  const active = filter?.counts.active ?? 0
  return (
    <View className="gap-3 pb-3 pt-1">
      <View className="flex-row flex-wrap gap-2">
        <ActionButton compact className="max-w-full grow" {...add} />
        {active > 1 && (
          <ActionButton
            compact
            variant="secondary"
            label="Confirm all"
            onPress={() => onConfirmAll(active)}
            className="grow"
          />
        )}
      </View>
      {filter && <StatusFilter {...filter} />}
    </View>
  )
}
