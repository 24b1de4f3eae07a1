import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { Sheet } from '@/components/common/Sheet'
import type { IconName } from '@/constants/theme'

export type MenuItem = {
  label: string
  detail?: string
  icon: IconName
  destructive?: boolean
  onPress: () => unknown
}

type Props = { visible: boolean; title: string; items: MenuItem[]; onClose: () => void }

export function MenuSheet({ items, ...sheet }: Props): ReactNode {
  return (
    <Sheet {...sheet}>
      <View>
        {items.map((item) => (
          <ListRow
            key={item.label}
            {...item}
            trailing={null}
            onPress={() => {
              sheet.onClose()
              item.onPress()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}
