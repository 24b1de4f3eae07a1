import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Section } from '@/components/common/Section'
import { SpotMap } from '@/components/map/SpotMap'
import type { ListingDetail } from '@/domain/contracts/detail'

type Props = { listing: ListingDetail; isOwn: boolean; onDirections: () => unknown }

const HINTS = {
  own: 'Others see only a circle around it until you have both written.',
  exact: 'You see this because you have exchanged numbers.',
  approximate: 'It is inside this circle. Send a message, and the exact pin shows when they reply.'
}

export function Whereabouts({ listing, isOwn, onDirections }: Props): ReactNode {
  const exact = listing.pinIsExact
  const view = exact ? 'exact' : 'approximate'
  return (
    <Section
      ruled
      title={exact ? 'Exact location' : 'Approximate location'}
      hint={HINTS[isOwn ? 'own' : view]}>
      <SpotMap point={listing} exact={exact} />
      {exact && !isOwn && (
        <ActionButton
          compact
          variant="secondary"
          icon="navigate-outline"
          label="Get directions"
          onPress={onDirections}
        />
      )}
    </Section>
  )
}
