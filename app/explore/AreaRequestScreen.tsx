import { type ReactNode, useState } from 'react'
import { Text } from 'react-native'

import { Controller } from 'react-hook-form'

import type { ScreenProps } from '@/app/navigation/routes'
import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { Field, FieldError } from '@/components/common/Field'
import { Page } from '@/components/common/Page'
import { EmptyState } from '@/components/common/States'
import { TextField } from '@/components/common/TextField'
import { useAndroidBack } from '@/components/common/useAndroidBack'
import { PinPicker } from '@/components/map/PinPicker'
import { PlaceSearch } from '@/components/map/PlaceSearch'
import { SpotMap } from '@/components/map/SpotMap'
import { ZOOM } from '@/constants/map'
import { localityAt } from '@/domain/geo/coverage'
import { LOCALITY_NAMES } from '@/domain/vocabulary'
import { useAreaRequestForm } from '@/hooks/explore/useAreaRequestForm'
import { usePinPicker } from '@/hooks/map/usePinPicker'

const TITLE = 'Request an area'
const TEXT_FIELDS = [
  { name: 'name', label: 'Area name', icon: 'map-outline', autoCapitalize: 'words' },
  {
    name: 'note',
    label: 'Note (optional)',
    multiline: true,
    placeholder: 'What are you looking for there?'
  }
] as const

export function AreaRequestScreen({ route, navigation }: ScreenProps<'AreaRequest'>): ReactNode {
  const form = useAreaRequestForm(route.params)
  const picker = usePinPicker()
  const [onMap, setOnMap] = useState(false)
  const covered = form.point && localityAt(form.point)
  useAndroidBack(() => setOnMap(false), onMap)

  if (form.sent) {
    return (
      <Page scroll title={TITLE} footer={<ActionButton label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="checkmark-circle-outline"
          title="Request sent"
          message={`Thank you. ${form.sent.name} is on our list, and the areas that people ask for most come first.`}
        />
      </Page>
    )
  }

  if (onMap) {
    return (
      <Page title="Where is the area?" onBack={() => setOnMap(false)}>
        <PinPicker
          {...picker}
          allowOutside
          initial={form.point}
          onConfirm={(pin) => {
            form.place(pin)
            setOnMap(false)
          }}
        />
      </Page>
    )
  }

  return (
    <Page
      scroll
      title={TITLE}
      offlineNote="A request needs a connection."
      footer={
        <>
          <FieldError message={form.failure} />
          <ActionButton
            label="Send request"
            busy={form.sending}
            busyLabel="Sending…"
            onPress={form.send}
          />
        </>
      }>
      <Text className="text-base text-gray-700">
        Kholi covers west Pune for now. Tell us where it should go next.
      </Text>
      <Field label="Where is it?" error={form.pointError}>
        <PlaceSearch {...picker.search} label="Search for a place" onChoose={form.place} />
        {form.point && <SpotMap exact point={form.point} zoom={ZOOM.district} />}
        <ActionButton
          variant="link"
          icon="locate-outline"
          label={form.point ? 'Move the pin' : 'Choose on the map'}
          onPress={() => setOnMap(true)}
          className="self-start"
        />
      </Field>
      {covered && (
        <Banner
          message={`Kholi already covers this spot, as part of ${LOCALITY_NAMES[covered]}.`}
        />
      )}
      {TEXT_FIELDS.map(({ name, ...look }) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <TextField
              {...look}
              ref={ref}
              value={value ?? ''}
              error={error?.message}
              onChangeText={onChange}
            />
          )}
        />
      ))}
    </Page>
  )
}
