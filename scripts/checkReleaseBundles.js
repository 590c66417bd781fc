// Exports the Android and iOS release bundles, and fails if one holds a dev module or exceeds the size budget.
const { execSync } = require('node:child_process')
const fs = require('node:fs')
const path = require('node:path')
const { devDependencies } = require('../package.json')

const OUTPUT_DIRECTORY = path.join('dist', 'release')
const MAX_BUNDLE_BYTES = 5_500_000
// Metro's virtual modules start with NUL.
const RELEASE_SOURCE_PREFIXES = ['/index.js', '/lib/', '/assets/', '/modules/', '/node_modules/', '\0']
const DEV_PACKAGE_PREFIXES = Object.keys(devDependencies).map(name => `/node_modules/${name}/`)

const hasPrefix = (source, prefixes) => prefixes.some(prefix => source.startsWith(prefix))
const isDevSource = source => !hasPrefix(source, RELEASE_SOURCE_PREFIXES) || hasPrefix(source, DEV_PACKAGE_PREFIXES)
const readJson = relativePath => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'))

execSync(`expo export -p android -p ios --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' }
})

const { fileMetadata } = readJson('metadata.json')
for (const platform of ['android', 'ios']) {
  const { bundle } = fileMetadata[platform]
  const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle))
  const { sources } = readJson(`${bundle}.map`)
  const devSources = sources.filter(isDevSource)

  if (!sources.includes('/lib/App.js')) throw new Error(`the ${platform} source map does not list /lib/App.js`)
  if (devSources.length > 0) throw new Error(`the ${platform} bundle holds dev modules: ${devSources.join(', ')}`)
  if (size > MAX_BUNDLE_BYTES) throw new Error(`the ${platform} bundle has ${size} bytes, more than ${MAX_BUNDLE_BYTES}`)
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, no dev module`)
}
