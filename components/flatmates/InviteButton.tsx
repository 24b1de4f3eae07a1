import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import type { Flatmate } from '@/domain/contracts/flatmate'
import type { Group } from '@/domain/contracts/group'
import { placeHeldBy } from '@/utils/flatmates/groupWords'

type Props = { person: Flatmate; groups: Group[]; busy: boolean; onPress: () => unknown }

export function InviteButton({ person, groups, ...button }: Props): ReactNode {
  const held = placeHeldBy(person.userId, groups)
  return (
    <ActionButton
      compact
      variant="secondary"
      icon={held ? 'checkmark' : undefined}
      label={held ?? 'Invite'}
      aria-label={held ?? `Invite ${person.firstName}`}
      disabled={Boolean(held)}
      className="grow basis-24"
      {...button}
    />
  )
}
