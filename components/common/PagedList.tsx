import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { FlashList } from '@shopify/flash-list'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { ErrorState, LoadingState } from '@/components/common/States'
import { useTabBarSpace } from '@/components/common/surroundings'
import { failureOf } from '@/utils/failure'
import type { Paged } from '@/utils/paged'

type Props<Item> = {
  list: Paged<Item>
  keyOf: (item: Item) => string
  renderItem: (item: Item, index: number) => ReactElement
  empty: ReactElement
  header?: ReactElement | null
  /** Space under each item, in px: 0 for ruled rows. */
  gap?: number
  /** Space at each side, in px. */
  inset?: number
}

/** A long list with pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  list,
  keyOf,
  renderItem,
  empty,
  header,
  gap = 12,
  inset = 20
}: Props<Item>): ReactNode {
  const { items, error, refresh, loadMore, loadingMore } = list
  const [pulled, setPulled] = useState(false)
  const paddingBottom = useTabBarSpace() + 16
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />
  const failure = items && error ? failureOf(error) : null

  async function pull(): Promise<void> {
    setPulled(true)
    await Promise.allSettled([refresh()])
    setPulled(false)
  }

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<View className="min-h-96">{items ? empty : waiting}</View>}
      ListFooterComponent={
        <>
          {loadingMore && <LoadingState label="Loading more" />}
          {failure && failure.code !== 'offline' && (
            <Banner tone="danger" message={failure.message}>
              <ActionButton
                variant="link"
                label="Try again"
                onPress={refresh}
                className="self-start"
              />
            </Banner>
          )}
        </>
      }
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshing={pulled}
      onRefresh={pull}
      // Otherwise a row that arrives at the top is left above the fold.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: inset, paddingBottom }}
    />
  )
}
