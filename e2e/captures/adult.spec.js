import { API_URL, expect, test } from '../support'

const DAY_MS = 86_400_000
const KEYBOARD_HEIGHT_RATIO = 0.4

const getRow = (page, title) => page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) })
const scrollToTop = locator => locator.evaluate(element => element.scrollIntoView({ block: 'start' }))

async function openHub ({ app, family, t }) {
  await app.open(family)
  await app.getButton(t('common.grownUps')).click()
  await app.passGate()
}

/** Captures with the viewport reduced to the height that a keyboard leaves. */
async function captureWithKeyboard ({ page, capture }, input, name) {
  const viewport = page.viewportSize()
  await page.setViewportSize({ ...viewport, height: Math.round(viewport.height * (1 - KEYBOARD_HEIGHT_RATIO)) })
  await input.evaluate(element => element.scrollIntoView({ block: 'center' }))
  await capture(name)
  await page.setViewportSize(viewport)
}

/** Replaces fields in the real reply to `GET path`, for states that take weeks or a failure to reach. */
function patchReply (page, path, patch) {
  return page.route(`${API_URL}${path}`, async route => {
    if (route.request().method() !== 'GET') return route.fallback()
    const response = await route.fetch()
    await route.fulfill({ response, json: patch(await response.json()) })
  })
}

test('adult gate', async ({ app, newFamily: family, page, t, capture }) => {
  const enterDigits = async digits => {
    for (const digit of digits) await app.getButton(digit).click()
  }
  await family.setSubscription()
  await app.open(family)
  await app.getButton(t('common.grownUps')).click()
  await capture('adult-gate-first')
  await app.passGate()
  await expect(app.getText(t('profilePicker.emptyTitle'))).toBeVisible()
  await capture('adult-hub-empty')

  await app.getButton(t('common.close')).click()
  await app.getButton(t('common.grownUps')).click()
  await enterDigits('201')
  await capture('adult-gate')
  for (const digits of ['5', '2016', '2017']) {
    await enterDigits(digits)
    await app.getButton(t('common.continue')).click()
    if (digits === '5') await capture('adult-gate-wrong')
  }
  await capture('adult-gate-locked')

  await app.getButton(t('adultGate.notWorking')).click()
  await capture('adult-gate-recovery')
  await app.getButton(t('signIn.requestCode')).click()
  await page.getByLabel(t('adultGate.codeLabel')).fill('4827')
  await app.getButton(t('adultGate.addYear')).click()
  await capture('adult-gate-recovery-code')
})

test('create profile', async ({ app, family, page, t, capture }) => {
  const nameInput = page.getByLabel(t('profileForm.name'), { exact: true })
  await family.setSubscription('individual')
  await app.open(family)
  await app.getButton(t('profilePicker.addFirstReader')).click()
  await app.passGate()
  await expect(nameInput).toBeVisible()
  await capture('profile-create')
  await app.getButton(t('profileForm.create')).click()
  await captureWithKeyboard({ page, capture }, nameInput, 'profile-create-keyboard')
  await nameInput.fill('Maya')
  await app.getButton(new RegExp(`^${t('profileForm.birthYear')}`)).click()
  await capture('profile-birth-year')
  await page.getByRole('radio', { name: '2018' }).click()
  await app.getButton(t('profileForm.create')).click()
  await capture('profile-consent')
  await app.getButton(t('consent.agree')).click()

  await app.getButton(t('profilePicker.addReader')).click()
  await app.passGate()
  await capture('profile-upgrade')
})

test('edit profile', async ({ app, family, page, t, capture }) => {
  await family.createProfile({ lexile: 550, values: ['kindness', 'curiosity'], ttsRate: 0.9 })
  await openHub({ app, family, t })
  await getRow(page, t('adultHub.settings')).click()
  await expect(app.getText(t('profileForm.levelSample'))).toBeVisible()
  await capture('profile-edit')
  await page.getByRole('radio', { name: t('profileForm.fonts.dyslexic') }).click()
  await scrollToTop(app.getText(t('profileForm.fontHeading')))
  await capture('profile-edit-font')
  await app.getButton(t('profileForm.delete', { name: 'Maya' })).scrollIntoViewIfNeeded()
  await capture('profile-edit-end')
  await app.getButton(t('profileForm.delete', { name: 'Maya' })).click()
  await capture('profile-delete')
  await app.getButton(t('common.cancel')).click()
  await app.getButton(new RegExp(`^${t('profileForm.language')}`)).click()
  await capture('profile-language')
  await page.getByRole('radio', { name: t('languages.es') }).click()
  await capture('profile-language-level')
  await app.getButton(t('profileForm.confirmLevel', { lexile: 550 })).click()
  await app.getButton(t('common.back')).click()
  await capture('profile-unsaved')
})

