import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { IconButton } from '@/components/common/IconButton'
import type { ConversationView } from '@/domain/contracts/chat'
import { firstNameOf } from '@/domain/names'
import { formatPhone } from '@/domain/phone'
import { isGroupChat, namesOf, othersIn } from '@/utils/chat/words'

type Props = {
  conversation: ConversationView
  myId: string
  onCall: (phone: string) => void
  onShowPeople: () => void
  onShowPin: () => void
}

/** Draws nothing until a number has been revealed to or by this person. */
export function RevealBanner({
  conversation,
  myId,
  onCall,
  onShowPeople,
  onShowPin
}: Props): ReactNode {
  const { phoneRevealedBy, shareWith, exactPin } = conversation
  const others = othersIn(conversation, myId).filter(({ blocked }) => !blocked)
  const callable = others.filter(({ phone }) => phone)
  const mineShown = phoneRevealedBy.includes(myId)
  const seeMine = mineShown ? others.filter(({ id }) => !shareWith.includes(id)) : []
  if (!callable.length && !seeMine.length) return null

  const only = callable.length === 1 ? callable[0] : undefined
  const exchanged = callable.length === others.length && seeMine.length === others.length

  function getBannerText(): [title: string, detail: string] {
    if (!callable.length) return ['You shared your number', `${namesOf(seeMine)} can see it`]
    if (!only)
      return [exchanged ? 'Numbers exchanged' : 'Numbers shared with you', namesOf(callable)]
    const mutual = exchanged && !isGroupChat(conversation)
    const title = mutual ? 'Numbers exchanged' : `${firstNameOf(only.name)} shared their number`
    return [title, formatPhone(only.phone!)]
  }
  const [title, detail] = getBannerText()

  return (
    <View role="status" className="flex-row items-center gap-2 bg-green-100 px-4 py-2">
      <View className="flex-1">
        <Text numberOfLines={2} maxFontSizeMultiplier={1.3} className="text-sm text-green-800">
          {title}
        </Text>
        <Text
          selectable
          maxFontSizeMultiplier={1.3}
          numberOfLines={only ? undefined : 1}
          className="text-base font-bold text-green-900">
          {detail}
        </Text>
      </View>
      {exactPin && (
        <IconButton
          icon="location"
          label="Exact location"
          onPress={onShowPin}
          className="bg-white"
        />
      )}
      {callable.length > 0 && (
        <IconButton
          icon="call"
          variant="ink"
          label={only ? `Call ${only.name}` : 'See numbers'}
          onPress={only ? () => onCall(only.phone!) : onShowPeople}
        />
      )}
    </View>
  )
}
