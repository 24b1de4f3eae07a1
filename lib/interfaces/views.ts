import type { ComponentType } from 'react'

import type { Day } from '@/domain/calendar'
import type { MapSurfaceProps } from '@/lib/interfaces/map'

/** An invisible control that lies over a date field and opens the platform's picker. */
export type DateInputProps = {
  label: string
  value: Day | null
  onChange: (day: Day) => void
  min?: Day
  max?: Day
  /** For a date years away, such as a birth date: an empty picker opens here, year first. */
  opensAt?: Day
}

export type DeviceViews = {
  MapSurface: ComponentType<MapSurfaceProps>
  DateInput: ComponentType<DateInputProps>
}
