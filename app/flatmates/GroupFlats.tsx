import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { PagedList } from '@/components/common/PagedList'
import { Section } from '@/components/common/Section'
import { EmptyState } from '@/components/common/States'
import { ListingTile } from '@/components/listings/ListingTile'
import { ScoreTag } from '@/components/matching/ScoreTag'
import type { Group } from '@/domain/contracts/group'
import { formatRupees } from '@/domain/rupees'
import { useMe } from '@/hooks/session/useMe'
import { usePaged } from '@/hooks/usePaged'
import { groupsApi } from '@/store/flatmates/groupsApi'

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
  const flats = usePaged(
    groupsApi.useGroupFlatsInfiniteQuery(
      { id, budgetMax, memberIds },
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
          <Section title="Flats for your group" hint="Ranked by everyone’s areas, dates and food" />
        </View>
      }
      renderItem={({ listing, score, rentPerHead }) => (
        <ListingTile
          listing={listing}
          workplace={me.workplace}
          onPress={() => navigation.navigate('ListingDetail', { id: listing.id })}
          tags={<ScoreTag score={score} />}
          footer={
            memberIds.length > 1 && (
              <Text className="border-t border-gray-300 pt-2.5 text-sm text-gray-600">
                <Text className="text-lg font-bold text-ink">{formatRupees(rentPerHead)}</Text> per
                head, for the {memberIds.length} of you
              </Text>
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="home-outline"
          title="No flats yet"
          message={`No whole flat that is open to all of you costs ${formatRupees(budgetMax)} or less. Look again soon, or raise the budget.`}
          action={group.createdBy === me.id ? changeBudget : undefined}
        />
      }
    />
  )
}
