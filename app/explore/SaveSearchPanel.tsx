import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { ChooseMany } from '@/components/common/ChipFields'
import { FieldError } from '@/components/common/Field'
import { DropPanel } from '@/components/explore/DropPanel'
import { LOCALITY_LABELS } from '@/constants/labels'
import type { Bbox, Filters } from '@/domain/contracts/browse'
import { centreOf } from '@/domain/geo/boxes'
import { localityAt } from '@/domain/geo/coverage'
import { useSaveAsSearch } from '@/hooks/explore/useSaveAsSearch'
import { hasMapOnlyFilters } from '@/utils/explore/searchFilters'
import { OWNERS_WILL_SEE } from '@/utils/matching/searchWords'

type Props = { filters: Filters; bbox: Bbox; onBack: () => void; onClose: () => void }

export function SaveSearchPanel({ filters, bbox, onBack, onClose }: Props): ReactNode {
  const saving = useSaveAsSearch(filters, localityAt(centreOf(bbox)), onClose)
  return (
    <DropPanel
      title="Save as my search"
      subtitle={saving.replaces ? 'This replaces your saved search' : 'Hear of new places that fit'}
      onBack={onBack}
      onClose={onClose}
      footer={
        <>
          <FieldError message={saving.failure} />
          <ActionButton
            label="Save search"
            busy={saving.busy}
            busyLabel="Saving…"
            onPress={saving.save}
          />
        </>
      }>
      <Banner icon="eye-outline" message={OWNERS_WILL_SEE} />
      {hasMapOnlyFilters(filters) && (
        <Banner
          tone="neutral"
          icon="options-outline"
          message="Amenities, “Owners only” and “Women only” apply to the map and its list, but not to Matches."
        />
      )}
      <ChooseMany
        label="Areas"
        hint="Choose none to search all of west Pune."
        options={LOCALITY_LABELS}
        value={saving.localities}
        onChange={saving.choose}
      />
    </DropPanel>
  )
}
