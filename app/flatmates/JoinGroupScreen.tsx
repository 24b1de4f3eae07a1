import type { ReactNode } from 'react'

import { GroupView } from '@/app/flatmates/GroupView'
import type { ScreenProps } from '@/app/navigation/routes'
import { useLinkedGroup } from '@/hooks/flatmates/useGroup'

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactNode {
  const { token } = route.params
  return <GroupView load={useLinkedGroup(token)} token={token} />
}
