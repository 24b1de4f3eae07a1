import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { GenderNotice } from '@/components/detail/GenderNotice'
import { WriteAsSheet } from '@/components/flatmates/WriteAsSheet'
import type { ListingDetail } from '@/domain/contracts/detail'
import { actionsFor } from '@/domain/listingStates'
import { useStartChat } from '@/hooks/chat/useStartChat'
import { useMyGroups } from '@/hooks/flatmates/useMyGroups'
import { useMe } from '@/hooks/session/useMe'

type Props = { listing: ListingDetail }

export function SeekerFooter({ listing }: Props): ReactNode {
  const me = useMe()
  const { start, starting } = useStartChat()
  const { writable } = useMyGroups()
  const [choosing, setChoosing] = useState(false)
  const write = (groupId?: string): Promise<void> => start({ listingId: listing.id, groupId })

  return (
    <>
      <GenderNotice listingGender={listing.gender} viewerGender={me.gender} />
      <ActionButton
        label="Message"
        icon="chatbubble-outline"
        busy={starting}
        busyLabel="Opening chat…"
        onPress={() => (writable.length ? setChoosing(true) : write())}
      />
      <WriteAsSheet
        visible={choosing}
        groups={writable}
        myId={me.id}
        onChoose={write}
        onClose={() => setChoosing(false)}
      />
    </>
  )
}

export function OwnerFooter({ listing: { id, status } }: Props): ReactNode {
  const { navigate } = useNavigation()
  return (
    <View className="flex-row gap-3">
      {actionsFor(status).includes('edit') && (
        <ActionButton
          variant="secondary"
          label="Edit"
          className="grow"
          onPress={() => navigate('ListingEditor', { id })}
        />
      )}
      {status === 'active' ? (
        <ActionButton
          label="See matches"
          className="shrink grow"
          onPress={() => navigate('ListingMatches', { listingId: id })}
        />
      ) : (
        <ActionButton
          label="My Properties"
          className="shrink grow"
          onPress={() => navigate('Home', { screen: 'Properties' }, { pop: true })}
        />
      )}
    </View>
  )
}
