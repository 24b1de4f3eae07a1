import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { ChooseOne } from '@/components/common/ChipFields'
import { Field } from '@/components/common/Field'
import { FlatmateSummary } from '@/components/flatmates/FlatmateSummary'
import { OptIn } from '@/components/flatmates/OptIn'
import { GENDER_PREFERENCE_LABELS } from '@/constants/labels'
import type { Search } from '@/domain/contracts/searchProfile'
import { useOptInForm } from '@/hooks/flatmates/useOptInForm'

type Props = { search: Search; onSaved: () => void }

export function OptInForm({ search, onSaved }: Props): ReactNode {
  const { value, preview, change, asksGender, errors, save, saving } = useOptInForm(search, onSaved)
  return (
    <View className="gap-5">
      <OptIn value={value} onChange={change} asksGender={asksGender} errors={errors} />
      {value.wantsFlatmate && (
        <ChooseOne
          label="Who would you live with?"
          hint="Only they can see you. This also applies to the places you match."
          options={GENDER_PREFERENCE_LABELS}
          value={value.gender}
          onChange={(gender) => change({ gender })}
        />
      )}
      <Field label={value.wantsFlatmate ? 'Your card' : 'Your card, hidden while this is off'}>
        <View className="rounded-2xl bg-gray-100 p-4">
          <FlatmateSummary person={preview} />
        </View>
      </Field>
      {errors.form ? <Banner tone="danger" message={errors.form} /> : null}
      {(value.wantsFlatmate || search.wantsFlatmate) && (
        <ActionButton
          label={search.wantsFlatmate ? 'Save' : 'Show me flatmates'}
          busyLabel="Saving"
          busy={saving}
          onPress={save}
        />
      )}
    </View>
  )
}
