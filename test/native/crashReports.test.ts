import { NativeModules } from 'react-native'

import { expect, jest, test } from '@jest/globals'

const SECRETS = ['9123456780', 'a-session-token', '18.598123', 'under the tulsi pot']
const [phone, token, pin, text] = SECRETS
const everything = SECRETS.join(' ')
const config = { apiUrl: 'https://kholi.test', version: '1.0.0' }

/** Sentry's native half, which knows things of its own and would do the sending. */
const native = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64: string) => true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  fetchNativeRelease: async () => ({ id: 'app.kholi', version: '1.0.0', build: '7' }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({
    user: { id: phone },
    contexts: { device: { name: `Phone of ${phone}`, model: 'Sample 5G' } },
    breadcrumbs: [{ category: 'http', data: { url: `https://kholi.test/g/${token}?near=${pin}` } }]
  })
}
NativeModules.RNSentry = native
// Sentry looks for its native half as it loads.
const Sentry = jest.requireActual<any>('@sentry/react-native')
const { createCrashReporter } = jest.requireActual<any>('@/lib/crash/sentry')

async function envelopesSent() {
  await jest.advanceTimersByTimeAsync(1_000)
  return native.captureEnvelope.mock.calls.map(([sent]) => Buffer.from(sent, 'base64').toString())
}

test('without a DSN nothing starts and nothing is sent', async () => {
  createCrashReporter(config).report(new Error('A fault'))
  expect(await envelopesSent()).toEqual([])
  expect(native.initNativeSdk).not.toHaveBeenCalled()
})

test('an event says where the code broke, and holds no number, token, pin or message', async () => {
  // As in a release on Hermes. Otherwise Sentry calls Metro and replaces Promise.
  const HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() }
  Object.assign(globalThis, { __DEV__: false, HermesInternal })
  const crashes = createCrashReporter({ ...config, sentryDsn: 'https://key@sentry.test/1' })

  Sentry.addBreadcrumb({ category: 'console', message: everything })
  const cause = new SyntaxError(`JSON Parse error:\n${text}@${phone}\n at ${token} (${pin}:1:2)`)
  crashes.report(Object.assign(new Error(everything, { cause }), { config: { token } }))
  crashes.report({ code: 'blocked', [token]: phone, message: text })
  crashes.report(everything)
  Sentry.captureMessage(everything, { extra: { pin }, tags: { phone }, user: { id: phone } })
  crashes.report(new TypeError("Cannot read property 'rent' of undefined"))

  const envelopes = await envelopesSent()
  expect(envelopes).toHaveLength(5)
  expect(SECRETS.filter((secret) => envelopes.join().includes(secret))).toEqual([])
  expect(native.addBreadcrumb).not.toHaveBeenCalled()
  expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false
  })

  const useful = envelopes.find((envelope) => envelope.includes('TypeError'))
  const { release, contexts, exception } = JSON.parse(useful.split('\n')[2])
  expect([release, contexts.device.model]).toEqual(['app.kholi@1.0.0+7', 'Sample 5G'])
  expect(exception.values[0].value).toBe("Cannot read property 'rent' of undefined")
  expect(exception.values[0].stacktrace.frames.length).toBeGreaterThan(0)
})
