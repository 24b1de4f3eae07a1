import { useState } from 'react'

import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { type Control, useForm } from 'react-hook-form'
import { z } from 'zod'

import { type Group, type GroupDetails, groupDetails } from '@/domain/contracts/group'
import { readRupees } from '@/domain/rupees'
import { type Invitee, useInviting } from '@/hooks/flatmates/useInviting'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useServices } from '@/hooks/useServices'
import { groupsApi } from '@/store/flatmates/groupsApi'
import { typedAmount } from '@/utils/explore/filterForm'
import { failureOf } from '@/utils/failure'

const asTyped = groupDetails.extend({
  budgetMax: z
    .string()
    .transform(readRupees)
    .pipe(z.number('Enter an amount, such as 45,000 or 45k.'))
    .pipe(groupDetails.shape.budgetMax)
})

type GroupForm = {
  control: Control<z.input<typeof asTyped>, unknown, GroupDetails>
  save: () => Promise<void>
  saving: boolean
  failure?: string
}

/** Edits `existing`, or starts a group and invites `firstGuest` to it. */
export function useGroupForm(existing?: Group, firstGuest?: Invitee): GroupForm {
  const navigation = useNavigation()
  const { invite } = useInviting()
  const { crypto } = useServices()
  const [idempotencyKey] = useState(() => crypto.uuid())
  const [createGroup] = groupsApi.useCreateGroupMutation()
  const [editGroup] = groupsApi.useEditGroupMutation()
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(asTyped),
    defaultValues: { name: existing?.name ?? '', budgetMax: typedAmount(existing?.budgetMax) }
  })
  const leave = useDiscardGuard(formState.isDirty)

  async function save(details: GroupDetails): Promise<void> {
    const { data: group, error } = await (existing
      ? editGroup({ id: existing.id, ...details })
      : createGroup({ idempotencyKey, ...details }))
    if (!group) return setError('root', failureOf(error))
    if (firstGuest) await invite(group, firstGuest)
    leave()
    if (!existing) navigation.navigate('Group', { id: group.id })
  }

  return {
    control,
    save: handleSubmit(save),
    saving: formState.isSubmitting,
    failure: formState.errors.root?.message
  }
}
