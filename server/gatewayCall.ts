import pTimeout from 'p-timeout'

const PATIENCE_MS = 10_000

/**
 * Calls the operator's gateway, for a limited time. A vendor's error may quote the number or the
 * code, so only its kind travels on to the log and the job queue.
 */
export async function callGateway(name: string, call: () => Promise<void> | void): Promise<void> {
  try {
    await pTimeout(Promise.resolve(call()), { milliseconds: PATIENCE_MS })
  } catch (error) {
    throw new Error(`The gateway's ${name} failed with ${(error as Error | undefined)?.name}`)
  }
}
