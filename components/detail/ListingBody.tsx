import type { ReactNode } from 'react'

import { Section } from '@/components/common/Section'
import { About } from '@/components/detail/About'
import { CostToMoveIn } from '@/components/detail/CostToMoveIn'
import { Gallery } from '@/components/detail/Gallery'
import { OtherOffers } from '@/components/detail/OtherOffers'
import { Overview } from '@/components/detail/Overview'
import { PgTerms } from '@/components/detail/PgTerms'
import { RentChart } from '@/components/detail/RentChart'
import { Whereabouts } from '@/components/detail/Whereabouts'
import type { ListingDetail, RentSpread } from '@/domain/contracts/detail'
import type { Point } from '@/domain/contracts/fields'

type Props = {
  listing: ListingDetail
  isOwn: boolean
  spread: RentSpread | null
  workplace: Point | null
  onOpenOffer: (id: string) => void
  onDirections: () => unknown
}

export function ListingBody(props: Props): ReactNode {
  const { listing, isOwn, spread, workplace, onOpenOffer, onDirections } = props
  const { photoUrls, thumbUrls, pinIsExact } = listing
  const whereabouts = <Whereabouts listing={listing} isOwn={isOwn} onDirections={onDirections} />
  // Once a chat has revealed the pin, the way there is what the seeker comes back for.
  const pinFirst = pinIsExact && !isOwn

  return (
    <>
      <Gallery key={photoUrls.join()} photoUrls={photoUrls} thumbUrls={thumbUrls} />
      <Overview listing={listing} workplace={isOwn ? null : workplace} />
      {pinFirst && whereabouts}
      <OtherOffers offers={listing.offers} onOpen={onOpenOffer} />
      <About listing={listing} />
      <PgTerms listing={listing} />
      <CostToMoveIn listing={listing} />
      {spread && (
        <Section ruled title="Is the rent fair?">
          <RentChart spread={spread} rent={listing.rent} />
        </Section>
      )}
      {!pinFirst && whereabouts}
    </>
  )
}
