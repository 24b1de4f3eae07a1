import type { ReactNode } from 'react'

import { ActionButton } from '@/components/common/ActionButton'
import { Avatar } from '@/components/common/Avatar'
import { ListRow } from '@/components/common/ListRow'
import { Page } from '@/components/common/Page'
import { PagedList } from '@/components/common/PagedList'
import { EmptyState } from '@/components/common/States'
import { useSafety } from '@/hooks/trust/useSafety'
import { usePaged } from '@/hooks/usePaged'
import { useBlockedPeopleInfiniteQuery } from '@/store/trust/trustApi'
import { formatAgo } from '@/utils/dates'

export function BlockedScreen(): ReactNode {
  const list = usePaged(useBlockedPeopleInfiniteQuery())
  const { unblock } = useSafety()
  return (
    <Page title="Blocked people">
      <PagedList
        list={list}
        gap={0}
        keyOf={({ userId }) => userId}
        renderItem={(person) => (
          <ListRow
            leading={<Avatar name={person.name} size={44} />}
            label={person.name}
            detail={`Blocked ${formatAgo(person.createdAt)}`}
            trailing={
              <ActionButton
                compact
                variant="secondary"
                label="Unblock"
                aria-label={`Unblock ${person.name}`}
                onPress={() => unblock(person)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="You have blocked nobody"
            message="If someone bothers you, block them from their chat, listing or flatmate card."
          />
        }
      />
    </Page>
  )
}
