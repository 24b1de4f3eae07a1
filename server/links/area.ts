import type { Area } from '@/server/area'

export const linksArea: Area = {}
