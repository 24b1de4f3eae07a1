import type { Area } from '@/server/area'

export const geoArea: Area = {}
