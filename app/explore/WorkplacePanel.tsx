import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { FieldError } from '@/components/common/Field'
import { DropPanel } from '@/components/explore/DropPanel'
import { PlaceSearch } from '@/components/map/PlaceSearch'
import type { Workplace } from '@/domain/contracts/account'
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch'
import { useMe } from '@/hooks/session/useMe'
import { useUpdateProfileMutation } from '@/store/account/accountApi'
import { failureOf } from '@/utils/failure'

type Props = { onChosen?: (workplace: Workplace) => void; onClose: () => void }

export function WorkplacePanel({ onChosen, onClose }: Props): ReactNode {
  const current = useMe().workplace
  const search = usePlaceSearch()
  const [updateProfile, { error, isLoading }] = useUpdateProfileMutation()

  async function save(workplace: Workplace | null): Promise<void> {
    if ((await updateProfile({ workplace })).error) return
    if (workplace) onChosen?.(workplace)
    onClose()
  }

  return (
    <DropPanel
      title="Where do you work?"
      subtitle={isLoading ? 'Saving…' : current?.name}
      onClose={onClose}>
      <FieldError message={error && failureOf(error).message} />
      <PlaceSearch
        {...search}
        autoFocus
        label="Office, college or landmark"
        onChoose={({ name, lat, lng }) => save({ name, lat, lng })}
      />
      <Text className="text-sm text-gray-700">
        Each card will show its straight-line distance from there. Nobody else sees your workplace.
      </Text>
      {current && (
        <ActionButton
          compact
          variant="danger-outline"
          label="Remove my workplace"
          onPress={() => save(null)}
        />
      )}
    </DropPanel>
  )
}
