import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryObserver } from '@tanstack/react-query'
import { createQueryClient } from '../../lib/api/queryClient'
import { queryKeys } from '../../lib/api/queryKeys'
import { createAccountStorage } from '../../lib/storage/accountStorage'
import { loadPersistentCache } from '../../lib/storage/persistentCache'
import { buildNode, buildStory } from '../support/factories'

const ANDROID_STORE_BYTES = 6 * 1024 * 1024
const LONG_NODES = Array.from({ length: 12 }, (_, index) => buildNode({ index, text: 'Größe läuft. '.repeat(125) }))
const LONG_STORY_SIZE = JSON.stringify(buildStory({ nodes: LONG_NODES })).length

const buildLongStory = (id, overrides) => buildStory({ id, nodes: LONG_NODES, completedAt: '2025-03-04T09:00:00Z', ...overrides })
const getStorageKey = storyId => `storytrail/account/cache/story/${storyId}`

async function loadCache (options) {
  const queryClient = createQueryClient()
  await loadPersistentCache({ storage: createAccountStorage('account'), queryClient, hasUnsentWrites: () => false, ...options })
  return queryClient
}

async function saveStories (queryClient, stories) {
  for (const story of stories) {
    queryClient.setQueryData(queryKeys.story(story.id), story)
    await jest.advanceTimersByTimeAsync(1)
  }
}

async function getStoryIdsAfterRestart () {
  return (await loadCache()).getQueriesData({ queryKey: queryKeys.story() }).map(([, story]) => story.id).sort()
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('stores one key per story', async () => {
  await saveStories(await loadCache(), [buildStory({ id: 'a' }), buildStory({ id: 'b' })])
  expect(await AsyncStorage.getAllKeys()).toEqual([getStorageKey('a'), getStorageKey('b')])
})

test('restores a story as stale, so that it is shown and refetched', async () => {
  const story = buildStory()
  await saveStories(await loadCache(), [story])

  expect((await loadCache()).getQueryState(queryKeys.story(story.id))).toMatchObject({ data: story, dataUpdatedAt: 0 })
})

test('does not store export links', async () => {
  (await loadCache()).setQueryData(queryKeys.exports, [{ url: 'https://files.test/archive.zip' }])
  await jest.advanceTimersByTimeAsync(1)
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test("500 long stories stay within Android's store, and the unfinished, open and unsent ones survive", async () => {
  const queryClient = await loadCache({ hasUnsentWrites: storyId => storyId === 'unsent' })
  await saveStories(queryClient, [buildLongStory('unfinished', { completedAt: null }), buildLongStory('open'), buildLongStory('unsent')])
  new QueryObserver(queryClient, { queryKey: queryKeys.story('open'), enabled: false }).subscribe(() => {})

  await saveStories(queryClient, Array.from({ length: 497 }, (_, index) => buildLongStory(`finished-${index}`)))

  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(Buffer.byteLength(pairs.flat().join(''))).toBeLessThan(ANDROID_STORE_BYTES * 0.6)
  const storyIds = await getStoryIdsAfterRestart()
  expect(storyIds).toEqual(expect.arrayContaining(['unfinished', 'open', 'unsent', 'finished-496']))
  expect(storyIds).not.toContain('finished-0')
})

test('evicts the oldest finished story across a restart', async () => {
  const maxSize = LONG_STORY_SIZE * 2.5
  await saveStories(await loadCache({ maxSize }), [buildLongStory('b'), buildLongStory('a')])
  await saveStories(await loadCache({ maxSize }), [buildLongStory('c')])

  expect(await getStoryIdsAfterRestart()).toEqual(['a', 'c'])
})

test('a failed write evicts an old story and is repeated', async () => {
  const queryClient = await loadCache()
  await saveStories(queryClient, [buildLongStory('a'), buildLongStory('b')])
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))

  await saveStories(queryClient, [buildLongStory('c')])

  expect(await getStoryIdsAfterRestart()).toEqual(['b', 'c'])
})

test.each([
  ['a corrupt entry', '{"version":1,"da'],
  ['an entry of another version', JSON.stringify({ version: 0, queryKey: ['story', 'b'], data: { id: 'b' } })]
])('discards %s and keeps the others', async (_, json) => {
  await saveStories(await loadCache(), [buildStory({ id: 'a' })])
  await AsyncStorage.setItem(getStorageKey('b'), json)

  expect(await getStoryIdsAfterRestart()).toEqual(['a'])
  expect(await AsyncStorage.getItem(getStorageKey('b'))).toBeNull()
})
