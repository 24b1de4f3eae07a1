import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { StatusFilter } from '@/components/properties/StatusFilter'

type Props = {
  filter?: ComponentProps<typeof StatusFilter>
  offersAdd: boolean
  unfinished: boolean
  onAdd: () => void
  onConfirmAll: (active: number) => void
}

export function PropertiesHeader({
  filter,
  offersAdd,
  unfinished,
  onAdd,
  onConfirmAll
}: Props): ReactNode {
  const active = filter?.counts.active ?? 0
  return (
    <View className="gap-3 pb-3 pt-1">
      {unfinished && (
        <Banner icon="create-outline" title="You have an unfinished listing">
          <ActionButton
            variant="link"
            label="Finish it"
            onPress={onAdd}
            className="-my-2 self-start"
          />
        </Banner>
      )}
      {offersAdd && (
        <View className="flex-row flex-wrap gap-2">
          <ActionButton compact icon="add" label="Add property" onPress={onAdd} className="grow" />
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
      )}
      {filter && <StatusFilter {...filter} />}
    </View>
  )
}
