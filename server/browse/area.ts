import type { Area } from '@/server/area'

export const browseArea: Area = {}
