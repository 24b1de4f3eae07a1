import type { ReactNode } from 'react'

import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import type { Group } from '@/domain/contracts/group'
import { dotted } from '@/utils/cardWords'
import { ageAndGender } from '@/utils/flatmates/flatmateWords'

type Props = {
  group: Group
  member: Group['members'][number]
  isMe?: boolean
  trailing?: ReactNode
}

export function MemberRow({ group, member, isMe, trailing }: Props): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={member.firstName} size={40} />}
      label={isMe ? `${member.firstName} (you)` : member.firstName}
      detail={dotted([ageAndGender(member), member.userId === group.createdBy && 'Runs the group'])}
      trailing={trailing}
    />
  )
}
