import { and, eq, sql } from 'drizzle-orm'
import { z } from 'zod'

import { listing } from '@/db/schema/listing'
import { recordId } from '@/domain/contracts/fields'
import { LISTING_GONE } from '@/domain/errors'
import { listingHeadline, RENT_BASIS } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import { photoIds } from '@/server/browse/cards'
import { isActive } from '@/server/browse/visibility'
import type { Context } from '@/server/context'
import type { Api } from '@/server/http/api'
import { renderLinkPage } from '@/server/links/page'
import { photoAddresses } from '@/server/photos/addresses'
import type { Settings } from '@/server/settings'

const HTML = 'text/html; charset=utf-8'

export const listingUrl = ({ PUBLIC_URL }: Settings, id: string): string => `${PUBLIC_URL}/l/${id}`

export function linkPageRoutes(api: Api, { db, settings }: Context): void {
  const { type, size, locality, rent, deposit, ownerRole, description } = listing
  const sharedListing = db
    .select({ type, size, locality, rent, deposit, ownerRole, description, photoIds })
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
      const [found] = await sharedListing.execute({ id })
      void reply.type(HTML).code(found ? 200 : 404)
      if (!found) {
        const summary = 'It has been let or taken down. Kholi has other places nearby.'
        return renderLinkPage({
          url: settings.PUBLIC_URL,
          title: LISTING_GONE,
          summary,
          appPath: ''
        })
      }
      const poster = found.ownerRole === 'broker' ? 'Listed by a broker' : 'No broker'
      return renderLinkPage({
        url: listingUrl(settings, id!),
        title: listingHeadline(found),
        price: { amount: formatRupees(found.rent), basis: `a month, ${RENT_BASIS[found.type]}` },
        summary: `Deposit ${formatRupees(found.deposit)} · ${poster}`,
        photoUrl: photoAddresses(settings.PUBLIC_URL, found.photoIds).thumbUrls[0],
        text: found.description,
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
      return renderLinkPage({
        url: `${settings.PUBLIC_URL}/${appPath}`,
        title: 'Look for a flat together',
        summary:
          'A friend has a flatmate group on Kholi. Open this link in the app to ask to join.',
        appPath
      })
    }
  )
}
