// Jest loads its modules again for every test file. The app uses a small part of each of these packages.
const lazyPackagesOverride = {
  test: /node_modules[\\/](react-native-reanimated|@react-navigation|@rneui|d3-)/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]]
}

module.exports = api => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? [lazyPackagesOverride] : []
})
