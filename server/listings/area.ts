import type { Area } from '@/server/area'

export const listingsArea: Area = {}
