import { API_URL, expect, SIGN_IN_CODE, test } from '../support'
import { suspendAndResume } from '../support/adult'

const SECONDS_PER_NODE = 50

async function openHub ({ app, t }) {
  await app.getButton(t('common.grownUps')).click()
  await app.passGate()
}

const countProfiles = async family => (await family.request('GET', '/profiles')).items.length

test('acceptance check 2: a full Family plan refuses another profile', async ({ app, family, t }) => {
  for (const name of ['Maya', 'Leo', 'Anika', 'Zoë', 'João']) await family.createProfile({ name })
  await app.open(family)

  await app.getButton(t('profilePicker.addReader')).click()
  await app.passGate()

  await expect(app.getText('Your family plan is full')).toBeVisible()
  await app.getButton(t('common.ok')).click()
  await expect(app.getText(t('profilePicker.title'))).toBeVisible()
  expect(await countProfiles(family)).toBe(5)
})

test('acceptance check 3: a full Individual plan prompts to upgrade', async ({ app, family, t }) => {
  await family.setSubscription('individual')
  await family.createProfile()
  await app.open(family)

  await app.getButton(t('profilePicker.addReader')).click()
  await app.passGate()

  await app.getButton('Upgrade to Family').click()
  await expect(app.getText(t('paywall.title.upgrade'))).toBeVisible()
  expect(await countProfiles(family)).toBe(1)
})

test('acceptance check 6: a perfect quiz at the median speed raises the level', async ({ app, family, page, t }) => {
  const profile = await family.createProfile({ lexile: 500 })
  const earlierStory = await family.createStory(profile, { theme: 'ocean', nodeCount: 1 })
  const story = await family.createStory(profile)
  await family.request('PUT', `/stories/${story.id}/position`, { nodeIndex: 0, readAt: new Date() })
  const { questions } = await family.request('POST', `/stories/${story.id}/quiz`)
  const wordCount = story.nodes.reduce((sum, node) => sum + node.wordCount, 0)
  const medianWpm = Math.round(wordCount * 60 / (story.nodes.length * SECONDS_PER_NODE))
  // The mean and the latest value are above the median, so a rule that used either would not raise the level.
  for (const [index, offset] of [-10, 60, 0, -20, 90].entries()) {
    await family.saveReadingSession(earlierStory, { wpm: medianWpm + offset, activeSeconds: 120, endedAt: new Date(Date.now() - (5 - index) * 3_600_000) })
  }
  let now = Date.now()
  await page.clock.setFixedTime(now)
  await app.open(family)

  await app.getButton(/^Maya/).click()
  await app.getButton(new RegExp(`^${t('common.continue')}`)).click()
  for (const node of story.nodes) {
    await expect(page.getByRole('progressbar', { name: t('common.position', { current: node.index + 1, total: 5 }) })).toBeVisible()
    now += SECONDS_PER_NODE * 1000
    await page.clock.setFixedTime(now)
    await app.getButton(node.isEnding ? t('reader.startQuiz') : t('reader.choiceLabel', { letter: 'A', label: node.choices[0].label })).click()
  }
  for (const [index, { options, correctIndex }] of questions.entries()) {
    await page.getByLabel(options[correctIndex], { exact: true }).click()
    await app.getButton(t(index < 2 ? 'quiz.next' : 'quiz.finish')).click()
  }

  await expect.poll(async () => (await family.request('GET', `/profiles/${profile.id}/level-changes`)).items)
    .toMatchObject([{ from: 500, to: 550, reason: 'auto', quizScore: 3, storyWpm: medianWpm, medianWpm }])
  await app.open(family)
  await openHub({ app, t })
  await app.getButton(/^Progress/).click()
  await app.getButton(/Quiz 3 of 3, at the usual speed/).click()
  await expect(app.getText('500L to 550L')).toBeVisible()
})

test('acceptance check 11: an invalid word is refused and nothing is saved', async ({ app, family, page, t }) => {
  const profile = await family.createProfile()
  await app.open(family)
  await openHub({ app, t })

  await app.getButton(/^Word list/).click()
  await page.getByLabel(t('wordList.fieldLabel')).fill('hello@')
  await app.getButton('Add word').click()

  await expect(page.getByRole('alert')).toContainText(t('errors.invalid_word'))
  expect((await family.request('GET', `/profiles/${profile.id}/words`)).items).toEqual([])
})

test('acceptance check 12: a deleted profile leaves nothing on the server or the device', async ({ app, family, page, t }) => {
  const profile = await family.createProfile()
  await family.createProfile({ name: 'Leo', avatar: 'lion' })
  await family.request('POST', `/profiles/${profile.id}/words`, { word: 'lantern' })
  const story = await family.createStory(profile, { nodeCount: 2 })
  await family.saveReadingSession(story)
  const readDeviceStorage = () => page.evaluate(() => JSON.stringify(window.localStorage))
  await app.open(family)
  await openHub({ app, t })
  await expect.poll(readDeviceStorage).toContain(story.id)

  await app.getButton(/^Profile and reading settings/).click()
  await app.getButton('Delete Maya’s profile').click()
  await app.getButton('Delete profile').click()

  await expect(app.getText(t('profilePicker.title'))).toBeVisible()
  await expect(app.getText('Maya')).toHaveCount(0)
  await openHub({ app, t })
  await expect(app.getText('Leo’s week')).toBeVisible()
  await expect.poll(readDeviceStorage).not.toMatch(new RegExp(`${profile.id}|${story.id}`))
  for (const path of [`/stories/${story.id}`, `/profiles/${profile.id}/words`, `/profiles/${profile.id}/progress`]) {
    await expect(family.request('GET', path)).rejects.toThrow('404')
  }
})

