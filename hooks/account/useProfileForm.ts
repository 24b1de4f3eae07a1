import { zodResolver } from '@hookform/resolvers/zod'
import { type Control, useForm } from 'react-hook-form'

import { type ProfileChange, profileChange } from '@/domain/contracts/account'
import { useMe } from '@/hooks/session/useMe'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useUpdateProfileMutation } from '@/store/account/accountApi'
import { failureOf } from '@/utils/failure'
import { toast } from '@/utils/toast'

type ProfileForm = {
  control: Control<ProfileChange>
  save: () => Promise<void>
  saving: boolean
  failure?: string
}

export function useProfileForm(): ProfileForm {
  const { name, role, gender, locality, workplace } = useMe()
  const [updateProfile] = useUpdateProfileMutation()
  const { control, formState, handleSubmit, setError } = useForm<ProfileChange>({
    resolver: zodResolver(profileChange),
    defaultValues: { name, role, gender, locality, workplace }
  })
  const leave = useDiscardGuard(formState.isDirty)

  async function saveProfile(change: ProfileChange): Promise<void> {
    const { error } = await updateProfile(change)
    if (error) {
      const { field, message } = failureOf(error)
      // Only `name` and `role` display a field error.
      return setError(field === 'name' || field === 'role' ? field : 'root', { message })
    }
    toast.success('Profile saved')
    leave()
  }

  return {
    control,
    save: handleSubmit(saveProfile),
    saving: formState.isSubmitting,
    failure: formState.errors.root?.message
  }
}
