import { type ReactNode, useRef, useState } from 'react'
import { type ScrollView, Text } from 'react-native'

import { useNavigation } from '@react-navigation/native'

import { ActionButton } from '@/components/common/ActionButton'
import { Banner } from '@/components/common/Banner'
import { ChooseMany } from '@/components/common/ChipFields'
import { FieldError } from '@/components/common/Field'
import { Page } from '@/components/common/Page'
import { BudgetRange } from '@/components/explore/BudgetRange'
import { FilterFields } from '@/components/explore/FilterFields'
import { OptIn } from '@/components/flatmates/OptIn'
import { LOCALITY_LABELS, TYPE_LABELS } from '@/constants/labels'
import type { Search } from '@/domain/contracts/searchProfile'
import { useSearchForm } from '@/hooks/matching/useSearchForm'
import { useMe } from '@/hooks/session/useMe'
import type { SearchErrors } from '@/utils/matching/searchDraft'
import { OWNERS_WILL_SEE } from '@/utils/matching/searchWords'

type Props = { saved: Search | null; firstTime: boolean }

/** Straight after onboarding it asks only for a budget, types and areas, and can be skipped. */
export function SearchEditor({ saved, firstTime }: Props): ReactNode {
  const navigation = useNavigation()
  const me = useMe()
  const { draft, errors, failure, saving, change, save, pause } = useSearchForm(saved, firstTime)
  const [brief, setBrief] = useState(firstTime)
  const scroller = useRef<ScrollView>(null)
  const paused = saved?.active === false

  function showError({ budgetMin, budgetMax }: SearchErrors): void {
    if (budgetMin || budgetMax) scroller.current?.scrollTo({ y: 0 })
    else scroller.current?.scrollToEnd()
  }

  const action = firstTime
    ? { label: 'Skip', onPress: navigation.goBack }
    : saved?.active && { label: 'I found a place', onPress: pause }

  return (
    <Page
      scroll
      scrollRef={scroller}
      title={firstTime ? 'Set up your search' : 'My search'}
      onBack={firstTime ? null : undefined}
      offlineNote="Saving needs a connection"
      actions={action && <ActionButton variant="link" {...action} className="max-w-[50%] px-2" />}
      footer={
        <>
          <FieldError message={failure} />
          <Text className="text-sm text-gray-600">{OWNERS_WILL_SEE}</Text>
          <ActionButton
            label={paused ? 'Save and resume' : 'Save search'}
            busy={saving}
            busyLabel="Saving…"
            onPress={() => save(showError)}
          />
        </>
      }>
      {firstTime && (
        <Text className="text-base text-gray-700">
          A budget is all it takes. Kholi ranks every place by how well it fits, and tells you of
          new ones.
        </Text>
      )}
      {paused && (
        <Banner
          tone="neutral"
          icon="pause-circle-outline"
          message="Your search is paused. Saving resumes it."
        />
      )}
      {brief ? (
        <>
          <BudgetRange maxOnly value={draft} errors={errors} onChange={change} />
          <ChooseMany
            label="Type"
            options={TYPE_LABELS}
            value={draft.types}
            onChange={(types) => change({ types })}
          />
          <ActionButton
            variant="link"
            icon="options-outline"
            label="Add move-in date and more"
            onPress={() => setBrief(false)}
            className="-my-2 max-w-full self-start"
          />
        </>
      ) : (
        <FilterFields purpose="search" value={draft} errors={errors} onChange={change} />
      )}
      <ChooseMany
        label="Areas"
        hint="Choose none to search all of west Pune."
        options={LOCALITY_LABELS}
        value={draft.localities}
        onChange={(localities) => change({ localities })}
      />
      <OptIn value={draft} errors={errors} asksGender={!me.gender} onChange={change} />
    </Page>
  )
}
