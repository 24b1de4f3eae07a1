import type { ReactNode } from 'react'

import { MenuSheet } from '@/components/common/MenuSheet'
import type { Group } from '@/domain/contracts/group'
import { withOthers } from '@/utils/flatmates/groupWords'

type Props = {
  visible: boolean
  groups: Group[]
  myId: string
  /** No id means "as me". */
  onChoose: (groupId?: string) => unknown
  onClose: () => void
}

export function WriteAsSheet({ groups, myId, onChoose, ...sheet }: Props): ReactNode {
  return (
    <MenuSheet
      {...sheet}
      title="Who is writing?"
      items={[
        {
          label: 'As me',
          detail: 'A chat of your own',
          icon: 'person-outline',
          onPress: () => onChoose()
        },
        ...groups.map((group) => ({
          label: `As my group, ${group.name}`,
          detail: `${withOthers(group, myId)}, in one chat`,
          icon: 'people-outline' as const,
          onPress: () => onChoose(group.id)
        }))
      ]}
    />
  )
}
