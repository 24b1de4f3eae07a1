import type { ReactNode } from 'react'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { ChooseOne } from '@/components/common/ChipFields'
import { ListRow } from '@/components/common/ListRow'
import { DropPanel } from '@/components/explore/DropPanel'
import { PlaceSearch } from '@/components/map/PlaceSearch'
import { LOCALITY_LABELS } from '@/constants/labels'
import { ZOOM } from '@/constants/map'
import { LOCALITY_CENTRES } from '@/domain/geo/coverage'
import type { Locality } from '@/domain/vocabulary'
import type { Destination } from '@/hooks/explore/useMapCamera'
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch'
import { useMe } from '@/hooks/session/useMe'
import { cameraOn } from '@/utils/map/view'

type Props = {
  inView: Locality | null
  onGo: (destination: Destination) => void
  onNearWork: () => void
  onChangeWork: () => void
  onClose: () => void
}

export function AreaPanel({ inView, onGo, onNearWork, onChangeWork, onClose }: Props): ReactNode {
  const { navigate } = useNavigation()
  const { workplace } = useMe()
  const search = usePlaceSearch()
  const goTo = (locality: Locality): void =>
    onGo({ ...LOCALITY_CENTRES[locality], zoom: ZOOM.locality })
  const changeWork = (
    <ActionButton
      variant="link"
      label="Change"
      aria-label="Change workplace"
      onPress={onChangeWork}
    />
  )

  function requestArea(): void {
    onClose()
    navigate('AreaRequest', { name: search.text.trim() })
  }

  return (
    <DropPanel title="Where to look" onClose={onClose}>
      <PlaceSearch
        {...search}
        label="Search for a place"
        onChoose={(place) => onGo({ ...cameraOn(place), name: place.name })}
      />
      {!search.text.trim() && (
        <>
          <ListRow
            icon="briefcase-outline"
            label="Near my work"
            detail={workplace?.name ?? 'See how far each place is from your office.'}
            trailing={workplace ? changeWork : undefined}
            onPress={onNearWork}
          />
          <ChooseOne
            label="Localities"
            options={LOCALITY_LABELS}
            value={inView}
            onChange={goTo}
            onClear={() => inView && goTo(inView)}
          />
        </>
      )}
      <ActionButton
        variant="link"
        label="Area not listed? Ask for it"
        onPress={requestArea}
        className="-my-2"
      />
    </DropPanel>
  )
}
