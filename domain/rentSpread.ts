import type { RentSpread } from '@/domain/contracts/detail'

/** With fewer, one broker's asking prices would pass for the market. */
const ENOUGH = { listings: 8, posters: 5 }
const MOST_BARS = 12
const ROUND_STEPS = [250, 500, 1_000, 2_000, 2_500, 5_000, 10_000, 25_000, 100_000]

/** Which bar of the chart a rent falls in. */
export function barOf(
  { from, step, bars }: Pick<RentSpread, 'from' | 'step' | 'bars'>,
  rent: number
): number {
  return Math.min(Math.max(Math.floor((rent - from) / step), 0), bars.length - 1)
}

/** `rents` are in rising order. */
export function spreadOf(rents: number[], posters: number): RentSpread | null {
  if (rents.length < ENOUGH.listings || posters < ENOUGH.posters) return null
  const at = (share: number): number => rents[Math.round((rents.length - 1) * share)]
  const [usualFrom, median, usualTo] = [at(0.25), at(0.5), at(0.75)]

  // One mistyped rent must not squash all the others into a single bar.
  const reach = Math.max(usualTo - usualFrom, median / 10) * 1.5
  const low = Math.max(at(0), usualFrom - reach)
  const high = Math.min(at(1), usualTo + reach)
  const step = ROUND_STEPS.find((size) => (high - low) / size <= MOST_BARS - 1)!
  const from = Math.floor(low / step) * step
  const bars = new Array<number>(Math.floor((high - from) / step) + 1).fill(0)
  for (const rent of rents) bars[barOf({ from, step, bars }, rent)]++
  return { listings: rents.length, posters, usualFrom, median, usualTo, from, step, bars }
}
