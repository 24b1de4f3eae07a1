import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { Field } from '@/components/common/Field'

type Props = {
  /** Undefined until the system has been asked. */
  allowed?: boolean
  /** Where the map opens without a position. */
  area: string
  onAsk: () => unknown
}

export function LocationOffer({ allowed, area, onAsk }: Props): ReactNode {
  if (allowed)
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        message="The map will open where you are, whenever you are in an area we cover."
      />
    )
  if (allowed === false)
    return (
      <Banner
        tone="neutral"
        icon="map-outline"
        message={`Location is off, so the map will open on ${area}.`}
      />
    )
  return (
    <Field label="Location (optional)" hint="It opens the map where you are. Nobody else sees it.">
      <ActionButton
        variant="secondary"
        icon="locate-outline"
        label="Use my location"
        onPress={onAsk}
      />
    </Field>
  )
}
