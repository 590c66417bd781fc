// `npm run dev`: prepares the dev database, then runs the API, the worker and Expo until one of them exits.
const { spawnSync } = require('node:child_process')
const { concurrently } = require('concurrently')
const { PYTHON_PATH, SERVER_DIRECTORY, requireVirtualEnvironment } = require('../scripts/serverEnvironment')

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000'

requireVirtualEnvironment()

const preparation = spawnSync(PYTHON_PATH, ['-m', 'dev.prepare'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' })
if (preparation.status !== 0) process.exit(1)

const { result } = concurrently([
  // Every interface is bound, so that a phone on the same network reaches the API.
  { command: `.venv/bin/python -m uvicorn dev.main:app --host 0.0.0.0 --port ${API_PORT} --reload --reload-dir storytrail --reload-dir dev`, cwd: SERVER_DIRECTORY },
  { command: '.venv/bin/python -m dev.worker', cwd: SERVER_DIRECTORY },
  { command: ['expo start dev', ...process.argv.slice(2)].join(' '), env: { EXPO_OFFLINE: '1' } }
], {
  // Raw output leaves the terminal to Expo, which needs it for its QR code and key commands.
  raw: true,
  killOthersOn: ['success', 'failure'],
  successCondition: 'first'
})

result.catch(() => { process.exitCode = 1 })
