import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from 'react-native'

import { Image } from 'expo-image'

import { Icon } from '@/components/common/Icon'
import { COLOURS } from '@/constants/theme'
import { type DraftPhoto, hasProblem, type PhotoEvents } from '@/utils/listings/draftPhoto'

const OVER = 'absolute inset-0 items-center justify-center'

function Caption({ text, ground }: { text: string; ground: string }): ReactNode {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      className={`pointer-events-none absolute inset-x-0 bottom-0 py-1 text-center text-xs font-semibold text-white ${ground}`}>
      {text}
    </Text>
  )
}

type Props = PhotoEvents & { photo: DraftPhoto; number: number; locked: boolean }

function Face({ photo, number, locked, onMakeCover, onRetry }: Props): ReactNode {
  const { key, state, progress = 0 } = photo
  const percent = Math.round(progress * 100)
  if (state === 'preparing') {
    return (
      <View className={OVER}>
        <ActivityIndicator
          accessible
          accessibilityLabel={`Preparing photo ${number}`}
          color={COLOURS.ink}
        />
      </View>
    )
  }
  if (state === 'unreadable') {
    return (
      <View className={OVER}>
        <Icon name="image-outline" size={28} color={COLOURS.danger} />
        <Caption text="Unreadable" ground="bg-red-700" />
      </View>
    )
  }
  if (state === 'sending') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Uploading photo ${number}`}
        aria-valuenow={percent}
        aria-valuemin={0}
        aria-valuemax={100}
        className={`${OVER} gap-1.5 bg-black/60 px-3`}>
        <Text maxFontSizeMultiplier={1.3} className="text-base font-bold text-white">
          {percent}%
        </Text>
        <View className="h-1.5 w-full overflow-hidden rounded-full bg-white/30">
          <View style={{ width: `${percent}%` }} className="h-full bg-white" />
        </View>
      </View>
    )
  }
  if (locked) {
    const text = { sent: 'Uploaded', online: 'Uploaded', ready: 'Waiting', failed: 'Failed' }[state]
    return <Caption text={text} ground={state === 'failed' ? 'bg-red-700' : 'bg-black/60'} />
  }
  if (state === 'failed') {
    return (
      <Pressable
        role="button"
        aria-label={`Retry photo ${number}`}
        onPress={() => onRetry(key)}
        className={`${OVER} bg-black/50 active:opacity-70`}>
        <Icon name="refresh" size={28} color={COLOURS.white} />
        <Caption text="Retry" ground="bg-red-700" />
      </Pressable>
    )
  }
  if (number === 1) return <Caption text="★ Cover" ground="bg-ink" />
  return (
    <Pressable
      role="button"
      aria-label={`Make cover: photo ${number}`}
      onPress={() => onMakeCover(key)}
      className={`${OVER} active:bg-black/20`}>
      <Caption text="Make cover" ground="bg-black/60" />
    </Pressable>
  )
}

export function PhotoCell(props: Props): ReactNode {
  const { photo, number, locked, onRemove } = props
  return (
    <View
      className={`aspect-square overflow-hidden rounded-xl ${hasProblem(photo) ? 'bg-red-100' : 'bg-gray-200'}`}>
      {photo.uri && (
        <Image
          accessibilityLabel={`Photo ${number}`}
          source={photo.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Face {...props} />
      {!locked && photo.state !== 'sending' && (
        <Pressable
          role="button"
          aria-label={`Remove photo ${number}`}
          onPress={() => onRemove(photo.key)}
          className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-60">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-white/90">
            <Icon name="trash-outline" size={16} color={COLOURS.danger} />
          </View>
        </Pressable>
      )}
    </View>
  )
}
