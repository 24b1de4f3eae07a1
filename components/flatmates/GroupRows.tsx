import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { CountBadge } from '@/components/common/CountBadge'
import { Icon } from '@/components/common/Icon'
import { ListRow } from '@/components/common/ListRow'
import type { Group } from '@/domain/contracts/group'
import { LIMITS } from '@/domain/limits'
import { answersOwed, standingLine } from '@/utils/flatmates/groupWords'

type Props = { groups: Group[]; myId: string; onOpen: (id: string) => void; onStart: () => void }

export function GroupRows({ groups, myId, onOpen, onStart }: Props): ReactNode {
  return (
    <View role="group" aria-label="My groups">
      {groups.map((group) => (
        <ListRow
          key={group.id}
          label={group.name}
          detail={standingLine(group, myId)}
          onPress={() => onOpen(group.id)}
          leading={
            <View aria-hidden>
              <Avatar icon="people" />
              <CountBadge count={answersOwed(group)} className="absolute -right-1 -top-1" />
            </View>
          }
        />
      ))}
      <ListRow
        label="Start a group"
        detail={groups.length ? undefined : `Rent a flat with up to ${LIMITS.groupSize - 1} others`}
        onPress={onStart}
        leading={
          <View className="h-12 w-12 items-center justify-center rounded-full bg-gray-100">
            <Icon name="add" size={24} />
          </View>
        }
      />
    </View>
  )
}
