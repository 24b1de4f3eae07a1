import type { Area } from '@/server/area'

export const detailArea: Area = {}
