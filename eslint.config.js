const fs = require('node:fs')
const path = require('node:path')
const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')
const neostandard = require('neostandard')

const JEST_GLOBALS = ['afterAll', 'afterEach', 'beforeAll', 'beforeEach', 'describe', 'expect', 'it', 'jest', 'test']

// neostandard applies its JSX rules to .js files only when `ignores` is cleared.
const standardConfig = neostandard().map(config => config.name?.endsWith('/jsx') ? { ...config, ignores: [] } : config)

const screenZones = fs.readdirSync(path.join(__dirname, 'lib/screens')).map(name => ({
  target: `lib/screens/${name}`,
  from: 'lib/screens',
  except: [name],
  message: 'Move code that two screens share to lib/components or lib/hooks.'
}))

const dependencyZones = [
  { target: ['lib', 'modules', 'index.js'], from: ['dev', '__tests__', 'e2e'], message: 'Release code receives stand-ins as services.' },
  { target: ['lib/screens', 'lib/components'], from: 'lib/api', except: ['index.js'], message: 'Use the hooks that lib/api exports.' },
  { target: ['lib/screens', 'lib/components'], from: ['lib/storage', 'modules'], message: 'Use a hook.' },
  { target: ['lib/api', 'lib/components', 'lib/hooks', 'lib/services', 'lib/session', 'lib/storage'], from: 'lib/screens' },
  ...screenZones
]

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', '**/dist', '**/.expo', 'coverage', 'test-results', 'playwright-report', 'lib/api/schema.d.ts']),
  expoConfig,
  standardConfig,
  {
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: dependencyZones }],
      'no-restricted-syntax': ['error', {
        selector: "BinaryExpression[left.object.name='Platform'][right.value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
        message: 'Pass platform differences in as services from the entry.'
      }]
    }
  },
  {
    files: ['lib/screens/**', 'lib/components/**'],
    rules: {
      'no-restricted-imports': ['error', '@react-native-async-storage/async-storage', 'expo-secure-store', 'openapi-fetch'],
      'no-restricted-globals': ['error', 'fetch', 'localStorage', 'document']
    }
  },
  {
    files: ['__tests__/**', 'benchmarks/**'],
    languageOptions: { globals: Object.fromEntries(JEST_GLOBALS.map(name => [name, 'readonly'])) }
  }
])
