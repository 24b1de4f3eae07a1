import { type ReactNode, useEffect } from 'react'

import { useIsFocused } from '@react-navigation/native'

import { GroupOffer } from '@/app/flatmates/GroupOffer'
import { GroupPending } from '@/app/flatmates/GroupPending'
import type { ScreenProps } from '@/app/navigation/routes'
import { useLinkedGroup } from '@/hooks/flatmates/useGroup'

export function JoinGroupScreen({ route, navigation }: ScreenProps<'JoinGroup'>): ReactNode {
  const { token } = route.params
  const load = useLinkedGroup(token)
  const focused = useIsFocused()
  const joinedId = load.group?.standing === 'member' && load.group.id

  useEffect(() => {
    if (joinedId && focused) navigation.replace('Group', { id: joinedId })
  }, [joinedId, focused, navigation])

  if (!load.group || joinedId) return <GroupPending {...load} />
  return <GroupOffer group={load.group} token={token} />
}
