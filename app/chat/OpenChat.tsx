import { type ReactNode, useState } from 'react'

import { useNavigation } from '@react-navigation/native'
import { useKeyboardState } from 'react-native-keyboard-controller'

import { ChatFoot } from '@/app/chat/ChatFoot'
import { ChatThread } from '@/app/chat/ChatThread'
import { SafetyButtons } from '@/app/chat/SafetyButtons'
import { ListingStrip } from '@/components/chat/ListingStrip'
import { PersonRow } from '@/components/chat/PersonRow'
import { RevealBanner } from '@/components/chat/RevealBanner'
import { ActionButton } from '@/components/common/ActionButton'
import { IconButton } from '@/components/common/IconButton'
import { Page } from '@/components/common/Page'
import { Sheet } from '@/components/common/Sheet'
import { SpotMap } from '@/components/map/SpotMap'
import type { ChatPerson, ConversationView } from '@/domain/contracts/chat'
import { useMe } from '@/hooks/session/useMe'
import { useSafety } from '@/hooks/trust/useSafety'
import { useServices } from '@/hooks/useServices'
import { formatSubtitle, isGroupChat, othersIn, roleOf } from '@/utils/chat/words'
import { directionsUrl } from '@/utils/directions'
import { toast } from '@/utils/toast'

type Props = { conversation: ConversationView }

export function OpenChat({ conversation }: Props): ReactNode {
  const { id, title, listing, listingId, exactPin, participants } = conversation
  const navigation = useNavigation()
  const { sharing } = useServices()
  const safety = useSafety()
  const me = useMe()
  const typing = useKeyboardState(({ isVisible }) => isVisible)
  const [sheet, setSheet] = useState<'people' | 'pin'>()

  const others = othersIn(conversation, me.id)
  const owner = participants.find(({ isOwner }) => isOwner)
  const canOpenListing =
    listingId && (owner?.id === me.id || (listing?.status === 'active' && !owner?.blocked))
  const closeSheet = (): void => setSheet(undefined)
  const showPeople = (): void => setSheet('people')
  const call = (phone: string): void =>
    void sharing.dial(phone).catch(() => toast.error('This device cannot make calls.'))
  const safetyButtons = (person: ChatPerson): ReactNode => (
    <SafetyButtons conversationId={id} person={person} safety={safety} onChoose={closeSheet} />
  )
  const peopleButton = (
    <IconButton icon="people-outline" label="People in this chat" onPress={showPeople} />
  )

  return (
    <Page
      title={title}
      subtitle={formatSubtitle(conversation, me.id)}
      actions={others[0] && (isGroupChat(conversation) ? peopleButton : safetyButtons(others[0]))}
      offlineNote="Messages will be sent later">
      {listing && !typing && (
        <ListingStrip
          listing={listing}
          onPress={
            canOpenListing
              ? () => navigation.navigate('ListingDetail', { id: listingId })
              : undefined
          }
        />
      )}
      <RevealBanner
        conversation={conversation}
        myId={me.id}
        onCall={call}
        onShowPeople={showPeople}
        onShowPin={() => setSheet('pin')}
      />
      <ChatThread conversation={conversation} />
      <ChatFoot conversation={conversation} typing={typing} />

      <Sheet visible={sheet === 'people'} title="People in this chat" onClose={closeSheet}>
        {others.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            roleLabel={roleOf(conversation, person)}
            onCall={call}>
            {safetyButtons(person)}
          </PersonRow>
        ))}
      </Sheet>
      {exactPin && (
        <Sheet visible={sheet === 'pin'} title="Exact location" onClose={closeSheet}>
          <SpotMap point={exactPin} exact />
          <ActionButton
            icon="navigate"
            label="Get directions"
            onPress={() => sharing.openUrl(directionsUrl(exactPin)).catch(toast.failure)}
          />
        </Sheet>
      )}
    </Page>
  )
}
