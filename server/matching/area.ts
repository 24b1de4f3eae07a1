import type { Area } from '@/server/area'

export const matchingArea: Area = {}
