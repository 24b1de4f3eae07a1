import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { GroupFlats } from '@/app/flatmates/GroupFlats'
import { ActionButton } from '@/components/common/ActionButton'
import { IconButton } from '@/components/common/IconButton'
import { type MenuItem, MenuSheet } from '@/components/common/MenuSheet'
import { Page } from '@/components/common/Page'
import { JoinRequest } from '@/components/flatmates/JoinRequest'
import { Roster } from '@/components/flatmates/Roster'
import type { Group } from '@/domain/contracts/group'
import { useStartChat } from '@/hooks/chat/useStartChat'
import { useGroupActions } from '@/hooks/flatmates/useGroupActions'
import { useInviting } from '@/hooks/flatmates/useInviting'
import { useMe } from '@/hooks/session/useMe'
import { budgetLine } from '@/utils/flatmates/groupWords'

type Props = { group: Group; onRefresh: () => unknown }

/** A group as its members see it. */
export function GroupHome({ group, onRefresh }: Props): ReactNode {
  const { id } = group
  const me = useMe()
  const navigation = useNavigation()
  const actions = useGroupActions(group)
  const { start, starting } = useStartChat()
  const [menuOpen, setMenuOpen] = useState(false)
  const inviting = useInviting()
  const isOnlyMember = group.members.length === 1

  const edit: MenuItem = {
    label: 'Change name or budget',
    icon: 'create-outline',
    onPress: () => navigation.navigate('GroupForm', { id })
  }
  const leave: MenuItem = {
    label: 'Leave group',
    icon: 'exit-outline',
    destructive: true,
    onPress: actions.leave
  }

  return (
    <Page
      title={group.name}
      subtitle={budgetLine(group)}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Group options"
          onPress={() => setMenuOpen(true)}
        />
      }>
      <GroupFlats group={group} onRefresh={onRefresh}>
        <View className="flex-row flex-wrap gap-2">
          {isOnlyMember && group.freePlaces > 0 && (
            <ActionButton
              compact
              icon="share-outline"
              label="Send link to friends"
              busy={inviting.busyWith === id}
              onPress={() => inviting.shareLink(group)}
              className="grow"
            />
          )}
          {!isOnlyMember && (
            <ActionButton
              compact
              icon="chatbubbles-outline"
              label="Group chat"
              busy={starting}
              onPress={() => start({ groupId: id })}
              className="grow"
            />
          )}
          <ActionButton
            compact
            variant="secondary"
            icon="person-add-outline"
            label="Invite"
            aria-label="Invite people"
            onPress={() => navigation.navigate('GroupInvite', { id })}
            className="grow"
          />
        </View>
        {group.requests.map(({ userId, name }) => (
          <JoinRequest
            key={userId}
            name={name}
            busy={actions.busyWith === userId}
            onApprove={() => actions.approve(userId)}
            onRefuse={() => actions.refuse(userId)}
          />
        ))}
        <Roster
          group={group}
          myId={me.id}
          busyWith={actions.busyWith}
          onRemove={actions.remove}
          onWithdraw={actions.withdraw}
        />
      </GroupFlats>
      <MenuSheet
        visible={menuOpen}
        title={group.name}
        items={group.createdBy === me.id ? [edit, leave] : [leave]}
        onClose={() => setMenuOpen(false)}
      />
    </Page>
  )
}
