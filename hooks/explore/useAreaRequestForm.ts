import { zodResolver } from '@hookform/resolvers/zod'
import { type Control, useForm, useWatch } from 'react-hook-form'

import type { Point } from '@/domain/contracts/fields'
import { type NewAreaRequest, newAreaRequest, type SentAreaRequest } from '@/domain/contracts/geo'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useRequestAreaMutation } from '@/store/explore/placesApi'
import { failureOf } from '@/utils/failure'

type AreaRequestForm = {
  control: Control<NewAreaRequest>
  point: Point | null
  pointError?: string
  place: (pin: Point & { name?: string }) => void
  send: () => Promise<unknown>
  sending: boolean
  sent?: SentAreaRequest
  failure?: string
}

export function useAreaRequestForm(start?: { name?: string; point?: Point }): AreaRequestForm {
  const [requestArea, { data: sent, isLoading: sending, error }] = useRequestAreaMutation()
  const { control, formState, handleSubmit, setValue } = useForm<NewAreaRequest>({
    resolver: zodResolver(newAreaRequest),
    defaultValues: { name: start?.name ?? '', note: '', ...start?.point }
  })
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] })
  const { errors, dirtyFields } = formState
  useDiscardGuard(Boolean(dirtyFields.name || dirtyFields.note) && !sent)

  return {
    control,
    point: lat === undefined || lng === undefined ? null : { lat, lng },
    pointError: errors.lat && 'Pick a place from the search, or choose it on the map.',
    place(pin) {
      setValue('lng', pin.lng)
      setValue('lat', pin.lat, { shouldValidate: true })
      if (pin.name) setValue('name', pin.name, { shouldValidate: true })
    },
    send: handleSubmit((request) => requestArea(request)),
    sending,
    sent,
    failure: error && failureOf(error).message
  }
}
