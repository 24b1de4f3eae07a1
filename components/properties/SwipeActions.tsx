import { type ReactNode, useRef } from 'react'
import { Pressable, Text, View } from 'react-native'

import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@/components/common/Icon'
import { IconButton } from '@/components/common/IconButton'
import { ACTION_LOOKS } from '@/components/properties/actionLooks'
import { COLOURS } from '@/constants/theme'
import type { ListingAction } from '@/domain/listingStates'

type Props = {
  /** What the actions apply to, for a screen reader. */
  subject: string
  actions: ListingAction[]
  onAction: (action: ListingAction) => void
  /** True from the start of a swipe until the card has slid back. */
  isOpen: boolean
  onOpenChange: (isOpen: boolean) => void
  children: ReactNode
}

/** Slides a card aside for its round actions, on a swipe or a tap on the ellipsis. */
export function SwipeActions(props: Props): ReactNode {
  const { subject, actions, onAction, isOpen, onOpenChange, children } = props
  const row = useRef<SwipeableMethods>(null)
  const hasTwoColumns = actions.length > 3

  function toggleActions(): void {
    if (isOpen) return row.current?.close()
    onOpenChange(true)
    row.current?.openRight()
  }

  const renderAction = (action: ListingAction): ReactNode => (
    <Pressable
      key={action}
      role="button"
      onPress={() => {
        row.current?.close()
        onAction(action)
      }}
      className="w-24 items-center gap-1 active:opacity-60">
      <View
        className={`h-14 w-14 items-center justify-center rounded-full ${ACTION_LOOKS[action].ground}`}>
        <Icon name={ACTION_LOOKS[action].icon} size={26} color={COLOURS.white} />
      </View>
      <Text maxFontSizeMultiplier={1.5} className="text-center text-sm font-semibold text-gray-800">
        {ACTION_LOOKS[action].label}
      </Text>
    </Pressable>
  )

  return (
    <View role="group" aria-label={subject}>
      <Swipeable
        ref={row}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => onOpenChange(true)}
        onSwipeableClose={() => onOpenChange(false)}
        renderRightActions={() => (
          <View
            className={`flex-row flex-wrap content-start justify-center gap-y-3 pt-3 ${hasTwoColumns ? 'w-52' : 'w-28'}`}>
            {isOpen && actions.map(renderAction)}
          </View>
        )}>
        {children}
        <IconButton
          variant="floating"
          icon={isOpen ? 'close' : 'ellipsis-horizontal'}
          label={isOpen ? 'Hide actions' : `Actions for ${subject}`}
          onPress={toggleActions}
          className="absolute right-2 top-2"
        />
      </Swipeable>
    </View>
  )
}
