import { type ReactNode, useState } from 'react'
import { Text, View } from 'react-native'

import { ActionButton } from '@/components/common/ActionButton'
import { ROLE_LABELS } from '@/constants/labels'
import { addresses } from '@/dev/app/addresses'
import { TEST_LOGINS } from '@/dev/testLogins'
import { useAppDispatch, useAppSelector, useOnAction } from '@/hooks/useStore'
import { sessionApi } from '@/store/session/endpoints'
import { openSession } from '@/store/session/lifecycle'
import { sessionOpened } from '@/store/session/slice'
import { failureOf } from '@/utils/failure'
import { toast } from '@/utils/toast'

const { requestCode, verifyCode } = sessionApi.endpoints

async function readInbox(phone: string): Promise<string> {
  const reply = await fetch(`${addresses.smsInboxUrl}/codes/${encodeURIComponent(phone)}`)
  return (await reply.json()).code
}

const stillWorks = (refusal: unknown): boolean => failureOf(refusal).code === 'code-just-sent'

/** A strip under the signed-out app, with the code just sent and the test logins. */
export function SignInHelper(): ReactNode {
  const dispatch = useAppDispatch()
  const signedOut = useAppSelector(({ session }) => session.stage === 'signed-out')
  const [code, setCode] = useState<string | null>(null)
  const [busy, setBusy] = useState(false)

  const showCode = ({ phone }: { phone: string }): void =>
    void readInbox(phone).then(setCode, toast.failure)
  useOnAction(requestCode.matchFulfilled, ({ meta }) => busy || showCode(meta.arg.originalArgs))
  useOnAction(
    requestCode.matchRejected,
    ({ meta, payload }) => !busy && stillWorks(payload) && showCode(meta.arg.originalArgs)
  )
  useOnAction(sessionOpened.match, () => setCode(null))

  async function signIn(phone: string): Promise<void> {
    setBusy(true)
    try {
      const { error } = await dispatch(requestCode.initiate({ phone }))
      if (error && !stillWorks(error)) throw error
      const answer = { phone, code: await readInbox(phone) }
      await dispatch(openSession(await dispatch(verifyCode.initiate(answer)).unwrap()))
    } catch (error) {
      toast.failure(error)
    }
    setBusy(false)
  }

  if (!signedOut) return null
  return (
    <View className="gap-1.5 border-t border-dashed border-gray-400 bg-gray-100 px-5 py-2">
      <Text role="status" className="text-sm text-gray-700">
        {code ? (
          <>
            Preview SMS: your code is{' '}
            <Text selectable className="font-bold">
              {code}
            </Text>
          </>
        ) : (
          'Preview only: sign in as a sample person'
        )}
      </Text>
      <View className="flex-row gap-2">
        {TEST_LOGINS.map(({ phone, role }) => (
          <ActionButton
            key={phone}
            compact
            variant="secondary"
            label={ROLE_LABELS[role].label}
            disabled={busy}
            onPress={() => signIn(phone)}
            className="flex-1"
          />
        ))}
      </View>
    </View>
  )
}
