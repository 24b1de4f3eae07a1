import type { ReactNode } from 'react'

import { ListRow } from '@/components/common/ListRow'
import { useDataExport } from '@/hooks/account/useDataExport'

export function ExportRow(): ReactNode {
  const { exportData, exporting } = useDataExport()
  return (
    <ListRow
      icon="download-outline"
      label="Export my data"
      detail={exporting ? 'Preparing your file…' : 'A copy of it all, in one file'}
      trailing={null}
      onPress={exportData}
    />
  )
}
