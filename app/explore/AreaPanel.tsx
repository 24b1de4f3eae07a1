import type { ReactNode } from 'react'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { ChooseOne } from '@/components/common/ChipFields'
import { ListRow } from '@/components/common/ListRow'
import { DropPanel } from '@/components/explore/DropPanel'
import { PlaceSearch } from '@/components/map/PlaceSearch'
import { LOCALITY_LABELS } from '@/constants/labels'
import type { Place } from '@/domain/contracts/geo'
import { type Locality, LOCALITY_NAMES } from '@/domain/vocabulary'
import type { Destination } from '@/hooks/explore/useMapCamera'
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch'
import { useMe } from '@/hooks/session/useMe'
import { cameraOn, cameraOver, type Frame } from '@/utils/map/view'

type Props = {
  inView: Locality | null
  frame: Frame
  onGo: (destination: Destination) => void
  onNearWork: () => void
  onChangeWork: () => void
  onClose: () => void
}

export function AreaPanel(props: Props): ReactNode {
  const { inView, frame, onGo, onNearWork, onChangeWork, onClose } = props
  const { navigate } = useNavigation()
  const { workplace } = useMe()
  const search = usePlaceSearch()
  const goTo = (locality: Locality): void =>
    onGo({ ...cameraOver(locality, frame), name: LOCALITY_NAMES[locality] })
  const changeWork = (
    <ActionButton
      variant="link"
      label="Change"
      aria-label="Change workplace"
      onPress={onChangeWork}
    />
  )

  function choose(place: Place): void {
    if (place.kind === 'locality' && place.locality) goTo(place.locality)
    else onGo({ ...cameraOn(place), name: place.name })
  }

  function requestArea(): void {
    onClose()
    navigate('AreaRequest', { name: search.text.trim() })
  }

  return (
    <DropPanel title="Where to look" onClose={onClose}>
      <PlaceSearch {...search} label="Search for a place" onChoose={choose} />
      {!search.text.trim() && (
        <>
          <ListRow
            icon="briefcase-outline"
            label="Near my work"
            detail={workplace?.name ?? 'See how far each place is from your office or college.'}
            trailing={workplace ? changeWork : undefined}
            onPress={onNearWork}
          />
          <ChooseOne
            label="Areas"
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
