import type { ReactNode } from 'react'
import { View } from 'react-native'

import { GroupPending } from '@/app/flatmates/GroupPending'
import type { ScreenProps } from '@/app/navigation/routes'
import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { Section } from '@/components/common/Section'
import { EmptyState } from '@/components/common/States'
import { FlatmateRow } from '@/components/flatmates/FlatmateRow'
import { InviteButton } from '@/components/flatmates/InviteButton'
import { JOIN_LINK_DAYS, memberName } from '@/domain/groups'
import { LIMITS } from '@/domain/limits'
import { useFlatmates } from '@/hooks/flatmates/useFlatmates'
import { useGroup } from '@/hooks/flatmates/useGroup'
import { useInviting } from '@/hooks/flatmates/useInviting'
import { useMe } from '@/hooks/session/useMe'

export function GroupInviteScreen({ route, navigation }: ScreenProps<'GroupInvite'>): ReactNode {
  const me = useMe()
  const load = useGroup(route.params.id)
  const matches = useFlatmates()
  const { invite, shareLink, busyWith } = useInviting()
  const { group } = load
  if (!group) return <GroupPending {...load} />

  const approver =
    group.createdBy === me.id ? 'you approve' : `${memberName(group, group.createdBy)} approves`
  const outsiders = matches.items?.filter(({ userId }) => !group.memberIds.includes(userId))

  return (
    <Page title="Invite people" subtitle={group.name}>
      <PagedList
        gap={0}
        list={{ ...matches, items: outsiders }}
        keyOf={({ userId }) => userId}
        header={
          <View className="gap-5 pt-2">
            {group.freePlaces ? (
              <Section
                title="Friends you know"
                hint={`They ask to join by a link, and ${approver}. The link works for ${JOIN_LINK_DAYS} days.`}>
                <ActionButton
                  icon="share-outline"
                  label="Share a join link"
                  busy={busyWith === group.id}
                  onPress={() => shareLink(group)}
                />
              </Section>
            ) : (
              <Banner
                tone="warning"
                title={`All ${LIMITS.groupSize} places are taken`}
                message="One opens when a member goes, or an invite is declined or withdrawn."
              />
            )}
            <Section ruled title="People you match" />
          </View>
        }
        renderItem={(person) => (
          <FlatmateRow person={person}>
            <InviteButton
              person={person}
              groups={[group]}
              busy={busyWith === person.userId}
              onPress={() => invite(group, person)}
            />
          </FlatmateRow>
        )}
        empty={
          <EmptyState
            icon="people-outline"
            title="No matches yet"
            message="Look for flatmates, and people whose search fits yours appear here."
            action={{
              label: 'Find flatmates',
              onPress: () =>
                navigation.popTo('Home', { screen: 'Matches', params: { pane: 'flatmates' } })
            }}
          />
        }
      />
    </Page>
  )
}
