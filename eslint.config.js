const { defineConfig, globalIgnores } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const globals = require('globals')

const CLIENT_BASICS = ['utils', 'constants', 'assets']

/** What each folder may import, besides itself and domain/. */
const MAY_IMPORT = {
  'index.ts': ['app', 'lib'],
  app: ['components', 'hooks', 'store', ...CLIENT_BASICS],
  components: CLIENT_BASICS,
  hooks: ['store', ...CLIENT_BASICS],
  store: CLIENT_BASICS,
  lib: CLIENT_BASICS,
  utils: CLIENT_BASICS,
  constants: CLIENT_BASICS,
  domain: [],
  server: ['db'],
  db: []
}
const SERVER_SIDE = ['domain', 'server', 'db']
const FOLDERS = [...Object.keys(MAY_IMPORT), 'assets', 'dev', 'test', 'bench']

const zones = Object.entries(MAY_IMPORT).flatMap(([target, allowed]) =>
  FOLDERS.filter((from) => ![target, 'domain', ...allowed].includes(from)).map((from) => ({
    target,
    from,
    except: from === 'lib' && !SERVER_SIDE.includes(target) ? ['./interfaces'] : []
  }))
)

/** Node and Chromium have these, so no test would fail on them. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' }
]

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'bench/out', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...zones, { target: 'dev', from: 'test' }] }
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '{react,react-native}', group: 'external', position: 'before' },
            { pattern: '@/**', group: 'internal' }
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true }
        }
      ],
      // tsc checks these, and each makes ESLint parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error'
    }
  },
  {
    files: ['{app,components,hooks,store,lib,utils,constants,domain}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: 'Hermes does not implement it.' }))
      ]
    }
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } }
])
