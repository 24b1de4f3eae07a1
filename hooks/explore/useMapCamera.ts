import { useEffect, useRef, useState } from 'react'

import { DEFAULT_LOCALITY, ZOOM } from '@/constants/map'
import type { Point } from '@/domain/contracts/fields'
import { LOCALITY_CENTRES, localityAt } from '@/domain/geo/coverage'
import { useLocate } from '@/hooks/map/useLocate'
import { useMe } from '@/hooks/session/useMe'
import { useServices } from '@/hooks/useServices'
import type { Camera } from '@/lib/interfaces/map'
import { isCentredOn } from '@/utils/map/view'

export type Destination = Camera & { name?: string }

export type MapCamera = {
  /** Where the map was last sent. */
  target: Camera
  /** Where it is now, which gestures change too. */
  camera: Camera
  /** The place that the person asked for, while the map is still on it. */
  placeName?: string
  position: Point | null
  moveTo: (destination: Destination) => void
  /** Calls `moveTo(camera)` unless the user has already moved the map. */
  moveToFallback: (camera: Camera) => void
  settle: (camera: Camera) => void
  locate: () => Promise<void>
}

/** Opens on the user's position if it is covered, else on `me.locality`, whose changes it follows. */
export function useMapCamera(): MapCamera {
  const { location } = useServices()
  const requestPosition = useLocate()
  const home = LOCALITY_CENTRES[useMe().locality ?? DEFAULT_LOCALITY]
  const [target, setTarget] = useState<Destination>({ ...home, zoom: ZOOM.locality })
  const [camera, setCamera] = useState<Camera>(target)
  const [position, setPosition] = useState<Point | null>(null)
  const hasMoved = useRef(false)

  function setDestination(destination: Destination): void {
    setTarget({ ...destination })
    setCamera(destination)
  }

  function moveTo(destination: Destination): void {
    hasMoved.current = true
    setDestination(destination)
  }

  const [previousHome, setPreviousHome] = useState(home)
  if (home !== previousHome) {
    setPreviousHome(home)
    setDestination({ ...home, zoom: ZOOM.locality })
  }

  useEffect(() => {
    void location.position().then((point) => {
      setPosition(point)
      // A late position must not override a camera that the user has set.
      if (point && localityAt(point) && !hasMoved.current)
        setDestination({ ...point, zoom: ZOOM.locality })
    })
  }, [location])

  return {
    target,
    camera,
    placeName: isCentredOn(camera, target) ? target.name : undefined,
    position,
    moveTo,
    moveToFallback(fallback) {
      if (!hasMoved.current) moveTo(fallback)
    },
    settle(reported) {
      if (Math.abs(reported.zoom - camera.zoom) < 0.01 && isCentredOn(reported, camera)) return
      hasMoved.current = true
      setCamera(reported)
    },
    async locate() {
      const point = await requestPosition()
      setPosition(point)
      if (point) moveTo({ ...point, zoom: ZOOM.landmark })
    }
  }
}
