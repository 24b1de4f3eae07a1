import type { ReactNode } from 'react'
import { Pressable, Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { FieldError } from '@/components/common/Field'
import { Icon } from '@/components/common/Icon'
import { Section } from '@/components/common/Section'
import { Tag } from '@/components/common/Tag'
import { PhotoCell } from '@/components/editor/PhotoCell'
import { COLOURS } from '@/constants/theme'
import { LIMITS } from '@/domain/limits'
import { type DraftPhoto, hasProblem, type PhotoEvents } from '@/utils/listings/draftPhoto'

type Props = PhotoEvents & {
  photos: DraftPhoto[]
  /** While the listing is being sent. */
  locked: boolean
  refused: boolean
  onAdd: () => void
  onOpenSettings: () => void
}

export function PhotoGrid({
  photos,
  locked,
  refused,
  onAdd,
  onOpenSettings,
  ...events
}: Props): ReactNode {
  const empty = photos.length === 0
  return (
    <Section
      title="Photos"
      action={<Tag tone="neutral" label={`${photos.length} of ${LIMITS.photosPerListing}`} />}>
      <Text className="-mt-3 text-sm text-gray-600">
        Show the room, kitchen and bathroom in daylight.
      </Text>
      {refused && (
        <Banner
          tone="warning"
          icon="images-outline"
          title="Kholi cannot open your photos"
          message="A listing needs at least one photo. Allow photo access in Settings. Only the photos you choose are uploaded.">
          <ActionButton
            variant="link"
            label="Open Settings"
            onPress={onOpenSettings}
            className="self-start"
          />
        </Banner>
      )}
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.key} className="w-1/3 p-1">
            <PhotoCell photo={photo} number={index + 1} locked={locked} {...events} />
          </View>
        ))}
        {!locked && photos.length < LIMITS.photosPerListing && (
          <View className={`p-1 ${empty ? 'w-full' : 'w-1/3'}`}>
            <Pressable
              role="button"
              aria-label="Add photos"
              onPress={onAdd}
              className={`items-center justify-center gap-1 rounded-xl border border-dashed border-gray-500 bg-gray-50 active:opacity-60 ${empty ? 'min-h-48' : 'aspect-square'}`}>
              <Icon name={empty ? 'images-outline' : 'add'} size={empty ? 40 : 28} />
              <Text className={`font-semibold text-ink ${empty ? 'text-lg' : 'text-sm'}`}>
                {empty ? 'Add photos' : 'Add'}
              </Text>
            </Pressable>
          </View>
        )}
      </View>
      {photos.map(
        (photo, index) =>
          hasProblem(photo) && (
            <FieldError key={photo.key} message={`Photo ${index + 1}: ${photo.problem}`} />
          )
      )}
      <View className="flex-row gap-2">
        <Icon name="shield-checkmark-outline" size={18} color={COLOURS.secondary} />
        <Text className="flex-1 text-sm text-gray-600">
          Kholi removes the location stored in each photo. Your number is never on a listing.
        </Text>
      </View>
    </Section>
  )
}
