import type { Area } from '@/server/area'

export const chatArea: Area = {}
