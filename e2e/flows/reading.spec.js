import { expect, test } from '../support'

/** Takes the choice at `index` on the last node of a story, and returns the story once its next node is on screen. */
async function takeChoice ({ page, family, reading }, story, index) {
  const response = page.waitForResponse(candidate => candidate.url().endsWith('/nodes') && candidate.ok())
  await reading.getChoice(story.nodes.at(-1), index).click()
  await expect(reading.getNodeText(await (await response).json())).toBeVisible()
  return family.request('GET', `/stories/${story.id}`)
}

test('acceptance check 4: a practice word appears in the story and is seen once', async ({ page, app, family, reading }) => {
  const profile = await family.createProfile()
  await family.request('POST', `/profiles/${profile.id}/words`, { word: 'lantern' })
  await app.open(family)
  await reading.openProfile(profile)
  await app.getButton('New story').click()
  await app.getButton('Make my story').click()

  await app.getText('lantern', { exact: true }).first().click()
  await expect(app.getText('You have met this word in 1 story')).toBeVisible()
  await app.getButton('Got it').click()
  for (let pageNumber = 2; pageNumber <= 5; pageNumber++) {
    await app.getButton(/^Choice A:/).click()
    await expect(page.getByText(`${pageNumber} of 5`, { exact: true })).toBeVisible()
  }

  const { items } = await family.request('GET', `/profiles/${profile.id}/words`)
  expect(items).toMatchObject([{ word: 'lantern', timesSeen: 1 }])
})

test('acceptance check 5: the next page follows choice B, and the Progress path shows it', async ({ page, app, family, reading }) => {
  const profile = await family.createProfile()
  const story = await family.createStory(profile, { nodeCount: 2 })
  const choiceB = story.nodes[1].choices[1]
  await app.open(family)
  await reading.continueStory(profile)

  const { nodes } = await takeChoice({ page, family, reading }, story, 1)
  expect(nodes.map(node => node.chosenChoiceId).slice(1)).toEqual([choiceB.id, null])

  await app.getButton('Switch reader').click()
  await app.getButton('Grown-ups').click()
  await app.passGate()
  await app.getButton(/^Progress/).click()
  await page.getByRole('button', { name: story.title }).click()
  await expect(page.getByLabel(`Chosen: B, ${choiceB.label}`, { exact: true })).toBeVisible()
  await expect(app.getButton('Try another path')).toBeHidden()
})

test('acceptance check 7: with quizzes off there is no quiz and no score', async ({ page, app, family, reading }) => {
  const profile = await family.createProfile({ quizzesOn: false })
  const story = await family.createStory(profile)
  await app.open(family)
  await reading.continueStory(profile)
  await app.getButton('Finish story').click()

  await expect(page.getByRole('heading', { name: 'You did it, Maya!' })).toBeVisible()
  await expect(app.getText('quiz')).toBeHidden()
  await expect.poll(() => family.request('GET', `/stories/${story.id}`)).toMatchObject({ status: 'completed', quiz: null })
})

test.describe('on a window 320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test('acceptance check 8: the text is in the dyslexic font at the chosen size, with nothing clipped', async ({ page, app, family, reading }) => {
    const profile = await family.createProfile({ font: 'dyslexic', textSize: 'xl' })
    await family.request('POST', `/profiles/${profile.id}/words`, { word: 'Taschenlampe' })
    const [node] = (await family.createStory(profile, { nodeCount: 1 })).nodes
    await app.open(family)
    await reading.continueStory(profile)

    const word = reading.getNodeText(node).getByText(/\S/).first()
    await expect(word).toHaveCSS('font-family', /OpenDyslexic/)
    await expect(word).toHaveCSS('font-size', '28px')
    expect(await page.evaluate(() => [...document.fonts].filter(font => font.status === 'loaded').map(font => font.family).join()))
      .toContain('OpenDyslexic-Regular')
    for (const element of [app.getText('Taschenlampe').first(), ...node.choices.map((choice, index) => reading.getChoice(node, index))]) {
      await element.evaluate(target => target.scrollIntoView({ block: 'center' }))
      await expect(element).toBeInViewport({ ratio: 0.99 })
    }
  })
})

test('acceptance check 9: cached pages open after a cold start offline, and a choice shows the offline message', async ({ page, app, family, reading }) => {
  const profile = await family.createProfile()
  const { nodes } = await family.createStory(profile, { nodeCount: 3 })
  await app.open(family)
  await reading.continueStory(profile)
  await expect(reading.getNodeText(nodes[2])).toBeVisible()

  await app.setOffline(true)
  await page.reload()
  await reading.continueStory(profile)
  for (const index of [1, 0]) {
    await app.getButton('Go back').click()
    await expect(reading.getNodeText(nodes[index])).toBeVisible()
  }
  for (const index of [1, 2]) {
    await app.getButton('Next page').click()
    await expect(reading.getNodeText(nodes[index])).toBeVisible()
  }
  await reading.getChoice(nodes[2], 0).click()
  await expect(app.getText(/You.re offline — connect to continue/)).toBeVisible()
  await expect(reading.getNodeText(nodes[2])).toBeVisible()

  await app.setOffline(false)
  await app.getButton('Try again').click()
  await expect(app.getText('4 of 5', { exact: true })).toBeVisible()
})

test('a practice word at the bottom of the screen moves above its definition', async ({ page, app, family, reading }) => {
  const profile = await family.createProfile()
  await family.request('POST', `/profiles/${profile.id}/words`, { word: 'lantern' })
  await family.createStory(profile, { nodeCount: 1 })
  await app.open(family)
  await reading.continueStory(profile)
  const word = app.getText('lantern', { exact: true }).first()
  await word.evaluate(target => target.scrollIntoView({ block: 'end' }))

  await word.click()
  const heading = page.getByRole('heading', { name: 'lantern' })
  await app.getButton('Got it').hover()
  await expect.poll(async () => (await heading.boundingBox()).y - (await word.boundingBox()).y).toBeGreaterThan(60)
})

test('read-aloud keeps the spoken word in view', async ({ page, app, family, reading }) => {
  const profile = await family.createProfile({ ttsRate: 1.5 })
  const [node] = (await family.createStory(profile, { nodeCount: 1 })).nodes
  await page.clock.install()
  await app.open(family)
  await reading.continueStory(profile)
  const lastWord = page.getByLabel(node.text.split('\n\n').at(-1)).getByText(/\S/).last()
  await expect(lastWord).not.toBeInViewport()

  await app.getButton('Read to me').click()
  await expect(app.getButton('Pause')).toBeVisible()
  await expect.poll(async () => {
    await page.clock.runFor(3000)
    return app.getButton('Pause').isHidden()
  }, { intervals: [100], timeout: 60_000 }).toBe(true)
  await expect(lastWord).toBeInViewport()
})
