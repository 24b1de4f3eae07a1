import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useController } from 'react-hook-form'

import { WorkplaceField } from '@/components/account/WorkplaceField'
import { ActionButton } from '@/components/common/ActionButton'
import { ChooseOne } from '@/components/common/ChipFields'
import { FieldError } from '@/components/common/Field'
import { ListRow } from '@/components/common/ListRow'
import { Page } from '@/components/common/Page'
import { PickerField } from '@/components/common/PickerField'
import { TextField } from '@/components/common/TextField'
import { GENDER_LABELS, LOCALITY_LABELS, ROLE_LABELS } from '@/constants/labels'
import { formatPhone } from '@/domain/phone'
import { useProfileForm } from '@/hooks/account/useProfileForm'
import { usePlaceSearch } from '@/hooks/map/usePlaceSearch'
import { useMe } from '@/hooks/session/useMe'
import { formatDay } from '@/utils/dates'

export function EditProfileScreen(): ReactNode {
  const me = useMe()
  const placeSearch = usePlaceSearch()
  const { control, save, saving, failure } = useProfileForm()
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState
  } = useController({ control, name: 'name' })
  const role = useController({ control, name: 'role' })
  const { field: gender } = useController({ control, name: 'gender' })
  const { field: locality } = useController({ control, name: 'locality' })
  const { field: workplace } = useController({ control, name: 'workplace' })

  return (
    <Page
      scroll
      title="Edit profile"
      offlineNote="Saving needs a connection."
      footer={
        <>
          <FieldError message={failure} />
          <ActionButton label="Save" busy={saving} busyLabel="Saving…" onPress={save} />
        </>
      }>
      <TextField
        ref={nameRef}
        label="Name"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        value={name.value}
        error={nameState.error?.message}
        onChangeText={name.onChange}
      />
      <WorkplaceField value={workplace.value} search={placeSearch} onChange={workplace.onChange} />
      <ChooseOne
        label="I use Kholi as"
        hint="This sets the tab that opens first. A broker’s listings carry a Broker badge."
        options={ROLE_LABELS}
        value={role.field.value}
        error={role.fieldState.error?.message}
        onChange={role.field.onChange}
      />
      <ChooseOne
        label="Gender (optional)"
        hint="Needed to look for flatmates. Tap it again to leave it out."
        options={GENDER_LABELS}
        value={gender.value}
        onChange={gender.onChange}
        onClear={() => gender.onChange(null)}
      />
      <PickerField
        label="Area"
        icon="location-outline"
        noneLabel="Not listed"
        options={LOCALITY_LABELS}
        value={locality.value ?? null}
        onChange={locality.onChange}
      />
      <View>
        <ListRow
          icon="call-outline"
          label={formatPhone(me.phone)}
          detail="The number that you sign in with"
        />
        <ListRow
          icon="calendar-outline"
          label={formatDay(me.dob)}
          detail="Your date of birth cannot be changed"
        />
      </View>
    </Page>
  )
}
