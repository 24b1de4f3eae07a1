// Builds the server and the iOS and Android bundles, and checks what went into them.
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { EXPO_CLI, EXPO_OFFLINE } from '@/dev/runExpo'
import { TEST_LOGINS } from '@/dev/testLogins'

const PHONE_OUTPUT = '.data/release'
const TOOLING = /^[./]*(dev|test|bench)\/|node_modules\/(leaflet|react-native-web)\//

function node(...args) {
  const env = { ...process.env, ...EXPO_OFFLINE, EXPO_PUBLIC_API_URL: 'https://kholi.example' }
  execFileSync(process.execPath, args, { env, stdio: ['ignore', 'ignore', 'inherit'] })
}

function inspect(folder, mustHold) {
  const maps = readdirSync(folder).filter((name) => name.endsWith('.map'))
  assert.ok(maps.length, `${folder} holds no bundle`)
  for (const map of maps) {
    const file = path.join(folder, map.replace(/\.map$/, ''))
    const bundle = readFileSync(file)
    const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'))
    assert.deepEqual(
      sources.filter((source) => TOOLING.test(source)),
      [],
      `${file} holds tooling`
    )
    for (const part of mustHold) {
      assert.ok(
        sources.some((source) => new RegExp(`^[./]*${part}`).test(source)),
        `${file} lacks ${part}`
      )
    }
    for (const { phone } of TEST_LOGINS)
      assert.ok(!bundle.includes(phone), `${file} holds a test login`)
    const megabytes = (bundle.length / 1e6).toFixed(2)
    console.log(`${file}: ${megabytes} MB from ${sources.length} files, none from dev/ or test/`)
  }
}

node('server/bundle.mjs')
inspect('dist', ['server/runtime.ts'])

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
node(
  EXPO_CLI,
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--output-dir',
  PHONE_OUTPUT,
  ...bytecode
)
for (const platform of ['ios', 'android']) {
  inspect(path.join(PHONE_OUTPUT, '_expo/static/js', platform), [
    'index.ts',
    'node_modules/react-native-maps/',
    'node_modules/expo-secure-store/'
  ])
}
