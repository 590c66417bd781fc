import { createApiClient } from '../../lib/api/client'
import { createDeferred, createFakeServer, replyError } from '../support/fakeServer'

function createClient (routes, options) {
  const server = createFakeServer(routes)
  return { server, api: createApiClient({ apiUrl: 'http://api.test', fetch: server.fetch, token: 'abc', ...options }) }
}

afterEach(() => jest.useRealTimers())

test('sends the token, path, query and body, and omits a null query value', async () => {
  const { api, server } = createClient({ 'POST /profiles/:id/stories': { id: 's1' } })

  const story = await api.post('/profiles/{profile_id}/stories', { path: { profile_id: 'p1' }, query: { limit: 5, cursor: null }, body: { theme: 'ocean' } })

  expect(story).toEqual({ id: 's1' })
  expect(server.requests).toEqual([
    { method: 'POST', pathname: '/profiles/p1/stories', query: { limit: '5' }, body: { theme: 'ocean' }, authorization: 'Bearer abc' }
  ])
})

test('rejects with the code, status and retry delay of an API error', async () => {
  const { api } = createClient({ 'POST /auth/code': replyError(429, 'email_locked', { retryAfterSeconds: 600 }) })
  await expect(api.post('/auth/code')).rejects.toMatchObject({ code: 'email_locked', status: 429, retryAfterSeconds: 600 })
})

test('reports a network failure as offline', async () => {
  const { api, server } = createClient({})
  server.setOnline(false)
  await expect(api.get('/account')).rejects.toMatchObject({ code: 'offline' })
})

test('reports no answer within 30 s as offline', async () => {
  jest.useFakeTimers()
  const { api } = createClient({ 'GET /account': () => createDeferred().promise })
  const handleError = jest.fn()
  api.get('/account').catch(handleError)

  await jest.advanceTimersByTimeAsync(29_999)
  expect(handleError).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }))
})

test.each([
  ['an unreachable generator', 503, '{"code":"generator_unavailable"}', 'offline'],
  ['a failed generation', 502, '{"code":"generation_failed"}', 'generation_failed'],
  ['a gateway page', 502, '<html>', 'offline'],
  ['a captive portal', 200, '<html>', 'offline'],
  ['an uncoded server error', 500, 'Internal Server Error', 'server_error']
])('maps %s to its code', async (_, status, body, code) => {
  const { api } = createClient({}, { fetch: async () => new Response(body, { status }) })
  await expect(api.get('/account')).rejects.toMatchObject({ code })
})

test("does not end the session on a proxy's 401", async () => {
  const onUnauthorized = jest.fn()
  const { api } = createClient({}, { onUnauthorized, fetch: async () => new Response('<html>', { status: 401 }) })

  await expect(api.get('/account')).rejects.toMatchObject({ code: 'server_error' })
  expect(onUnauthorized).not.toHaveBeenCalled()
})
