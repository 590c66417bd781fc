import { act, screen } from '@testing-library/react-native'
import { buildNode, buildProfile, buildStory } from './factories'
import { renderScreen } from './render'

/** Returns `wordCount` words in sentences of five, all distinct: `Word1 word2 word3 word4 word5. Word6 ...`. */
export const buildText = wordCount => Array.from({ length: wordCount }, (_, index) =>
  `${index % 5 === 0 ? 'Word' : 'word'}${index + 1}${index % 5 === 4 ? '.' : ''}`
).join(' ')

/** Returns `count` nodes on the path of choice `a`. Node N has the text `Text of page N+1.` unless `text` is given. */
export const buildPath = (count, { hasEnding = false, ...overrides } = {}) => Array.from({ length: count }, (_, index) => buildNode({
  index,
  text: `Text of page ${index + 1}.`,
  chosenChoiceId: index < count - 1 ? 'a' : null,
  isEnding: hasEnding && index === count - 1,
  ...overrides
}))

export const buildNodeResponse = overrides => ({ ...buildNode(overrides), storyTitle: 'The Lost Comet', practiceWords: [] })

/** Renders a story route for a profile and a story that are built from the given overrides. */
export const renderStoryScreen = async (Screen, { profile: profileFields, story: storyFields, params, routes, ...options } = {}) => {
  const profile = buildProfile(profileFields)
  const story = buildStory({ profileId: profile.id, ...storyFields })
  const view = await renderScreen(Screen, {
    params: { profileId: profile.id, storyId: story.id, ...params },
    routes: { 'GET /profiles': { items: [profile] }, 'GET /stories/:id': story, ...routes },
    ...options
  })
  await screen.findByLabelText(params?.isReadOnly ? 'Page 1' : 'Switch reader')
  return { ...view, profile, story, speechEngine: view.services.speechEngine }
}

export const advanceSeconds = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000))
