import type { Area } from '@/server/area'

export const photosArea: Area = {}
