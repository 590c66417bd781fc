// Packages that publish untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native', '@react-native', 'expo', '@expo', '@react-navigation', 'standard-navigation', '@rneui', 'd3-', 'internmap'
]

function createProject (platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/__tests__', '<rootDir>/lib'],
    testMatch: ['<rootDir>/__tests__/**/*.test.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/.+/lib/commonjs/.+\\.js$'
    ],
    // StatusBar keeps an immediate across tests, and Node hangs when its clearImmediate receives a fake one.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js']
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The default is one fewer than the cores, which leaves one of two cores idle.
  maxWorkers: 2,
  testTimeout: 60_000
}
