import { fork } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { pathToFileURL } from 'node:url'

import { createScratchDatabase } from '@/dev/scratchDatabase'
import { peopleAt } from '@/test/support/people'
import { TEST_SECRET } from '@/test/support/world'

/** Runs a release entry (`start` or `daily`) from source, with only these variables set. */
export function forkEntry(entry, variables) {
  return fork(path.resolve(`server/entries/${entry}.ts`), {
    execArgv: ['--import', pathToFileURL(require.resolve('tsx')).href],
    // Away from the project's root, so that its .env is not read.
    cwd: __dirname,
    env: { TSX_TSCONFIG_PATH: path.resolve('tsconfig.json'), ...variables },
    silent: true
  })
}

/** One database and photo folder, on which tests start and kill real server processes. */
export async function startDeployment({ migrated = true } = {}) {
  const database = await createScratchDatabase(
    migrated ? process.env.KHOLI_TEST_TEMPLATE : undefined
  )
  const variables = {
    DATABASE_URL: database.url,
    APP_SECRET: TEST_SECRET,
    PUBLIC_URL: 'https://kholi.example',
    PHOTO_DIR: await mkdtemp(path.join(tmpdir(), 'kholi-photos-')),
    GATEWAYS_MODULE: path.join(__dirname, 'reportingGateways.mjs')
  }
  const [codes, pushes, logLines, started] = [new Map(), [], [], []]

  function launch(entry, overrides = {}) {
    const child = forkEntry(entry, { ...variables, ...overrides })
    const exited = once(child, 'close').then(([code]) => code)
    child.on('message', ({ id, sms, push }: any) => {
      if (sms) codes.set(sms.phone, sms.code)
      if (push) pushes.push(push)
      child.send(id, () => {})
    })
    const lines = createInterface(child.stdout).on('line', (line) => logLines.push(line))
    createInterface(child.stderr).on('line', (line) => logLines.push(line))
    /** Signals the process, and gives its exit code. */
    const kill = (signal: NodeJS.Signals = 'SIGKILL') => {
      child.kill(signal)
      return exited
    }
    started.push(kill)
    return { lines, exited, kill }
  }

  /** Starts a server. Pass an earlier one's `{PORT}` to restart it at the same address. */
  async function startProcess(overrides = {}) {
    const { lines, exited, kill } = launch('start', { PORT: '0', ...overrides })
    const url = await new Promise<string>((resolve, reject) => {
      lines.on('line', (line) => {
        const [, address] = /listening at (http:[^"]+)/.exec(line) ?? []
        if (address) resolve(address)
      })
      void exited.then(() => reject(new Error(logLines.slice(-20).join('\n'))))
    })
    const people = peopleAt(url, (phone) => codes.get(phone))
    started.push(people.hangUp)
    return { ...people, url, PORT: new URL(url).port, kill }
  }

  return {
    database,
    variables,
    pushes,
    logLines,
    startProcess,
    runDailyCommand: () => launch('daily').exited,
    async close() {
      await Promise.all(started.map((stop) => stop()))
      await Promise.all([database.drop(), rm(variables.PHOTO_DIR, { recursive: true })])
    }
  }
}
