/** A rent or a count that fits a marker: 950, 12.5k, 1.2L. */
export function shortNumber(amount: number): string {
  if (amount < 1_000) return String(amount)
  const thousands = Math.round(amount / 100) / 10
  return thousands < 100 ? `${thousands}k` : `${Math.round(amount / 10_000) / 10}L`
}
