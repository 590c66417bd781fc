import { API_URL, expect, test } from '../support'

const PRACTICE_WORDS = { 'en-US': ['lantern', 'glimmer', 'courage'], de: ['Taschenlampe', 'Mut', 'glitzern'] }

const createReader = async (family, language, fields) => {
  const profile = await family.createProfile(fields)
  await family.request('POST', `/profiles/${profile.id}/words/batch`, { words: PRACTICE_WORDS[language] })
  return profile
}

const failRequest = (route, status, code) =>
  route.fulfill({ status, json: { code, detail: code }, headers: { 'access-control-allow-origin': '*' } })

test('Reader', async ({ page, app, family, reading, language, t, capture }) => {
  const profile = await createReader(family, language)
  const { nodes } = await family.createStory(profile, { nodeCount: 2 })
  const [span] = nodes[0].practiceWordSpans
  await page.clock.install()
  await app.open(family)
  await reading.continueStory(profile)

  await app.getButton(t('reader.play')).click()
  await capture('reader')
  await app.getButton(t('reader.pause')).click()
  await page.clock.fastForward('01:01')
  await capture('reader-idle')
  await app.getButton(t('reportStory.open')).click()
  await capture('reader-flag')
  await app.getButton(t('reportStory.cancel')).click()

  await app.getButton(t('reader.previous')).click()
  await app.getText(nodes[0].text.slice(span.start, span.end), { exact: true }).first().click()
  await capture('reader-definition')
  await app.getButton(t('reader.closeDefinition')).click()
  await reading.getChoice(nodes[0], 0).scrollIntoViewIfNeeded()
  await capture('reader-earlier-page')
  await app.getButton(t('reader.nextPage')).click()
  await expect(reading.getChoice(nodes[1], 0)).toBeEnabled()
  await app.getButton(t('reader.scrollToChoices')).click()
  await capture('reader-choices')

  await app.setOffline(true)
  await reading.getChoice(nodes[1], 1).click()
  await capture('reader-offline')
  await app.setOffline(false)
  const pendingRoute = new Promise(resolve => page.route(`${API_URL}/stories/*/nodes`, resolve))
  await app.getButton(t('common.tryAgain')).click()
  await capture('reader-pending')
  await failRequest(await pendingRoute, 502, 'generation_failed')
  await capture('reader-failed')
  await app.getButton(t('common.tryAgain')).click()
  await capture('reader-retrying')
})

test('Reader in passage mode', async ({ app, family, reading, t, capture }) => {
  const profile = await family.createProfile({ lexile: 250, passageMode: true, avatar: 'panda' })
  await family.createStory(profile, { theme: 'ocean', lengthNodes: 12, nodeCount: 4 })
  await app.open(family)
  await reading.continueStory(profile)
  await capture('reader-passage')
  while (await app.getButton(t('reader.nextPassage')).isVisible()) await app.getButton(t('reader.nextPassage')).click()
  await capture('reader-last-passage')
})

test('Quiz, Story End and story path', async ({ page, app, family, reading, language, t, capture }) => {
  const profile = await createReader(family, language)
  const story = await family.createStory(profile)
  await family.saveReadingSession(story, { wpm: 98, activeSeconds: 480 })
  let quizRoute
  await page.route(`${API_URL}/stories/*/quiz`, route => { quizRoute = route })
  await app.open(family)
  await reading.continueStory(profile)

  await app.getButton(t('reader.scrollToEnd')).click()
  await capture('reader-ending')
  await app.getButton(t('reader.startQuiz')).click()
  await capture('quiz-loading')
  await failRequest(quizRoute, 502, 'generation_failed')
  await capture('quiz-failed')
  await app.getButton(t('common.tryAgain')).click()
  await expect(app.getButton(t('common.loading'))).toBeVisible()
  const { questions } = await family.request('POST', `/stories/${story.id}/quiz`)
  await quizRoute.continue()

  const answerQuestion = (index, offset) => app.getButton(questions[index].options[(questions[index].correctIndex + offset) % 4]).click()
  await capture('quiz')
  await answerQuestion(0, 0)
  await capture('quiz-correct')
  await app.getButton(t('quiz.next')).click()
  await answerQuestion(1, 1)
  await capture('quiz-incorrect')
  await app.getButton(t('quiz.next')).click()
  await answerQuestion(2, 0)
  await app.getButton(t('quiz.finish')).click()
  await capture('story-end')

  await app.setOffline(true)
  await app.getButton(t('storyEnd.readAgain')).click()
  await capture('story-end-offline')
  await app.setOffline(false)

  await app.getButton(t('storyEnd.showPath')).click()
  await capture('story-path')
  await app.getButton(t('storyPath.page', { number: 4 })).click()
  await capture('story-path-page')
  await app.getButton(t('common.done')).click()
  await app.getButton(t('storyPath.readAgain')).click()
  await app.getButton(t('reader.scrollToChoices')).click()
  await capture('reader-read-again')
})

for (const [theme, lengthNodes] of [['jungle', 8], ['castle', 12]]) {
  test(`Story End without a quiz, and a path of ${lengthNodes} pages`, async ({ app, family, reading, t, capture }) => {
    const profile = await family.createProfile({ quizzesOn: false, avatar: 'fox' })
    await family.createStory(profile, { theme, lengthNodes })
    await app.open(family)
    await reading.continueStory(profile)
    await app.getButton(t('reader.finishStory')).click()
    await capture(`story-end-${theme}`)
    await app.getButton(t('storyEnd.showPath')).click()
    await capture(`story-path-${lengthNodes}`)
    await app.getButton(t('storyPath.page', { number: 1 })).scrollIntoViewIfNeeded()
    await capture(`story-path-${lengthNodes}-start`)
  })
}
