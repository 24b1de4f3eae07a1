import type { ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { EmptyState } from '@/components/common/States'
import { SaveHeart } from '@/components/detail/SaveHeart'
import { ListingTile } from '@/components/listings/ListingTile'
import type { SavedCard } from '@/domain/contracts/saved'
import { useSaved } from '@/hooks/detail/useSaved'
import { useMe } from '@/hooks/session/useMe'
import { usePaged } from '@/hooks/usePaged'
import { useSavedPlacesInfiniteQuery } from '@/store/detail/endpoints'

export function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const list = usePaged(useSavedPlacesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true }))
  const { isSaved, toggle, removeWithUndo } = useSaved()
  const { workplace } = useMe()

  function toggleSaved({ id, available }: SavedCard): void {
    // The server refuses to save an unavailable listing again, so that removal has no undo.
    if (available && isSaved(id)) removeWithUndo(id)
    else toggle(id)
  }

  return (
    <Page title="Saved places">
      <PagedList
        list={list}
        keyOf={({ id }) => id}
        renderItem={(card) => (
          <ListingTile
            listing={card}
            gone={!card.available}
            compact={!card.available}
            workplace={workplace}
            onPress={() => navigation.push('ListingDetail', { id: card.id })}
            corner={
              <SaveHeart floating saved={isSaved(card.id)} onToggle={() => toggleSaved(card)} />
            }
          />
        )}
        empty={
          <EmptyState
            icon="heart-outline"
            title="Nothing saved yet"
            message="Tap the heart on a place to keep it here."
            action={{
              label: 'Explore places',
              onPress: () => navigation.popTo('Home', { screen: 'Explore' })
            }}
          />
        }
      />
    </Page>
  )
}
