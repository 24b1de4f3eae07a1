import { type ReactNode, useState } from 'react'
import { Keyboard, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { useDeviceViews } from '@/components/common/surroundings'
import { OVER_MAP } from '@/components/map/overMap'
import { PinCard } from '@/components/map/PinCard'
import { PlaceSearch } from '@/components/map/PlaceSearch'
import { DEFAULT_LOCALITY, ZOOM } from '@/constants/map'
import type { Point } from '@/domain/contracts/fields'
import { LOCALITY_CENTRES, localityAt, OUTLINES } from '@/domain/geo/coverage'
import type { Locality } from '@/domain/vocabulary'
import type { Camera } from '@/lib/interfaces/map'
import type { PlaceLookup } from '@/utils/map/placeLookup'
import { cameraOn, isCentredOn } from '@/utils/map/view'

const RINGS = OUTLINES.map(({ corners }) => corners)
const CARD_HEIGHT = 170

/** `name` is the place that was searched for, while the pin is still on it. */
type Pin = Point & { name?: string }

type Props = {
  initial: Point | null
  /** Where the map opens when there is no pin yet. */
  around?: Locality | null
  allowOutside?: boolean
  search: PlaceLookup
  onLocate: () => Promise<Point | null>
  onConfirm: (pin: Pin & { locality: Locality | null }) => void
}

/** The pin stays in the middle and the map is dragged under it, so no thumb hides the spot. */
export function PinPicker(props: Props): ReactNode {
  const { initial, around, allowOutside = false, search, onLocate, onConfirm } = props
  const { MapSurface } = useDeviceViews()
  const [pin, setPin] = useState<Pin | null>(initial)
  const [target, setTarget] = useState<Camera>(
    initial
      ? { ...initial, zoom: ZOOM.street }
      : { ...LOCALITY_CENTRES[around ?? DEFAULT_LOCALITY], zoom: ZOOM.district }
  )
  const [zoom, setZoom] = useState(target.zoom)
  const locality = pin && localityAt(pin)

  function moveTo(camera: Camera, name?: string): void {
    Keyboard.dismiss()
    setPin({ lat: camera.lat, lng: camera.lng, name })
    setTarget(camera)
  }

  function settle(camera: Camera): void {
    setZoom(camera.zoom)
    if (!isCentredOn(camera, pin ?? target)) setPin({ lat: camera.lat, lng: camera.lng })
  }

  async function locate(): Promise<void> {
    const position = await onLocate()
    if (position) moveTo({ ...position, zoom: ZOOM.street })
  }

  return (
    <View className="flex-1 justify-end overflow-hidden">
      <MapSurface
        label="Map for placing the pin"
        target={target}
        outlines={RINGS}
        inset={CARD_HEIGHT}
        onSettle={settle}
        onPress={(point) => moveTo({ ...point, zoom })}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View className="absolute h-1.5 w-3.5 rounded-full bg-black/30" />
        <View className="pb-11">
          <Icon name="location" size={48} />
        </View>
      </View>
      <IconButton
        variant="floating"
        icon="locate"
        label="Use my location"
        onPress={locate}
        className="mr-4 self-end"
      />
      <View className="mx-4 mb-4 mt-3">
        <PinCard
          placed={pin !== null}
          locality={locality}
          name={pin?.name}
          allowOutside={allowOutside}
          onConfirm={() => pin && onConfirm({ ...pin, locality })}
        />
      </View>
      <View style={OVER_MAP} className="absolute inset-x-4 inset-y-3 max-h-72">
        <PlaceSearch
          {...search}
          label="Search for a place"
          onChoose={(place) => moveTo(cameraOn(place), place.name)}
        />
      </View>
    </View>
  )
}
