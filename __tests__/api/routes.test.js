import { readdirSync, readFileSync } from 'node:fs'
import { paths } from '../../server/openapi.json'

const API_CALL_PATTERN = /api\.(get|post|put|patch|delete)\('([^']+)'/g

test('every route that the app calls is in the OpenAPI document', () => {
  const calls = readdirSync('lib', { recursive: true })
    .filter(file => file.endsWith('.js'))
    .flatMap(file => [...readFileSync(`lib/${file}`, 'utf8').matchAll(API_CALL_PATTERN)])

  expect(calls.length).toBeGreaterThan(0)
  expect(calls.filter(([, method, route]) => !paths[route]?.[method]).map(([call]) => call)).toEqual([])
})
