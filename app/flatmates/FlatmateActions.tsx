import { type ReactNode, useState } from 'react'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { IconButton } from '@/components/common/IconButton'
import { MenuSheet } from '@/components/common/MenuSheet'
import { InviteButton } from '@/components/flatmates/InviteButton'
import type { Flatmate } from '@/domain/contracts/flatmate'
import type { Group } from '@/domain/contracts/group'
import { useStartChat } from '@/hooks/chat/useStartChat'
import { useDismissFlatmate } from '@/hooks/flatmates/useDismissFlatmate'
import { useInviting } from '@/hooks/flatmates/useInviting'
import { useSafety } from '@/hooks/trust/useSafety'
import { roomLeft } from '@/utils/flatmates/groupWords'

type Props = { person: Flatmate; groups: Group[] }

export function FlatmateActions({ person, groups }: Props): ReactNode {
  const { userId, firstName } = person
  const navigation = useNavigation()
  const { start, starting } = useStartChat()
  const { invite, busyWith } = useInviting()
  const { block, report } = useSafety()
  const dismiss = useDismissFlatmate()
  const [open, setOpen] = useState<'groups' | 'more'>()
  const close = (): void => setOpen(undefined)
  const startGroup = (): void =>
    navigation.navigate('GroupForm', { firstGuest: { userId, firstName } })

  return (
    <>
      <ActionButton
        compact
        label="Message"
        aria-label={`Message ${firstName}`}
        busy={starting}
        onPress={() => start({ userId })}
        className="grow basis-24"
      />
      <InviteButton
        person={person}
        groups={groups}
        busy={busyWith === userId}
        onPress={groups.length ? () => setOpen('groups') : startGroup}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Dismiss, block or report ${firstName}`}
        onPress={() => setOpen('more')}
      />
      <MenuSheet
        visible={open === 'groups'}
        title={`Invite ${firstName} to`}
        onClose={close}
        items={[
          ...groups.map((group) => ({
            label: group.name,
            detail: roomLeft(group),
            icon: 'people-outline' as const,
            onPress: () => invite(group, person)
          })),
          { label: 'A new group', icon: 'add', onPress: startGroup }
        ]}
      />
      <MenuSheet
        visible={open === 'more'}
        title={firstName}
        onClose={close}
        items={[
          {
            label: 'Dismiss',
            detail: 'Hide from your list. They are not told.',
            icon: 'eye-off-outline',
            onPress: () => dismiss(person)
          },
          {
            label: 'Report',
            icon: 'flag-outline',
            onPress: () => report({ targetType: 'user', targetId: userId, name: firstName })
          },
          {
            label: 'Block',
            icon: 'ban-outline',
            destructive: true,
            onPress: () => block({ userId, name: firstName })
          }
        ]}
      />
    </>
  )
}
