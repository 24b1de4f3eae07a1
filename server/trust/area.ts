import type { Area } from '@/server/area'

export const trustArea: Area = {}
