import { type ReactNode, useState } from 'react'

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useNavigation } from '@react-navigation/native'

import { FlatmatesPane } from '@/app/flatmates/FlatmatesPane'
import { PlacesPane } from '@/app/matching/PlacesPane'
import type { TabParams } from '@/app/navigation/routes'
import { IconButton } from '@/components/common/IconButton'
import { Page } from '@/components/common/Page'
import { Segments } from '@/components/common/Segments'
import { useMyGroups } from '@/hooks/flatmates/useMyGroups'
import type { OptInDraft } from '@/hooks/flatmates/useOptInForm'
import { matchesApi } from '@/store/matching/matchesApi'

const PANES = { places: { label: 'Places' }, flatmates: { label: 'Flatmates' } }

type Props = BottomTabScreenProps<TabParams, 'Matches'>

export function MatchesScreen({ route, navigation }: Props): ReactNode {
  const { navigate } = useNavigation()
  const selectedPane = route.params?.pane ?? 'places'
  const { data: news } = matchesApi.useMatchNewsQuery()
  const { waiting } = useMyGroups()
  const [changes, setChanges] = useState<OptInDraft['changes']>({})
  return (
    <Page
      title="Matches"
      actions={
        <IconButton
          icon="heart-outline"
          label="Open saved places"
          onPress={() => navigate('Saved')}
        />
      }>
      <Segments
        label="Kind of match"
        options={PANES}
        value={selectedPane}
        onChange={(pane) => navigation.setParams({ pane })}
        counts={{ places: news?.places, flatmates: waiting }}
        className="mx-5 mb-3"
      />
      {selectedPane === 'places' ? (
        <PlacesPane />
      ) : (
        <FlatmatesPane optInDraft={{ changes, setChanges }} />
      )}
    </Page>
  )
}
