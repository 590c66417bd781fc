import { invalidateKeys } from './queryClient'
import { queryKeys } from './queryKeys'

function summarizeStory ({ nodes, practiceWords, quiz, sessions, heroName, ...summary }) {
  return { ...summary, currentSpriteId: nodes[summary.currentNodeIndex]?.spriteId ?? summary.currentSpriteId }
}

/** Updates cached data but not its age, since a local change says nothing about changes on other devices. */
function patchQueryData (queryClient, queryKey, update) {
  const state = queryClient.getQueryState(queryKey)
  return state?.data && queryClient.setQueryData(queryKey, update, { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt })
}

function updateLibraryPages (queryClient, profileId, updateItems) {
  const queryKey = queryKeys.stories(profileId, 'library')
  patchQueryData(queryClient, queryKey, library => ({
    ...library,
    pages: library.pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) }))
  }))
  // A refetch in progress may hold pages that were read before this change.
  if (queryClient.isFetching({ queryKey })) queryClient.cancelQueries({ queryKey }).then(() => invalidateKeys(queryClient, queryKey))
}

/** Puts the summary of `story` in its profile's cached Library, which is sorted when read. */
export function putStoryInLibrary (queryClient, story) {
  updateLibraryPages(queryClient, story.profileId, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== story.id)
    return pageIndex === 0 ? [summarizeStory(story), ...otherItems] : otherItems
  })
}

/** Applies `update` to the cached story and its Library summary, or to the summary alone if the story is not cached. */
export function updateCachedStory (queryClient, { profileId, storyId }, update) {
  const story = patchQueryData(queryClient, queryKeys.story(storyId), update)
  if (story) putStoryInLibrary(queryClient, story)
  else updateLibraryPages(queryClient, profileId, items => items.map(item => item.id === storyId ? update(item) : item))
}

/** Returns `story` with the response of a node request added. */
export function addNode (story, { storyTitle, practiceWords, ...node }, choiceId) {
  const nodes = [...story.nodes]
  nodes[node.index] = node
  if (node.index > 0) nodes[node.index - 1] = { ...nodes[node.index - 1], chosenChoiceId: choiceId }

  return {
    ...story,
    nodes,
    practiceWords,
    title: storyTitle,
    nodeCount: nodes.length,
    coverSpriteId: nodes[0].spriteId,
    status: story.completedAt ? story.status : 'in_progress'
  }
}
