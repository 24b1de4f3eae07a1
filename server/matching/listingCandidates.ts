import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import { listing } from '@/db/schema/listing'
import { searchProfile } from '@/db/schema/searchProfile'
import { WEIGHTS } from '@/domain/scoreWeights'
import { LISTING_TYPES, LOCALITIES, SIZES } from '@/domain/vocabulary'
import { getDateRange, getMaxRent, MAX_LOSS_BASE, toTextArray } from '@/server/matching/pruning'
import { among, constant, type Today } from '@/server/matching/score'
import type { SearchTerms } from '@/server/matching/terms'

type CandidateQuery = {
  columns: SQL
  /**
   * Must not test the listing's status. A literal `status = 'active'` would let the planner scan any
   * partial index in full for each category, which it does while the table has no statistics.
   */
  where: SQL
  minScore: SQL
  today: Today
  search?: SearchTerms
  /** A `text[]` of the only localities to read. */
  localities?: SQL
}

function getLostPoints(part: 'type' | 'size' | 'locality', acceptedValues: SQLWrapper): SQL {
  return sql`case when ${among(sql.identifier(part), acceptedValues)}
    then 0 else ${constant(WEIGHTS[part])} end`
}

/**
 * Selects a superset of the active listings that score `minScore` or more. A category (type, size
 * and locality) loses a fixed number of points. The remaining `max_loss` bounds its rents and
 * dates, so each category is one range scan of `listing_by_terms`. `offset 0` fixes that join order.
 */
export function selectListingCandidates({
  columns,
  where,
  minScore,
  today,
  search = searchProfile,
  localities = toTextArray(LOCALITIES)
}: CandidateQuery): SQL {
  const categories = sql`select 'active' as status, type, size, locality,
      ${constant(MAX_LOSS_BASE)}::float8 - ${minScore} - ${getLostPoints('type', search.types)}
        - ${getLostPoints('size', search.sizes)}
        - ${getLostPoints('locality', search.localities)} as max_loss
    from unnest(${toTextArray(LISTING_TYPES)}) as type, unnest(${toTextArray(SIZES)}) as size,
      unnest(${localities}) as locality`
  const maxLoss = sql`category.max_loss`
  const { first, last } = getDateRange(maxLoss, search.moveIn, today)

  return sql`select candidate.* from (${categories} offset 0) as category cross join lateral (
      select ${columns} from ${listing}
      where ${listing.status} = category.status and ${listing.type} = category.type
        and ${listing.size} = category.size and ${listing.locality} = category.locality
        and ${listing.rent} <= ${getMaxRent(maxLoss, search.budgetMax)}
        and ${listing.availableFrom} between ${first} and ${last}
        and ${where}
      offset 0
    ) as candidate
    where ${maxLoss} >= 0`
}
