import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'

import { listing } from '@/db/schema/listing'
import { type Day, dayInPune } from '@/domain/calendar'
import { recordId } from '@/domain/contracts/fields'
import { LISTING_GONE } from '@/domain/errors'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { photoIds } from '@/server/browse/cards'
import { isActive } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { renderLinkPage } from '@/server/links/page'
import type { ListingRow } from '@/server/listings/facts'
import { photoAddresses } from '@/server/photos/addresses'
import type { Settings } from '@/server/settings'

const HTML = 'text/html; charset=utf-8'

export const listingUrl = ({ PUBLIC_URL }: Settings, id: string): string => `${PUBLIC_URL}/l/${id}`

const SUMMARY_COLUMNS = {
  gender: listing.gender,
  food: listing.food,
  availableFrom: listing.availableFrom,
  deposit: listing.deposit,
  ownerRole: listing.ownerRole
}

/** Restrictions come first, because a chat app's preview truncates the line. */
function formatSummary(row: Pick<ListingRow, keyof typeof SUMMARY_COLUMNS>, today: Day): string {
  const parts = [
    row.gender === 'female' && 'Women only',
    row.gender === 'male' && 'Men only',
    row.food === 'veg' && 'Veg only',
    row.availableFrom > today && `From ${format(parseISO(row.availableFrom), 'd MMM')}`,
    `Deposit ${formatRupees(row.deposit)}`,
    row.ownerRole === 'broker' ? 'Listed by a broker' : 'No broker'
  ]
  return parts.filter(Boolean).join(' · ')
}

export function registerLinkPages(api: Api, { db, settings, now }: Context): void {
  const { type, size, locality, rent, description } = listing
  const sharedListing = db
    .select({ ...SUMMARY_COLUMNS, type, size, locality, rent, description, photoIds })
    .from(listing)
    .where(and(eq(listing.id, sql.placeholder('id')), isActive()))
    .prepare('shared_listing')

  api.get(
    '/l/:id',
    {
      config: { access: 'public' },
      schema: { summary: "A shared listing's web page", params: z.object({ id: z.string() }) }
    },
    async ({ params }, reply) => {
      const { data: id = null } = recordId.safeParse(params.id)
      const [row] = await sharedListing.execute({ id })
      void reply.type(HTML).code(row ? 200 : 404)
      if (!row) {
        const summary = 'It has been let or taken down. Kholi has other places nearby.'
        return renderLinkPage(settings, {
          url: settings.PUBLIC_URL,
          title: LISTING_GONE,
          summary,
          appPath: ''
        })
      }
      return renderLinkPage(settings, {
        url: listingUrl(settings, id!),
        title: listingHeadline(row),
        price: { amount: formatRupees(row.rent), basis: `a month, ${RENT_BASIS[row.type]}` },
        summary: formatSummary(row, dayInPune(now())),
        photoUrl: photoAddresses(settings.PUBLIC_URL, row.photoIds).thumbUrls[0],
        text: row.description,
        appPath: `l/${id}`
      })
    }
  )

  api.get(
    '/g/:token',
    {
      config: { access: 'public' },
      schema: { summary: "A group link's web page", params: z.object({ token: z.string() }) }
    },
    async ({ params }, reply) => {
      const appPath = `g/${encodeURIComponent(params.token)}`
      void reply.type(HTML)
      return renderLinkPage(settings, {
        url: `${settings.PUBLIC_URL}/${appPath}`,
        title: 'Look for a flat together',
        summary:
          'A friend has a flatmate group on Kholi. Open this link in the app to ask to join.',
        appPath
      })
    }
  )
}
