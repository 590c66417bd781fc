import { connectLiveUpdates } from '../../lib/api/liveUpdates'
import { queryKeys } from '../../lib/api/queryKeys'
import { createFakeServer } from '../support/fakeServer'

function connect () {
  const { WebSocket, sockets } = createFakeServer()
  const handlers = { onChange: jest.fn(), onReconnect: jest.fn() }
  const disconnect = connectLiveUpdates({ apiUrl: 'https://api.test/', WebSocket, token: 'secret', ...handlers })
  return { sockets, disconnect, ...handlers }
}

function measureReconnectDelay (socket) {
  const closedAt = Date.now()
  socket.onclose({ code: 1006 })
  jest.advanceTimersToNextTimer()
  return Date.now() - closedAt
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  jest.useRealTimers()
  jest.spyOn(Math, 'random').mockRestore()
})

test('sends the token in the first message and not in the URL', () => {
  const { sockets: [socket] } = connect()
  socket.onopen()
  expect(socket).toMatchObject({ url: 'wss://api.test/events', sentMessages: [{ token: 'secret' }] })
})

test('names the queries that an event makes stale', () => {
  const { sockets, onChange } = connect()
  sockets[0].emit({ type: 'story_ready', id: 's1' })
  expect(onChange).toHaveBeenCalledWith([queryKeys.story('s1'), queryKeys.stories()])
})

test('ignores unknown and malformed messages', () => {
  const { sockets, onChange } = connect()
  sockets[0].emit({ type: 'added_later' })
  sockets[0].onmessage({ data: '<html>' })
  expect(onChange).not.toHaveBeenCalled()
})

test('doubles the delay between attempts, up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1)
  const { sockets } = connect()

  const delays = Array.from({ length: 8 }, () => measureReconnectDelay(sockets.at(-1)))

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000])
})

test.each([[0, 8000], [60_000, 1000]])('after connections that last %i ms, the fourth delay is %i ms', (durationMs, expectedDelay) => {
  jest.spyOn(Math, 'random').mockReturnValue(1)
  const { sockets } = connect()

  const delays = Array.from({ length: 4 }, () => {
    sockets.at(-1).emit({ type: 'ready' })
    jest.advanceTimersByTime(durationMs)
    return measureReconnectDelay(sockets.at(-1))
  })

  expect(delays.at(-1)).toBe(expectedDelay)
})

test('reports a gap after a reconnection, but not after the first connection', () => {
  const { sockets, onReconnect } = connect()
  sockets[0].emit({ type: 'ready' })
  expect(onReconnect).not.toHaveBeenCalled()

  sockets[0].onclose({ code: 1012 })
  jest.advanceTimersToNextTimer()
  sockets[1].emit({ type: 'ready' })

  expect(onReconnect).toHaveBeenCalledTimes(1)
})

test('checks the account over HTTP when the socket rejects the token', () => {
  const { sockets, onChange } = connect()
  sockets[0].onclose({ code: 4401 })
  expect(onChange).toHaveBeenCalledWith([queryKeys.account])
})

test('does not reconnect after it is disconnected', () => {
  const { sockets, disconnect } = connect()
  sockets[0].onclose({ code: 1006 })
  disconnect()
  jest.advanceTimersByTime(60_000)
  expect(sockets).toHaveLength(1)
})
