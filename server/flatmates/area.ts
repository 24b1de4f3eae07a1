import type { Area } from '@/server/area'

export const flatmatesArea: Area = {}
