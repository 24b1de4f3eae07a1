import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** A loopback relay to the test's database that can be cut and mended, as a network can. */
export async function cuttableLinkTo(databaseUrl) {
  const target = new URL(databaseUrl)
  const open = new Set<any>()
  let isCut = false
  const relay = createServer((near) => {
    if (isCut) return void near.resetAndDestroy()
    const far = connect(Number(target.port || 5432), target.hostname)
    for (const [from, to] of [
      [near, far],
      [far, near]
    ]) {
      open.add(from.setNoDelay())
      from
        .on('error', () => {})
        .on('close', () => open.delete(from) && to.destroy())
        .pipe(to)
    }
  })
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening')

  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${(relay.address() as any).port}`
  return {
    url: url.href,
    cut() {
      isCut = true
      open.forEach((socket) => socket.destroy())
    },
    mend: () => void (isCut = false)
  }
}
