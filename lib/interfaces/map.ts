import type { Point } from '@/domain/contracts/fields'

export type MapSurfaceProps = { centre: Point }
