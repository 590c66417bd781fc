import { calculateStoryFigures } from '../../../lib/screens/storyEnd/calculateStoryFigures'
import { buildNode, buildStory, buildWord } from '../../support/factories'

const buildSession = (wordsRead, activeSeconds, listenedWordCount = 0) => ({ wordsRead, activeSeconds, listenedWordCount })

it('divides the total words by the total minutes', () => {
  const sessions = [buildSession(100, 120), buildSession(300, 120)]
  expect(calculateStoryFigures(buildStory({ sessions }))).toMatchObject({ wpm: 100, minutes: 4 })
})

it('counts the words of the sessions, so that words, minutes and WPM agree', () => {
  const story = buildStory({ nodes: [buildNode({ wordCount: 800 })], sessions: [buildSession(300, 180)] })
  expect(calculateStoryFigures(story)).toMatchObject({ wordCount: 300, minutes: 3, wpm: 100 })
})

it.each([
  ['faster than 400 WPM', buildSession(401, 60)],
  ['with half of its words heard', buildSession(150, 60, 75)],
  ['without words', buildSession(0, 60)]
])('counts a session %s toward minutes but not WPM', (description, session) => {
  const sessions = [buildSession(80, 60), session]
  expect(calculateStoryFigures(buildStory({ sessions }))).toMatchObject({ wpm: 80, minutes: 2 })
})

it('has no WPM without a measured session', () => {
  expect(calculateStoryFigures(buildStory()).wpm).toBeNull()
})

it('leaves out the words and practice words of a copied node', () => {
  const practiceWords = [buildWord(), buildWord({ word: 'glimmer' })]
  const nodes = practiceWords.map((word, index) =>
    buildNode({ index, isCopy: index === 0, wordCount: 150, practiceWordSpans: [{ wordId: word.id, start: 0, end: 3 }] }))
  expect(calculateStoryFigures(buildStory({ nodes, practiceWords }))).toMatchObject({ wordCount: 150, practiceWords: [practiceWords[1]] })
})
