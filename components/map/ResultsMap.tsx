import type { ReactNode } from 'react'

import { useDeviceViews, useTabBarSpace } from '@/components/common/surroundings'
import { CountBubble, FRAMES, HereDot, PricePin, SpotBadge } from '@/components/map/MarkerViews'
import type { Workplace } from '@/domain/contracts/account'
import type { Point } from '@/domain/contracts/fields'
import { counted } from '@/domain/plural'
import type { MapMarker, MapSurfaceProps } from '@/lib/interfaces/map'
import { pinWords } from '@/utils/cardWords'
import type { Cluster } from '@/utils/map/clusters'

const HERE = { ...FRAMES.spot, id: 'here', label: 'You are here', view: <HereDot /> }
const WORK = { ...FRAMES.spot, id: 'work', view: <SpotBadge icon="briefcase" /> }

function markerOf({ id, lat, lng, count, pin }: Cluster, raised: boolean): MapMarker {
  const look = pin
    ? {
        ...FRAMES.price,
        label: pinWords(pin),
        view: <PricePin type={pin.type} rent={pin.rent} chosen={raised} />
      }
    : { ...FRAMES.count, label: counted(count, 'place'), view: <CountBubble count={count} /> }
  return { ...look, id, lat, lng, raised }
}

type Props = Pick<MapSurfaceProps, 'target' | 'onSettle' | 'onPress'> & {
  clusters: Cluster[]
  chosenId?: string
  position: Point | null
  workplace: Workplace | null
  onClusterPress: (cluster: Cluster) => void
}

export function ResultsMap(props: Props): ReactNode {
  const { clusters, chosenId, position, workplace, onClusterPress, ...surface } = props
  const { MapSurface } = useDeviceViews()
  const markers: MapMarker[] = clusters.map((cluster) => ({
    ...markerOf(cluster, cluster.id === chosenId),
    onPress: () => onClusterPress(cluster)
  }))
  if (position) markers.push({ ...HERE, ...position })
  if (workplace) markers.push({ ...WORK, ...workplace, label: `Your work, ${workplace.name}` })

  return (
    <MapSurface label="Map of places" markers={markers} inset={useTabBarSpace()} {...surface} />
  )
}
