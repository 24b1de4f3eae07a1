import { Refusal } from '@/domain/errors'
import type { ListingStatus } from '@/domain/vocabulary'

export type ListingAction =
  'publish' | 'confirm' | 'resume' | 'relist' | 'edit' | 'pause' | 'markLet' | 'delete'

type State = {
  /** What the owner may do, the natural next step first, and the status that follows. */
  actions: Partial<Record<ListingAction, ListingStatus>>
  /** The answer to anything else. */
  otherwise: string
}

/** The server's guard and the app's buttons both read this. Only the daily job expires a listing. */
const STATES: Record<ListingStatus, State> = {
  draft: {
    actions: { publish: 'active', edit: 'draft', delete: 'draft' },
    otherwise: 'This listing is still a draft. Publish it first.'
  },
  active: {
    actions: {
      confirm: 'active',
      edit: 'active',
      pause: 'paused',
      markLet: 'let',
      delete: 'active'
    },
    otherwise: 'This listing is active. You can edit it, pause it or mark it let.'
  },
  paused: {
    actions: { resume: 'active', edit: 'paused', delete: 'paused' },
    otherwise: 'This listing is paused. Resume it first.'
  },
  expired: {
    actions: { confirm: 'active', edit: 'expired', delete: 'expired' },
    otherwise: 'This listing has expired. Choose "Still available" to bring it back.'
  },
  let: {
    actions: { relist: 'let', delete: 'let' },
    otherwise: 'This listing is marked let. Choose "List again" to start from a copy.'
  }
}

export function actionsFor(status: ListingStatus): ListingAction[] {
  return Object.keys(STATES[status].actions) as ListingAction[]
}

/** The status after the first of `actions` that this status allows. Refuses when it allows none. */
export function statusAfter(status: ListingStatus, ...actions: ListingAction[]): ListingStatus {
  const state = STATES[status]
  const next = actions.map((action) => state.actions[action]).find(Boolean)
  if (!next) throw new Refusal('forbidden-change', state.otherwise)
  return next
}
