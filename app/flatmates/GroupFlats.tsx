import { type ReactNode, useState } from 'react'
import { Text, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { PagedList } from '@/components/common/PagedList'
import { Section } from '@/components/common/Section'
import { EmptyState } from '@/components/common/States'
import { SizeFilter } from '@/components/flatmates/SizeFilter'
import { ListingTile } from '@/components/listings/ListingTile'
import { ScoreTag } from '@/components/matching/ScoreTag'
import type { Group, GroupFlat } from '@/domain/contracts/group'
import { sizeLabel } from '@/domain/listingWords'
import { formatRupees } from '@/domain/rupees'
import type { Size } from '@/domain/vocabulary'
import { useStartChat } from '@/hooks/chat/useStartChat'
import { useMe } from '@/hooks/session/useMe'
import { usePaged } from '@/hooks/usePaged'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { formatListingSuggestion } from '@/utils/chat/listingLinks'

function FlatFooter({ group, flat }: { group: Group; flat: GroupFlat }): ReactNode {
  const { start, starting } = useStartChat()
  return (
    <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-3 border-t border-gray-300 pt-1">
      <Text className="text-sm text-gray-600">
        <Text className="text-lg font-bold text-ink">{formatRupees(flat.rentPerHead)}</Text> per
        head for {group.memberIds.length}
      </Text>
      <ActionButton
        variant="link"
        icon="chatbubbles-outline"
        label="Ask the group"
        busy={starting}
        onPress={() => start({ groupId: group.id }, formatListingSuggestion(flat.listing))}
      />
    </View>
  )
}

type Props = {
  group: Group
  onRefresh: () => unknown
  /** Scrolls with the list, above it. */
  children: ReactNode
}

export function GroupFlats({ group, onRefresh, children }: Props): ReactNode {
  const { id, budgetMax, memberIds } = group
  const me = useMe()
  const navigation = useNavigation()
  const [size, setSize] = useState<Size>()
  const flats = usePaged(
    groupsApi.useGroupFlatsInfiniteQuery(
      { id, budgetMax, memberIds, size },
      { refetchOnMountOrArgChange: true }
    )
  )
  const changeBudget = {
    label: 'Change the budget',
    onPress: () => navigation.navigate('GroupForm', { id })
  }

  return (
    <PagedList
      list={{ ...flats, refresh: () => Promise.all([flats.refresh(), onRefresh()]) }}
      keyOf={({ listing }) => listing.id}
      header={
        <View className="gap-5 pb-3 pt-2">
          {children}
          <Section
            title="Flats for your group"
            hint="Ranked by everyone’s areas, dates and food"
            action={
              <ActionButton
                variant="link"
                label="My areas"
                onPress={() => navigation.navigate('Search')}
              />
            }>
            <SizeFilter value={size} onChange={setSize} />
          </Section>
        </View>
      }
      renderItem={(flat) => (
        <ListingTile
          listing={flat.listing}
          workplace={me.workplace}
          onPress={() => navigation.navigate('ListingDetail', { id: flat.listing.id })}
          tags={<ScoreTag score={flat.score} />}
          footer={memberIds.length > 1 && <FlatFooter group={group} flat={flat} />}
        />
      )}
      empty={
        <EmptyState
          icon="home-outline"
          title="No flats yet"
          message={`No ${size ? sizeLabel(size) : 'whole'} flat that is open to all of you costs ${formatRupees(budgetMax)} or less. Look again soon, or raise the budget.`}
          action={group.createdBy === me.id ? changeBudget : undefined}
        />
      }
    />
  )
}
