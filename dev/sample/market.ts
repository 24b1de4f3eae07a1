import type { Furnishing, ListingType, Locality, Size } from '@/domain/vocabulary'

/** A usual rent for a semi-furnished 2BHK, and how many assorted listings each locality gets. */
export const MARKET: Record<Locality, { rent: number; listings: number }> = {
  'hinjewadi-phase-1': { rent: 30_000, listings: 30 },
  'hinjewadi-phase-2': { rent: 27_000, listings: 20 },
  'hinjewadi-phase-3': { rent: 28_000, listings: 20 },
  wakad: { rent: 23_000, listings: 34 },
  baner: { rent: 30_000, listings: 24 },
  balewadi: { rent: 28_000, listings: 20 },
  aundh: { rent: 30_000, listings: 18 },
  'pimple-saudagar': { rent: 23_000, listings: 20 },
  bavdhan: { rent: 27_000, listings: 18 },
  tathawade: { rent: 23_000, listings: 18 },
  punawale: { rent: 20_000, listings: 14 },
  ravet: { rent: 19_000, listings: 14 },
  marunji: { rent: 21_000, listings: 14 },
  maan: { rent: 20_000, listings: 10 }
}

export type Kind = { locality: Locality; type: ListingType; size: Size }

/** These get enough listings for the rent chart to show. */
export const POPULAR: Kind[] = [
  { locality: 'wakad', type: 'room', size: '2BHK' },
  { locality: 'wakad', type: 'room', size: '3BHK' },
  { locality: 'wakad', type: 'flat', size: '2BHK' },
  { locality: 'baner', type: 'flat', size: '2BHK' },
  { locality: 'baner', type: 'room', size: '3BHK' },
  { locality: 'hinjewadi-phase-1', type: 'pg', size: '4+' },
  { locality: 'hinjewadi-phase-3', type: 'flat', size: '2BHK' },
  { locality: 'hinjewadi-phase-2', type: 'pg', size: '4+' }
]

const SIZE_FACTOR: Record<Size, number> = {
  '1RK': 0.45,
  '1BHK': 0.75,
  '2BHK': 1,
  '3BHK': 1.4,
  '4+': 1.9
}
const PART_OF_FLAT = { room: 0.5, pg: 0.28, shared: 0.27 }
const FURNISHING_FACTOR: Record<Furnishing, number> = { unfurnished: 0.88, semi: 1, full: 1.12 }

export function usualRent({ locality, type, size }: Kind, furnishing: Furnishing): number {
  const extent = type === 'flat' ? SIZE_FACTOR[size] : PART_OF_FLAT[type]
  return MARKET[locality].rent * extent * FURNISHING_FACTOR[furnishing]
}

export const roundRent = (rupees: number): number => Math.round(rupees / 500) * 500
