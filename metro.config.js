// Bundles the release entry. `npm run dev` uses dev/metro.config.js.
const { getDefaultConfig } = require('expo/metro-config')

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!/^https:\/\/\S+$/.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be the API's https:// address, got ${JSON.stringify(apiUrl)}. To develop, use npm run dev.`)
}

const config = getDefaultConfig(__dirname)
// The address is inlined when index.js is transformed, and Metro would reuse a result that holds an earlier one.
config.cacheVersion += apiUrl

module.exports = config
