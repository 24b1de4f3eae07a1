import type { ComponentProps, ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Icon } from '@/components/common/Icon'
import { TONES } from '@/components/common/tones'
import { FILTER_LABELS, StatusFilter } from '@/components/properties/StatusFilter'
import { counted } from '@/domain/plural'

function ExpiryWarning({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  const { ground, color } = TONES.warning
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2 rounded-2xl px-3 py-2 active:opacity-70 ${ground}`}>
      <Icon name={FILTER_LABELS.expiring.icon} color={color} />
      <Text style={{ color }} className="flex-1 text-base font-semibold">
        {`${counted(count, 'listing expires', 'listings expire')} soon`}
      </Text>
      <Icon name="chevron-forward" color={color} />
    </Pressable>
  )
}

type Props = {
  addAction: ComponentProps<typeof ActionButton>
  filter?: ComponentProps<typeof StatusFilter>
  onConfirmAll: (activeCount: number) => void
}

export function PropertiesHeader({ addAction, filter, onConfirmAll }: Props): ReactNode {
  const { active: activeCount = 0, expiring: expiringCount = 0 } = filter?.counts ?? {}
  return (
    <View className="gap-3 pb-3 pt-1">
      <View className="flex-row flex-wrap gap-2">
        <ActionButton compact className="max-w-full grow" {...addAction} />
        {activeCount > 1 && (
          <ActionButton
            compact
            variant="secondary"
            label="Confirm all"
            onPress={() => onConfirmAll(activeCount)}
            className="grow"
          />
        )}
      </View>
      {filter && <StatusFilter {...filter} />}
      {filter?.value === null && activeCount > 1 && expiringCount > 0 && (
        <ExpiryWarning count={expiringCount} onPress={() => filter.onChange('expiring')} />
      )}
    </View>
  )
}
