// With E2E_USE_DEV_STACK set, the flows run against `npm run dev` instead of starting their own servers.
const [defaultAppPort, defaultApiPort] = process.env.E2E_USE_DEV_STACK ? ['8081', '8000'] : ['8181', '8100']
const { E2E_APP_PORT: APP_PORT = defaultAppPort, E2E_API_PORT: API_PORT = defaultApiPort } = process.env

module.exports = { APP_PORT, API_PORT, APP_URL: `http://127.0.0.1:${APP_PORT}`, API_URL: `http://127.0.0.1:${API_PORT}` }
