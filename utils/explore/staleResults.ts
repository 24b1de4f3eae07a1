import type { Filters, MapPin, MapResults } from '@/domain/contracts/browse'

/** Tests the only two filters that a pin has the fields for. The server applies the rest. */
export function matchesTypeAndBudget(
  { type, rent }: Pick<MapPin, 'type' | 'rent'>,
  { types = [], budgetMin = 0, budgetMax = Infinity }: Filters
): boolean {
  return (types.length === 0 || types.includes(type)) && rent >= budgetMin && rent <= budgetMax
}

/** Removes from an earlier response the pins that the current `filters` exclude. */
export function filterStaleResults(results: MapResults, filters: Filters): MapResults {
  const pins = results.pins.filter((pin) => matchesTypeAndBudget(pin, filters))
  const removedCount = results.pins.length - pins.length
  return removedCount === 0 ? results : { ...results, pins, total: results.total - removedCount }
}