test('word list', async ({ app, family, page, t, capture }) => {
  const input = page.getByLabel(t('wordList.fieldLabel'))
  await family.createProfile()
  await patchReply(page, '/profiles/*/words', ({ items }) => ({ items: items.map((word, index) => ({ ...word, timesSeen: index, mastered: index >= 5 })) }))
  await openHub({ app, family, t })
  await getRow(page, t('adultHub.wordList')).click()
  await capture('words-empty')
  await input.fill('lantern\nglimmer\ncourage\nwell-known\nhello@\nenormous\nTaschenlampe')
  await captureWithKeyboard({ page, capture }, input, 'words-paste-keyboard')
  await app.getButton(t('wordList.add', { count: 7 })).click()
  await capture('words-pasted')

  await openHub({ app, family, t })
  await getRow(page, t('adultHub.wordList')).click()
  await input.fill('hello@')
  await app.getButton(t('wordList.add', { count: 1 })).click()
  await capture('words-error')
  await getRow(page, 'lantern').click()
  await capture('words-definition')
})

test('hub and progress', async ({ app, family, page, t, capture }) => {
  const profile = await family.createProfile({ lexile: 400 })
  const leo = await family.createProfile({ name: 'Leo', avatar: 'lion' })
  await family.createProfile({ name: 'Anika', avatar: 'frog' })
  await family.request('PATCH', `/profiles/${profile.id}`, { lexile: 450 })
  for (const [theme, speeds] of [['castle', [72, 76, 74, 83]], ['jungle', [86, 85, 93, 98]]]) {
    const story = await family.createStory(profile, { theme })
    for (const [index, wpm] of speeds.entries()) {
      const dayCount = (theme === 'castle' ? 14 : 6) - 2 * index
      await family.saveReadingSession(story, { wpm, activeSeconds: 700, endedAt: new Date(Date.now() - dayCount * DAY_MS) })
    }
    await family.completeStory(story, { correctCount: 3 })
  }
  const reportedStory = await family.createStory(leo, { theme: 'ocean', nodeCount: 1 })
  await family.saveReadingSession(reportedStory, { wpm: 64 })
  await family.request('POST', `/stories/${reportedStory.id}/report`)
  await patchReply(page, `/profiles/${leo.id}/progress*`, progress => ({ ...progress, isLevelCapped: true, listeningMinutes: 2 }))

  const openProgress = async name => {
    await page.getByRole('radio', { name }).click()
    await getRow(page, t('adultHub.progress')).click()
    await expect(app.getText(t('progress.wpmTitle'))).toBeVisible()
  }
  await openHub({ app, family, t })
  await capture('adult-hub')
  await openProgress('Anika')
  await capture('progress-empty')
  await app.getButton(t('common.back')).click()
  await openProgress('Leo')
  await capture('progress-one-session')
  await scrollToTop(app.getText(t('progress.reportedTitle')))
  await capture('progress-reported')
  await app.getButton(t('common.back')).click()
  await openProgress('Maya')
  await capture('progress')
  await getRow(page, t('progress.history')).click()
  await capture('progress-history')

  const wpmPoints = Array.from({ length: 30 }, (_, index) => ({ date: new Date(Date.now() - (29 - index) * DAY_MS).toISOString().slice(0, 10), wpm: 140 + index + index * 7 % 11 }))
  await patchReply(page, `/profiles/${profile.id}/progress*`, progress => ({ ...progress, wpmPoints, totalMinutes: 23_400, storiesCompleted: 1240 }))
  await family.setSubscription('individual')
  await openHub({ app, family, t })
  await page.getByRole('radio', { name: 'Leo' }).click()
  await capture('adult-hub-downgraded')
  await openProgress('Maya')
  await capture('progress-many-sessions')
})

test('account', async ({ app, family, page, t, capture }) => {
  const openAccount = async () => {
    await openHub({ app, family, t })
    await getRow(page, t('account.title')).click()
  }
  for (const [name, avatar] of [['Leo', 'lion'], ['Maya', 'cat-face'], ['Anika', 'frog']]) await family.createProfile({ name, avatar })
  await openAccount()
  await capture('account')
  await getRow(page, t('dataExport.row')).click()
  await app.getButton(t('dataExport.none.action')).click()
  await expect(app.getButton(t('dataExport.ready.action'))).toBeVisible()
  await capture('account-export')
  await app.getButton(t('common.close')).click()

  for (const [key, name, closeKey] of [
    ['account.signOut', 'account-sign-out', 'common.cancel'],
    ['account.delete', 'account-delete', 'common.cancel'],
    ['legal.privacy.title', 'legal-privacy', 'common.back'],
    ['licenses.title', 'licenses', 'common.back']
  ]) {
    await getRow(page, t(key)).click()
    await capture(name)
    await app.getButton(t(closeKey)).click()
  }

  await family.setSubscription('family', 'past_due')
  await openAccount()
  await capture('account-past-due')
})
