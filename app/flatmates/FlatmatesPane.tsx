import { type ReactNode, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { FlatmateActions } from '@/app/flatmates/FlatmateActions'
import { OptInForm } from '@/app/flatmates/OptInForm'
import { ActionButton } from '@/components/common/ActionButton'
import { PagedList } from '@/components/common/PagedList'
import { Section } from '@/components/common/Section'
import { EmptyState, ErrorState, LoadingState } from '@/components/common/States'
import { useTabBarSpace } from '@/components/common/surroundings'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { FlatmateRow } from '@/components/flatmates/FlatmateRow'
import { GroupRows } from '@/components/flatmates/GroupRows'
import { useFlatmates } from '@/hooks/flatmates/useFlatmates'
import { useMyGroups } from '@/hooks/flatmates/useMyGroups'
import type { OptInDraft } from '@/hooks/flatmates/useOptInForm'
import { useMe } from '@/hooks/session/useMe'
import { useSavedSearchQuery } from '@/store/matching/searchApi'

type Props = { optInDraft: OptInDraft }

export function FlatmatesPane({ optInDraft }: Props): ReactNode {
  const me = useMe()
  const navigation = useNavigation()
  const groups = useMyGroups()
  const people = useFlatmates()
  const { data: search, error, refetch } = useSavedSearchQuery()
  const paddingBottom = useTabBarSpace() + 16
  const [isFormOpen, setFormOpen] = useState(Object.keys(optInDraft.changes).length > 0)
  const isOptedIn = Boolean(search?.active && search.wantsFlatmate)
  const isEditingCard = isOptedIn && isFormOpen
  const refresh = (): unknown => Promise.all([refetch(), groups.refresh(), people.refresh()])
  const openSearch = (): void => navigation.navigate('Search')
  useAndroidBack(() => setFormOpen(false), isEditingCard)

  function resetForm(): void {
    setFormOpen(false)
    optInDraft.setChanges({})
  }

  if (search === undefined || !groups.all) {
    const failure = error ?? groups.error
    return failure ? <ErrorState error={failure} onRetry={refresh} /> : <LoadingState />
  }

  const header = (
    <View className="gap-5">
      {!isEditingCard && (
        <GroupRows
          groups={groups.all}
          myId={me.id}
          onOpen={(id) => navigation.navigate('Group', { id })}
          onStart={() => navigation.navigate('GroupForm')}
        />
      )}
      {isOptedIn && (
        <Section
          title={isEditingCard ? 'What others see' : 'People who fit'}
          action={
            <ActionButton
              variant="link"
              label={isEditingCard ? 'Cancel' : 'My card'}
              onPress={isEditingCard ? resetForm : () => setFormOpen(true)}
            />
          }
        />
      )}
    </View>
  )

  if (!search?.active) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 20, paddingBottom }}>
        {header}
        <EmptyState
          icon="people-outline"
          title={search ? 'Your search is paused' : 'Find people to live with'}
          message={
            search
              ? 'Resume it to see flatmates, and to be seen by them.'
              : 'Flatmates are ranked by your budget, date and areas.'
          }
          action={{ label: search ? 'Open my search' : 'Set up my search', onPress: openSearch }}
        />
      </ScrollView>
    )
  }
  if (!isOptedIn || isEditingCard) {
    return <OptInForm search={search} draft={optInDraft} header={header} onSaved={resetForm} />
  }

  return (
    <PagedList
      gap={0}
      list={{ ...people, refresh }}
      keyOf={({ userId }) => userId}
      header={header}
      renderItem={(person) => (
        <FlatmateRow person={person}>
          {/* The list reuses rows, and an open menu must never pass to another person. */}
          <FlatmateActions key={person.userId} person={person} groups={groups.joined} />
        </FlatmateRow>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title="Nobody fits yet"
          message="Add areas, or widen your budget or dates."
          action={{ label: 'Edit my search', onPress: openSearch }}
        />
      }
    />
  )
}