test('leaving an edited form that is the only adult screen asks first, and then the gate is closed', async ({ app, family, page, t }) => {
  await app.open(family)
  await app.getButton(t('profilePicker.addFirstReader')).click()
  await app.passGate()
  await page.getByLabel(t('profileForm.name'), { exact: true }).fill('Maya')

  await app.getButton(t('common.back')).click()
  await app.getButton('Discard changes').click()

  await app.getButton(t('profilePicker.addFirstReader')).click()
  await expect(app.getText(t('adultGate.instruction'))).toBeVisible()
})

test('a second adult adds a year with an emailed code', async ({ app, family, page, t }) => {
  await app.open(family)
  await app.getButton(t('common.grownUps')).click()

  await app.getButton(t('adultGate.notWorking')).click()
  await app.getButton(t('signIn.requestCode')).click()
  await page.getByLabel(t('adultGate.codeLabel')).fill(SIGN_IN_CODE)
  await page.getByLabel(t('adultGate.yearLabel')).fill('1979')
  await app.getButton(t('adultGate.addYear')).click()

  await expect(app.getButton(/^Account/)).toBeVisible()
  expect((await family.request('GET', '/account')).adultBirthYears).toContain(1979)
})

test('the background closes the gate over an open sheet, and passing it resumes the edit', async ({ app, family, page, t }) => {
  const profile = await family.createProfile({ lexile: 500 })
  await app.open(family)
  await openHub({ app, t })
  await app.getButton(/^Profile and reading settings/).click()
  await app.getButton(t('profileForm.raiseLevel')).click()
  await app.getButton(/^Birth year/).click()

  await suspendAndResume(page)

  await expect(page.getByRole('radio')).toHaveCount(0)
  await app.passGate()
  await page.getByRole('radio', { name: '2017' }).click()
  await app.getButton(t('profileForm.save')).click()
  await expect(app.getText(t('profilePicker.title'))).toBeVisible()
  expect(await family.request('GET', `/profiles/${profile.id}`)).toMatchObject({ lexile: 550, birthYear: 2017 })
})

test('cancelling the gate over an edited form asks first', async ({ app, family, page, t }) => {
  await app.open(family)
  await openHub({ app, t })
  await app.getButton(t('profilePicker.addReader')).click()
  await page.getByLabel(t('profileForm.name'), { exact: true }).fill('Maya')
  await suspendAndResume(page)

  await app.getButton(t('common.close')).click()
  await app.getButton('Discard changes').click()

  await expect(app.getButton(t('profilePicker.addFirstReader'))).toBeVisible()
})

for (const [interruption, interrupt] of [
  ['the gate has closed', ({ page }) => suspendAndResume(page)],
  ['Back was pressed', ({ app, t }) => app.getButton(t('common.back')).click()]
]) {
  test(`a slow save that completes after ${interruption} returns to the picker`, async ({ app, family, page, t }) => {
    const profile = await family.createProfile()
    let releaseSave
    const release = new Promise(resolve => { releaseSave = resolve })
    await page.route(`${API_URL}/profiles/${profile.id}`, route => release.then(() => route.fallback()))
    await app.open(family)
    await openHub({ app, t })
    await app.getButton(/^Profile and reading settings/).click()
    await page.getByLabel(t('profileForm.name'), { exact: true }).fill('Mia')
    await app.getButton(t('profileForm.save')).click()

    await interrupt({ app, page, t })
    releaseSave()

    await expect(app.getButton(/^Mia,/)).toBeVisible()
    await expect(app.getText(t('unsavedChanges.title'))).toHaveCount(0)
  })
}

test('a plan that lapses during the first profile keeps the input through a new purchase', async ({ app, family, page, t }) => {
  await app.open(family)
  await app.getButton(t('profilePicker.addFirstReader')).click()
  await app.passGate()
  await page.getByLabel(t('profileForm.name'), { exact: true }).fill('Maya')
  await app.getButton(/^Birth year/).click()
  await page.getByRole('radio', { name: '2018' }).click()
  await family.setSubscription('family', 'expired')

  await app.getButton(t('profileForm.create')).click()
  await app.getButton(t('consent.agree')).click()
  await app.getButton('See plans').click()
  await app.getButton(t('paywall.action.subscribe')).click()
  await app.getButton(t('profileForm.create')).click()
  await app.getButton(t('consent.agree')).click()

  await expect(app.getButton(/^Maya,/)).toBeVisible()
})

test('dragging the slider to its end sets the highest level', async ({ app, family, page, t }) => {
  // At this level the thumb is in the center of the slider, where the drag starts.
  await family.createProfile({ lexile: 750 })
  await app.open(family)
  await openHub({ app, t })
  await app.getButton(/^Profile and reading settings/).click()

  await page.getByRole('slider', { name: t('profileForm.level') }).dragTo(app.getButton(t('profileForm.raiseLevel')), { steps: 5 })

  await expect(app.getText('1400L')).toBeVisible()
})
