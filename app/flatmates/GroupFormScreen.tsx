import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { Controller } from 'react-hook-form'

import { GroupPending } from '@/app/flatmates/GroupPending'
import type { ScreenProps } from '@/app/navigation/routes'
import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { Page } from '@/components/common/Page'
import { RupeeField } from '@/components/common/RupeeField'
import { TextField } from '@/components/common/TextField'
import type { Group } from '@/domain/contracts/group'
import { LIMITS } from '@/domain/limits'
import { useGroup } from '@/hooks/flatmates/useGroup'
import { useGroupForm } from '@/hooks/flatmates/useGroupForm'
import type { Invitee } from '@/hooks/flatmates/useInviting'
import { budgetHint } from '@/utils/flatmates/groupWords'

export function GroupFormScreen({ route }: ScreenProps<'GroupForm'>): ReactNode {
  const { id, firstGuest } = route.params ?? {}
  return id ? <EditGroup id={id} /> : <GroupFields firstGuest={firstGuest} />
}

function EditGroup({ id }: { id: string }): ReactNode {
  const load = useGroup(id)
  return load.group ? <GroupFields existing={load.group} /> : <GroupPending {...load} />
}

function GroupFields({
  existing,
  firstGuest
}: {
  existing?: Group
  firstGuest?: Invitee
}): ReactNode {
  const { control, save, saving, failure } = useGroupForm(existing, firstGuest)
  const create = firstGuest ? `Create and invite ${firstGuest.firstName}` : 'Create group'

  return (
    <Page
      scroll
      title={existing ? 'Name and budget' : 'Start a group'}
      footer={
        <ActionButton
          label={existing ? 'Save' : create}
          busyLabel="Saving"
          busy={saving}
          onPress={save}
        />
      }>
      {!existing && (
        <Text className="text-base text-gray-700">
          Up to {LIMITS.groupSize} of you share a chat, see the whole flats that suit everyone, and
          write to owners together.
        </Text>
      )}
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label="Group name"
            icon="people-outline"
            placeholder="Wakad 3BHK hunt"
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="budgetMax"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <RupeeField
            ref={ref}
            label="Budget for the whole home"
            unit="a month"
            hint={budgetHint(value)}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
    </Page>
  )
}
