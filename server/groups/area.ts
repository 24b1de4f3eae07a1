import type { Area } from '@/server/area'

export const groupsArea: Area = {}
