import path from 'node:path'

import { exitWith, runExpo } from '@/dev/runExpo'
import { serveSmsInbox } from '@/dev/server/smsInbox'
import { apiPort, appPort, startDevServer } from '@/dev/server/start'
import { TEST_LOGINS } from '@/dev/testLogins'
import { formatPhone } from '@/domain/phone'

async function preview(): Promise<void> {
  const codes = new Map<string, string>()
  const server = await startDevServer('127.0.0.1', codes)
  const inbox = await serveSmsInbox(codes, apiPort() + 1)

  console.log(`\nKholi: open http://localhost:${appPort()}  (API at ${server.url})`)
  console.log('The first page takes a minute to build. Each browser tab is its own phone.')
  console.log('Test logins, one tap each on the welcome screen:')
  for (const { role, name, phone } of TEST_LOGINS) {
    console.log(`  ${role.padEnd(7)} ${formatPhone(phone)}  ${name}`)
  }
  console.log()

  runExpo(path.join(__dirname, 'app'), ['--web', '--localhost', '--port', String(appPort())], {
    BROWSER: 'none',
    EXPO_PUBLIC_API_URL: server.url,
    EXPO_PUBLIC_SMS_INBOX_URL: inbox.url
  })
}

preview().catch(exitWith)
