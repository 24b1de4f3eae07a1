import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { Section } from '@/components/common/Section'
import { Tag } from '@/components/common/Tag'
import { MemberRow } from '@/components/flatmates/MemberRow'
import type { Group } from '@/domain/contracts/group'
import { mayWithdraw, memberName } from '@/domain/groups'
import { roomLeft } from '@/utils/flatmates/groupWords'

type Props = {
  group: Group
  myId: string
  busyWith: string | undefined
  onRemove: (userId: string) => unknown
  onWithdraw: (userId: string) => unknown
}

/** Everyone who holds a place: members, then open invites. */
export function Roster({ group, myId, busyWith, onRemove, onWithdraw }: Props): ReactNode {
  return (
    <Section title="Members" action={<Tag label={roomLeft(group)} tone="neutral" />}>
      <View className="-mt-3">
        {group.members.map((member) => (
          <MemberRow
            key={member.userId}
            group={group}
            member={member}
            isMe={member.userId === myId}
            trailing={
              group.createdBy === myId &&
              member.userId !== myId && (
                <IconButton
                  icon="person-remove-outline"
                  label={`Remove ${member.firstName}`}
                  disabled={busyWith === member.userId}
                  onPress={() => onRemove(member.userId)}
                />
              )
            }
          />
        ))}
        {group.invites.map((invite) => (
          <ListRow
            key={invite.userId}
            leading={
              <View className="opacity-50">
                <Avatar icon="hourglass-outline" size={40} />
              </View>
            }
            label={invite.firstName}
            detail={`Invited by ${invite.invitedBy === myId ? 'you' : memberName(group, invite.invitedBy)}`}
            trailing={
              mayWithdraw(group, invite, myId) && (
                <ActionButton
                  variant="link"
                  label="Withdraw"
                  aria-label={`Withdraw the invite to ${invite.firstName}`}
                  busy={busyWith === invite.userId}
                  onPress={() => onWithdraw(invite.userId)}
                />
              )
            }
          />
        ))}
      </View>
    </Section>
  )
}
