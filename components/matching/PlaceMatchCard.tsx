import type { ReactNode } from 'react'
import { View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import { SaveHeart } from '@/components/detail/SaveHeart'
import { ListingTile } from '@/components/listings/ListingTile'
import { FitLine } from '@/components/matching/FitLine'
import { ScoreTag } from '@/components/matching/ScoreTag'
import type { Point } from '@/domain/contracts/fields'
import type { PlaceMatch } from '@/domain/contracts/match'
import type { Search } from '@/domain/contracts/searchProfile'
import type { Fit } from '@/utils/matching/matchWords'

type Props = {
  match: PlaceMatch
  search: Search
  workplace: Point | null
  saved: boolean
  onOpen: () => void
  onToggleSaved: () => void
  onExplain: (fit: Fit) => void
  onDismiss: () => unknown
}

export function PlaceMatchCard({
  match,
  search,
  workplace,
  saved,
  onOpen,
  onToggleSaved,
  onExplain,
  onDismiss
}: Props): ReactNode {
  const fit: Fit = { ...search, ...match.listing, ...match, side: 'seeker' }
  return (
    <ListingTile
      listing={match.listing}
      workplace={workplace}
      onPress={onOpen}
      tags={<ScoreTag score={match.score} />}
      corner={
        <View className="flex-row gap-2">
          <IconButton icon="close" label="Dismiss" variant="floating" onPress={onDismiss} />
          <SaveHeart floating saved={saved} onToggle={onToggleSaved} />
        </View>
      }
      footer={
        <View className="-mb-2 border-t border-gray-300">
          <FitLine fit={fit} onExplain={onExplain} />
        </View>
      }
    />
  )
}
