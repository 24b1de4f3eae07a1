import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import { Banner } from '@/components/common/Banner'
import { Page } from '@/components/common/Page'
import { MemberRow } from '@/components/flatmates/MemberRow'
import type { Group } from '@/domain/contracts/group'
import { GROUP_FULL, memberName } from '@/domain/groups'
import { useGroupOffer } from '@/hooks/flatmates/useGroupOffer'
import { useMe } from '@/hooks/session/useMe'
import { budgetLine, standingLine } from '@/utils/flatmates/groupWords'

type Props = { group: Group; token?: string }

/** A group from outside: for someone who is invited, holds its link, or has asked to join. */
export function GroupOffer({ group, token }: Props): ReactNode {
  const me = useMe()
  const { accept, ask, decline, takeBack, joining, backingOut } = useGroupOffer(group)
  const { standing } = group
  const full = standing !== 'invited' && group.freePlaces === 0
  const seen =
    standing === 'invited'
      ? 'You will share a chat, and can write to owners together.'
      : `${memberName(group, group.createdBy)} sees your name with your request.`

  const answers = {
    member: null,
    visitor: token && !full && (
      <ActionButton
        label="Ask to join"
        busyLabel="Asking"
        busy={joining}
        onPress={() => ask(token)}
      />
    ),
    asked: (
      <ActionButton
        variant="secondary"
        label="Withdraw my request"
        busy={backingOut}
        onPress={takeBack}
      />
    ),
    invited: (
      <View className="flex-row gap-2">
        <ActionButton
          variant="secondary"
          label="Decline"
          busy={backingOut}
          disabled={joining}
          onPress={decline}
          className="flex-1"
        />
        <ActionButton
          label="Accept"
          busyLabel="Joining"
          busy={joining}
          disabled={backingOut}
          onPress={accept}
          className="flex-1"
        />
      </View>
    )
  }

  return (
    <Page scroll title="Join a group" footer={answers[standing]}>
      <View className="items-center gap-1">
        <Avatar icon="people" size={80} />
        <Text
          role="heading"
          aria-level={2}
          className="w-full pt-2 text-center text-2xl font-bold text-gray-800">
          {group.name}
        </Text>
        <Text className="text-center text-base text-gray-600">{budgetLine(group)}</Text>
      </View>
      {full ? (
        <Banner tone="warning" message={GROUP_FULL} />
      ) : (
        <Banner
          icon={standing === 'asked' ? 'hourglass-outline' : undefined}
          title={standingLine(group, me.id)}
          message={`${seen} Joining shows nobody your number.`}
        />
      )}
      <View className="border-t border-gray-200">
        {group.members.map((member) => (
          <MemberRow key={member.userId} group={group} member={member} />
        ))}
      </View>
    </Page>
  )
}
