const fs = require('node:fs')
const path = require('node:path')

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server')
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python')

/** Exits with the command that creates the server's virtual environment if it is missing. */
function requireVirtualEnvironment () {
  if (fs.existsSync(PYTHON_PATH)) return
  console.error('server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt')
  process.exit(1)
}

module.exports = { PYTHON_PATH, SERVER_DIRECTORY, requireVirtualEnvironment }

if (require.main === module) requireVirtualEnvironment()
