import type { ReactNode } from 'react'

import { GroupView } from '@/app/flatmates/GroupView'
import type { ScreenProps } from '@/app/navigation/routes'
import { useGroup } from '@/hooks/flatmates/useGroup'

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  return <GroupView load={useGroup(route.params.id)} />
}
