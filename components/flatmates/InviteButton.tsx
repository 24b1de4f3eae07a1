import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import type { Flatmate } from '@/domain/contracts/flatmate'
import type { Group } from '@/domain/contracts/group'
import { getMembershipLabel } from '@/utils/flatmates/groupWords'

type Props = { person: Flatmate; groups: Group[]; busy: boolean; onPress: () => unknown }

export function InviteButton({ person, groups, ...button }: Props): ReactNode {
  const membershipLabel = getMembershipLabel(person.userId, groups)
  return (
    <ActionButton
      compact
      variant="secondary"
      icon={membershipLabel ? 'checkmark' : undefined}
      label={membershipLabel ?? 'Invite'}
      aria-label={membershipLabel ?? `Invite ${person.firstName}`}
      disabled={Boolean(membershipLabel)}
      className="grow basis-24"
      {...button}
    />
  )
}
