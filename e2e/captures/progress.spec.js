import { API_URL, expect, test } from '../support'
import { getRow, holdRequests, openHub, patchReply, scrollToTop } from '../support/adult'

const DAY_MS = 86_400_000
const PROGRESS_PATH = '/profiles/*/progress*'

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

  await family.setSubscription('individual')
  await openHub({ app, family, t })
  await page.getByRole('radio', { name: 'Leo' }).click()
  await capture('adult-hub-downgraded')
})

test('progress with 2,000 sessions', async ({ app, family, page, t, capture }) => {
  const story = await family.createStory(await family.createProfile(), { nodeCount: 1 })
  for (let dayCount = 0; dayCount < 400; dayCount++) {
    const session = { wpm: 160 - dayCount / 4 + dayCount * 7 % 11, activeSeconds: 700, endedAt: new Date(Date.now() - dayCount * DAY_MS) }
    await Promise.all(Array.from({ length: 5 }, () => family.saveReadingSession(story, session)))
  }
  await openHub({ app, family, t })
  await getRow(page, t('adultHub.progress')).click()
  await expect(app.getText(t('progress.wpmTitle'))).toBeVisible()
  await capture('progress-2000-sessions')
  await scrollToTop(app.getText(t('progress.wpmTitle')))
  await capture('progress-2000-sessions-figures')
})

test('loading, error and offline states', async ({ app, family, page, t, capture }) => {
  await family.createProfile()
  const failRequests = await holdRequests(page, PROGRESS_PATH)
  await openHub({ app, family, t })
  await capture('adult-hub-loading')
  await getRow(page, t('adultHub.progress')).click()
  await capture('progress-loading')
  failRequests()
  await expect(app.getText(t('common.errorTitle'))).toBeVisible()
  await capture('progress-error')

  await page.unroute(`${API_URL}${PROGRESS_PATH}`)
  await app.setOffline(true)
  await app.getButton(t('common.tryAgain')).click()
  await expect(app.getText(t('common.offlineHint'))).toBeVisible()
  await capture('progress-offline')
  await app.getButton(t('common.back')).click()
  await capture('adult-hub-offline')
  await getRow(page, t('adultHub.wordList')).click()
  await capture('words-offline')
})
