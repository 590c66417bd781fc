const { execSync } = require('node:child_process')
const { defineConfig } = require('@playwright/test')
const { API_PORT, API_URL, APP_PORT, APP_URL } = require('./e2e/support/addresses')
const { SERVER_DIRECTORY } = require('./scripts/serverEnvironment')

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 }
}

const CAPTURE_VARIANTS = {
  en: { language: 'en-US', locale: 'en-US' },
  de: { language: 'de', locale: 'de-DE' },
  dyslexic: { language: 'en-US', locale: 'en-US', profileDefaults: { font: 'dyslexic', textSize: 'xl' } }
}

const captureProjects = Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
  Object.entries(CAPTURE_VARIANTS).map(([variant, options]) => ({
    name: `capture-${size}-${variant}`,
    testDir: 'e2e/captures',
    use: { viewport, deviceScaleFactor: size === 'tablet' ? 1 : 2, ...options }
  }))
)

const webServer = [
  {
    command: `.venv/bin/python -m dev.temporary_stack --port ${API_PORT}`,
    cwd: SERVER_DIRECTORY,
    url: `${API_URL}/ready`,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 }
  },
  {
    // A development build, so that React's warnings fail a flow.
    command: `expo export --dev --no-minify -p web --output-dir dist/e2e dev && server/.venv/bin/python -m http.server ${APP_PORT} -b 127.0.0.1 -d dev/dist/e2e`,
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: API_PORT },
    url: APP_URL,
    stderr: 'ignore',
    timeout: 300_000
  }
]

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim() }
  },
  projects: [{ name: 'flows', testDir: 'e2e/flows' }, ...captureProjects],
  webServer: process.env.E2E_USE_DEV_STACK ? [] : webServer
})
