import { type Day, daysBetween } from '@/domain/calendar'
import type { Breakdown, Side } from '@/domain/contracts/match'
import { counted } from '@/domain/plural'
import { formatRupees } from '@/domain/rupees'
import { SCORE_PARTS, type ScorePart } from '@/domain/scoreWeights'
import { dotted } from '@/utils/cardWords'
import { today } from '@/utils/dates'

/** What either side knows of a match. */
export type Fit = {
  side: Side
  score: number
  breakdown: Breakdown
  rent: number
  availableFrom: Day
  budgetMax: number
  moveIn: Day | null
}

const PRONOUNS = { seeker: { you: 'you', your: 'your' }, owner: { you: 'they', your: 'their' } }

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

function timing({ side, availableFrom, moveIn }: Fit): string {
  const [free, moving] = [availableFrom, moveIn].map((day) =>
    day ? Math.max(0, daysBetween(today(), day)) : 0
  )
  const gap = counted(Math.abs(free - moving), 'day')
  const move = `${PRONOUNS[side].you} move`
  if (!moving) return free ? `free in ${gap}` : 'free now'
  if (free === moving) return `free the day ${move}`
  return `free ${gap} ${free < moving ? 'before' : 'after'} ${move}`
}

/** Each part of the score in words. */
export function reasons(fit: Fit): Record<ScorePart, string> {
  const { you, your } = PRONOUNS[fit.side]
  const { locality, type, size, furnishing, food } = fit.breakdown
  const over = fit.rent - fit.budgetMax
  const wish = (points: number, what: string): string =>
    points ? `fits ${your} search` : `not the ${what} ${you} chose`
  return {
    budget: over > 0 ? `${formatRupees(over)} over budget` : 'within budget',
    moveIn: timing(fit),
    locality: `${locality ? 'in' : 'outside'} ${your} areas`,
    type: wish(type, 'type'),
    size: wish(size, 'size'),
    furnishing: wish(furnishing, 'furnishing'),
    food: food ? `fits ${your} search` : 'not veg only',
    gender: `fits ${your} search`
  }
}

/** "₹1,500 over budget · free 3 days before you move", then whatever else does not fit. */
export function explain(fit: Fit): string {
  const words = reasons(fit)
  const told = SCORE_PARTS.filter(
    (part) => part === 'budget' || part === 'moveIn' || !fit.breakdown[part]
  )
  return capitalised(dotted(told.map((part) => words[part])))
}
