// Writes the license notices of the app's runtime dependencies to assets/licenses/packages.json.
const fs = require('node:fs')
const path = require('node:path')
const { dependencies } = require('../package.json')

const rootDirectory = path.dirname(require.resolve('../package.json'))

const readLicenseFile = packageDirectory => {
  const fileName = fs.readdirSync(packageDirectory).find(name => /^licen[cs]e(\.md|\.txt)?$/i.test(name))
  return fileName && fs.readFileSync(path.join(packageDirectory, fileName), 'utf8').replaceAll('\r', '').trim()
}

const createNotice = name => {
  const packageDirectory = path.join(rootDirectory, 'node_modules', name)
  const { license, author } = JSON.parse(fs.readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'))
  const text = readLicenseFile(packageDirectory) ?? `This package is distributed under the ${license} license.`
  const authorName = (author?.name ?? author ?? `The ${name} authors`).replace(/\s*[<(].*/, '')
  const copyright = text.match(/^copyright\b.*$/im)?.[0] ?? `Copyright (c) ${authorName}`
  return { id: name, name, license, copyright, text }
}

const notices = Object.keys(dependencies).sort().map(createNotice)
fs.writeFileSync(path.join(rootDirectory, 'assets/licenses/packages.json'), `${JSON.stringify(notices, null, 2)}\n`)
