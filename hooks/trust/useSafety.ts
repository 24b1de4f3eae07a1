import { useNavigation } from '@react-navigation/native'

import { useConfirm } from '@/hooks/useConfirm'
import { useSetBlockedMutation } from '@/store/trust/trustApi'
import { toast } from '@/utils/toast'

export type ReportSubject = ReactNavigation.RootParamList['Report']
type Person = { userId: string; name: string }

type Safety = {
  /** These two ask first, and give whether it was done. */
  block: (person: Person) => Promise<boolean>
  unblock: (person: Person) => Promise<boolean>
  report: (subject: ReportSubject) => void
}

const BLOCK = {
  blocked: true,
  verb: 'Block',
  message:
    'Neither of you will be able to message the other, or see the other’s listings or number. They get no notification. You can undo this under Profile.'
}

const UNBLOCK = {
  blocked: false,
  verb: 'Unblock',
  message:
    'They will be able to message you and see your listings again, and your number if you had exchanged numbers.'
}

export function useSafety(): Safety {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const [setBlocked] = useSetBlockedMutation()

  const afterAsking =
    ({ blocked, verb, message }: typeof BLOCK) =>
    async ({ userId, name }: Person): Promise<boolean> => {
      const title = `${verb} ${name}?`
      if (!(await confirm({ title, message, confirmLabel: verb, destructive: blocked }))) {
        return false
      }
      const { error } = await setBlocked({ userId, blocked })
      if (error) toast.failure(error)
      else toast.success(`${verb}ed ${name}`)
      return !error
    }

  return {
    block: afterAsking(BLOCK),
    unblock: afterAsking(UNBLOCK),
    report: (subject) => navigation.navigate('Report', subject)
  }
}
