import type { Area } from '@/server/area'

export const savedArea: Area = {}
