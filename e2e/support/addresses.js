// With E2E_USE_DEV_STACK set, the flows run against `npm run dev` instead of starting their own servers.
const [defaultAppPort, defaultApiPort] = process.env.E2E_USE_DEV_STACK ? ['8081', '8000'] : ['8181', '8100']
const APP_PORT = process.env.E2E_APP_PORT ?? defaultAppPort
const API_PORT = process.env.E2E_API_PORT ?? defaultApiPort

module.exports = { APP_PORT, API_PORT, APP_URL: `http://127.0.0.1:${APP_PORT}`, API_URL: `http://127.0.0.1:${API_PORT}` }
