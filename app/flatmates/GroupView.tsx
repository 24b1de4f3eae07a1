import type { ReactNode } from 'react'

import { GroupHome } from '@/app/flatmates/GroupHome'
import { GroupOffer } from '@/app/flatmates/GroupOffer'
import { GroupPending } from '@/app/flatmates/GroupPending'
import type { GroupLoad } from '@/hooks/flatmates/useGroup'

type Props = { load: GroupLoad; token?: string }

/** Follows the person's standing, so that the offer turns into the group's page as they join. */
export function GroupView({ load, token }: Props): ReactNode {
  const { group, refresh } = load
  if (!group) return <GroupPending {...load} />
  if (group.standing !== 'member') return <GroupOffer group={group} token={token} />
  return <GroupHome group={group} onRefresh={refresh} />
}
