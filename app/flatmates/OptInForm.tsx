import type { ReactNode } from 'react'
import { View } from 'react-native'

import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { ChooseOne } from '@/components/common/ChipFields'
import { Field } from '@/components/common/Field'
import { useTabBarSpace } from '@/components/common/surroundings'
import { FlatmateSummary } from '@/components/flatmates/FlatmateSummary'
import { OptIn } from '@/components/flatmates/OptIn'
import { GENDER_PREFERENCE_LABELS } from '@/constants/labels'
import type { Search } from '@/domain/contracts/searchProfile'
import { type OptInDraft, useOptInForm } from '@/hooks/flatmates/useOptInForm'

type Props = { search: Search; draft: OptInDraft; header: ReactNode; onSaved: () => void }

export function OptInForm({ search, draft, header, onSaved }: Props): ReactNode {
  const { value, preview, change, asksGender, errors, save, saving } = useOptInForm(
    search,
    draft,
    onSaved
  )
  const tabBarSpace = useTabBarSpace()
  const canSave = value.wantsFlatmate || search.wantsFlatmate
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: canSave ? 0 : tabBarSpace }}>
        {header}
        <View className="gap-5 pb-5">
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
        </View>
      </KeyboardAwareScrollView>
      {canSave && (
        <View
          style={{ marginBottom: tabBarSpace }}
          className="gap-2 border-t border-gray-200 px-5 py-3">
          {errors.form ? <Banner tone="danger" message={errors.form} /> : null}
          <ActionButton
            label={search.wantsFlatmate ? 'Save' : 'Show me flatmates'}
            busyLabel="Saving"
            busy={saving}
            onPress={save}
          />
        </View>
      )}
    </>
  )
}
