import type { Filters } from '@/domain/contracts/browse'
import type { Search } from '@/domain/contracts/searchProfile'
import { LIMITS } from '@/domain/limits'
import { formatRupees, readRupees } from '@/domain/rupees'

type Choices = Pick<Search, 'moveIn' | 'types' | 'sizes' | 'furnishing' | 'food' | 'gender'>
type Budget = Pick<Filters, 'budgetMin' | 'budgetMax'>
export type TypedBudget = Record<keyof Budget, string>
export type BudgetErrors = Partial<TypedBudget>

/** What the map's filters and a saved search have in common, with the budget as typed. */
export type Wishes = TypedBudget & Choices

/** An amount as its field holds it. No limit is an empty field. */
export function typedAmount(amount: number | undefined): string {
  return amount ? formatRupees(amount).replace('₹', '') : ''
}

export function wishesOf(source: Budget & Partial<Choices>): Wishes {
  return {
    budgetMin: typedAmount(source.budgetMin),
    budgetMax: typedAmount(source.budgetMax),
    moveIn: source.moveIn ?? null,
    types: source.types ?? [],
    sizes: source.sizes ?? [],
    furnishing: source.furnishing ?? [],
    food: source.food ?? 'any',
    gender: source.gender ?? 'any'
  }
}

function readLimit(typed: string, least: number): { amount?: number; error?: string } {
  if (!typed.trim()) return {}
  const amount = readRupees(typed)
  if (amount === null) return { error: 'Enter an amount, such as 12,000 or 12k.' }
  if (amount < least) return { error: `Enter ${formatRupees(least)} or more.` }
  if (amount > LIMITS.rentMax) return { error: `Enter ${formatRupees(LIMITS.rentMax)} or less.` }
  return { amount }
}

/** An empty field sets no limit. */
export function readBudget(typed: TypedBudget): Budget & { errors?: BudgetErrors } {
  const [min, max] = [readLimit(typed.budgetMin, 0), readLimit(typed.budgetMax, LIMITS.rentMin)]
  if (min.error || max.error) return { errors: { budgetMin: min.error, budgetMax: max.error } }
  if ((min.amount ?? 0) > (max.amount ?? Infinity)) {
    return { errors: { budgetMin: 'This is more than the maximum.' } }
  }
  return { budgetMin: min.amount, budgetMax: max.amount }
}

export type FilterForm = Wishes & Required<Pick<Filters, 'amenities' | 'ownersOnly' | 'womenOnly'>>

export function formOf(filters: Filters): FilterForm {
  const { amenities = [], ownersOnly = false, womenOnly = false } = filters
  return { ...wishesOf(filters), amenities, ownersOnly, womenOnly }
}

const narrows = (value: unknown): boolean =>
  Array.isArray(value) ? value.length > 0 : Boolean(value) && value !== 'any'

/** Null while the budget cannot be read. */
export function filtersOf(form: FilterForm): Filters | null {
  const { errors, ...budget } = readBudget(form)
  const entries = Object.entries({ ...form, ...budget })
  return errors ? null : Object.fromEntries(entries.filter(([, value]) => narrows(value)))
}

export function countFilters({ budgetMin, budgetMax, ...others }: Filters): number {
  return [budgetMin || budgetMax, ...Object.values(others)].filter(narrows).length
}
