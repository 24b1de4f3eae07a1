import { useServices } from '@/hooks/useServices'
import { useExportDataMutation } from '@/store/account/accountApi'
import { today } from '@/utils/dates'
import { toast } from '@/utils/toast'

export function useDataExport(): { exportData: () => Promise<void>; exporting: boolean } {
  const { sharing } = useServices()
  const [fetchExport, { isLoading, reset }] = useExportDataMutation()

  async function exportData(): Promise<void> {
    if (isLoading) return
    try {
      const text = JSON.stringify(await fetchExport().unwrap(), null, 2)
      const name = `kholi-data-${today()}.json`
      const kept = await sharing.shareFile({ name, type: 'application/json', text })
      if (kept) toast.success('Your data is exported', { detail: name })
    } catch (error) {
      toast.failure(error)
    }
    reset()
  }

  return { exportData, exporting: isLoading }
}
