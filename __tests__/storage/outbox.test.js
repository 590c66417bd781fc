import AsyncStorage from '@react-native-async-storage/async-storage'
import { ApiError } from '../../lib/api/errors'
import { createAccountStorage } from '../../lib/storage/accountStorage'
import { loadOutbox } from '../../lib/storage/outbox'
import { createDeferred } from '../support/fakeServer'

const buildEntry = (key, overrides) => ({ key, type: 'position', profileId: 'p1', storyId: 's1', payload: {}, ...overrides })
const getKeys = outbox => outbox.getEntries().map(({ key }) => key)

/** `reply(entry)` throws or waits as the server would. */
async function createOutbox (entries = [], reply = () => {}) {
  const receivedEntries = []
  const onSettled = jest.fn()
  const send = async entry => {
    await reply(entry)
    receivedEntries.push(entry)
  }
  const outbox = await loadOutbox({ storage: createAccountStorage('account'), send, onSettled })
  for (const entry of entries) await outbox.enqueue(entry)
  return { outbox, receivedEntries, onSettled }
}

const failFor = (key, error) => entry => {
  if (entry.key === key) throw error
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('sends stored entries in order after a restart', async () => {
  const entries = ['a', 'b', 'c'].map(key => buildEntry(key))
  await createOutbox(entries)

  const { outbox, receivedEntries } = await createOutbox()
  await outbox.start()

  expect(receivedEntries).toEqual(entries)
})

test('sends an entry once, despite concurrent flushes and a restart', async () => {
  const first = await createOutbox([buildEntry('a')])
  await Promise.all([first.outbox.start(), first.outbox.flush(), first.outbox.flush()])
  const second = await createOutbox()
  await second.outbox.start()

  expect([...first.receivedEntries, ...second.receivedEntries]).toHaveLength(1)
})

test('an entry with the same key supersedes the earlier one at its position', async () => {
  const latest = buildEntry('a', { payload: { nodeIndex: 2 } })
  const { outbox } = await createOutbox([buildEntry('a'), buildEntry('b'), latest])
  expect(outbox.getEntries()).toEqual([latest, buildEntry('b')])
})

test('sends an entry that supersedes the one in flight', async () => {
  const reply = createDeferred()
  const { outbox, receivedEntries } = await createOutbox([buildEntry('a', { payload: 1 })], () => reply.promise)
  const flushed = outbox.start()

  await outbox.enqueue(buildEntry('a', { payload: 2 }))
  reply.resolve()
  await flushed

  expect(receivedEntries.map(({ payload }) => payload)).toEqual([1, 2])
})

test('drops a refused entry and sends the rest', async () => {
  const { outbox, receivedEntries, onSettled } = await createOutbox(
    [buildEntry('a'), buildEntry('b')], failFor('a', new ApiError('session_too_short', { status: 422 }))
  )
  await outbox.start()

  expect(receivedEntries).toEqual([buildEntry('b')])
  expect(getKeys(outbox)).toEqual([])
  expect(onSettled).toHaveBeenCalledWith(buildEntry('a'), { isRefused: true })
})

test.each([
  ['offline', null], ['unauthorized', 401], ['too_many_requests', 429], ['offline', 503], ['server_error', 404]
])('keeps every entry in order after the error %s with status %s', async (code, status) => {
  const { outbox } = await createOutbox([buildEntry('a'), buildEntry('b', { storyId: 's2' })], failFor('a', new ApiError(code, { status })))
  await outbox.start()
  expect(getKeys(outbox)).toEqual(['a', 'b'])
})

test("an internal server error holds back only that story's entries", async () => {
  const { outbox } = await createOutbox(
    [buildEntry('a'), buildEntry('b'), buildEntry('c', { storyId: 's2' })], failFor('a', new ApiError('server_error', { status: 500 }))
  )
  await outbox.start()
  expect(getKeys(outbox)).toEqual(['a', 'b'])
})

test('retries by itself after a failure', async () => {
  const { outbox, receivedEntries } = await createOutbox([buildEntry('a')], jest.fn().mockRejectedValueOnce(new ApiError('offline')))
  await outbox.start()

  await jest.advanceTimersByTimeAsync(1000)

  expect(receivedEntries).toEqual([buildEntry('a')])
})

test('stores an entry again after a failed write to the device', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
  const { outbox } = await createOutbox([buildEntry('a')], failFor('a', new ApiError('offline')))
  await outbox.start()

  expect(getKeys((await createOutbox()).outbox)).toEqual(['a'])
})
