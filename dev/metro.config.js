const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
config.watchFolders = [path.join(__dirname, '..')]
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat()
// A production export inlines the port, and Metro would reuse a result that holds an earlier one.
if (process.env.NODE_ENV === 'production') config.cacheVersion += process.env.EXPO_PUBLIC_API_PORT

module.exports = config
