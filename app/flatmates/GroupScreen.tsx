import type { ReactNode } from 'react'

import { GroupHome } from '@/app/flatmates/GroupHome'
import { GroupOffer } from '@/app/flatmates/GroupOffer'
import { GroupPending } from '@/app/flatmates/GroupPending'
import type { ScreenProps } from '@/app/navigation/routes'
import { useGroup } from '@/hooks/flatmates/useGroup'

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const load = useGroup(route.params.id)
  const { group, refresh } = load
  if (!group) return <GroupPending {...load} />
  if (group.standing !== 'member') return <GroupOffer group={group} />
  return <GroupHome group={group} onRefresh={refresh} />
}
