import { createObservable } from '../../lib/utils/observable'

class ErrorReply {
  constructor (status, body) {
    Object.assign(this, { status, body })
  }
}

/** A route's reply in the API's error format. */
export function replyError (status, code, fields) {
  return new ErrorReply(status, { code, detail: code, ...fields })
}

export function createDeferred () {
  const deferred = {}
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }))
  return deferred
}

function matchRoute (route, method, pathname) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`)
  const match = pattern.exec(`${method} ${pathname}`)
  return match && { ...match.groups }
}

function createResponse (reply) {
  if (reply === undefined) return new Response(null, { status: 204 })
  if (reply instanceof ErrorReply) return new Response(JSON.stringify(reply.body), { status: reply.status })
  return new Response(JSON.stringify(reply), { status: 200 })
}

/**
 * An in-memory API. `routes` maps patterns such as `'GET /stories/:id'` to a reply, or to a function of
 * `{ params, query, body }` that returns one. A reply of undefined is a 204, and an unknown route is a 404.
 */
export function createFakeServer (initialRoutes = {}) {
  const routes = { ...initialRoutes }
  const requests = []
  const sockets = []
  const connection = createObservable(true)
  const closed = createDeferred()

  async function getReply ({ method, pathname, query, body }) {
    const route = Object.keys(routes).findLast(candidate => matchRoute(candidate, method, pathname))
    if (!route) return replyError(404, 'not_found')
    const handler = routes[route]
    return typeof handler === 'function' ? handler({ params: matchRoute(route, method, pathname), query, body }) : handler
  }

  async function fetch (request) {
    if (!connection.get()) throw new TypeError('Network request failed')
    const aborted = createDeferred()
    request.signal.addEventListener('abort', aborted.resolve)
    const { pathname, searchParams } = new URL(request.url)
    const text = await request.text()
    const received = {
      method: request.method,
      pathname,
      query: Object.fromEntries(searchParams),
      body: text ? JSON.parse(text) : undefined,
      authorization: request.headers.get('Authorization')
    }
    requests.push(received)

    const response = await Promise.race([getReply(received).then(createResponse), aborted.promise, closed.promise])
    if (!(response instanceof Response)) throw new TypeError('Network request aborted')
    return response
  }

  class FakeWebSocket {
    sentMessages = []
    isClosed = false

    constructor (url) {
      this.url = url
      sockets.push(this)
    }

    send (text) { this.sentMessages.push(JSON.parse(text)) }
    close () { this.isClosed = true }
    emit (event) { this.onmessage?.({ data: JSON.stringify(event) }) }
  }

  return {
    fetch,
    WebSocket: FakeWebSocket,
    network: { isOnline: connection.get, subscribe: connection.subscribe },
    requests,
    sockets,
    getRequests: route => requests.flatMap(({ method, pathname, query, body }) => {
      const params = matchRoute(route, method, pathname)
      return params ? [{ params, query, body }] : []
    }),
    setRoutes: newRoutes => { Object.assign(routes, newRoutes) },
    setOnline: async isOnline => connection.set(isOnline),
    /** Fails the requests that are still waiting for a reply. */
    close: () => closed.resolve()
  }
}
