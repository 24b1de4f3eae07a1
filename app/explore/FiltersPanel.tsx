import { type ReactNode, useRef, useState } from 'react'
import { type ScrollView, View } from 'react-native'

import { SaveSearchPanel } from '@/app/explore/SaveSearchPanel'
import { ActionButton } from '@/components/common/ActionButton'
import { ChooseMany } from '@/components/common/ChipFields'
import { SwitchRow } from '@/components/common/SwitchRow'
import { DropPanel } from '@/components/explore/DropPanel'
import { FilterFields } from '@/components/explore/FilterFields'
import { AMENITY_LABELS } from '@/constants/labels'
import type { Bbox, Filters } from '@/domain/contracts/browse'
import { counted } from '@/domain/plural'
import { useFilterForm } from '@/hooks/explore/useFilterForm'
import { useFilters } from '@/hooks/explore/useFilters'

type Props = { bbox: Bbox; onClose: () => void }

export function FiltersPanel({ bbox, onClose }: Props): ReactNode {
  const [applied, apply] = useFilters()
  const { form, errors, total, change, read } = useFilterForm(applied, bbox)
  const [toSave, setToSave] = useState<Filters | null>(null)
  const scroll = useRef<ScrollView>(null)

  function finish(filters: Filters): void {
    apply(filters)
    onClose()
  }

  function submit(filters: Filters | null, next: (filters: Filters) => void): void {
    if (filters) next(filters)
    else scroll.current?.scrollTo({ y: 0 })
  }

  if (toSave) {
    return (
      <SaveSearchPanel
        filters={toSave}
        bbox={bbox}
        onBack={() => setToSave(null)}
        onClose={() => finish(toSave)}
      />
    )
  }

  return (
    <DropPanel
      title="Filters"
      subtitle={
        total === undefined ? 'For the area on the map' : `${counted(total, 'place')} in this area`
      }
      onClose={onClose}
      scrollRef={scroll}
      footer={
        <>
          <View className="flex-row gap-3">
            <ActionButton
              variant="danger"
              label="Clear"
              onPress={() => finish({})}
              className="flex-1"
            />
            <ActionButton
              label="Apply"
              onPress={() => submit(read('filter'), finish)}
              className="flex-[2]"
            />
          </View>
          <ActionButton
            variant="link"
            icon="notifications-outline"
            label="Save as my search"
            onPress={() => submit(read('search'), setToSave)}
            className="-mb-2"
          />
        </>
      }>
      <FilterFields value={form} errors={errors} onChange={change} />
      <ChooseMany
        label="Amenities"
        options={AMENITY_LABELS}
        value={form.amenities}
        onChange={(amenities) => change({ amenities })}
      />
      <View>
        <SwitchRow
          label="Owners only"
          detail="Leaves out brokers’ listings."
          value={form.ownersOnly}
          onChange={(ownersOnly) => change({ ownersOnly })}
        />
        <SwitchRow
          label="Women only"
          detail="Places that take only women."
          value={form.womenOnly}
          onChange={(womenOnly) => change({ womenOnly })}
        />
      </View>
    </DropPanel>
  )
}
