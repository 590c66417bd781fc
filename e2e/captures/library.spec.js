import { API_URL, test } from '../support'

const NODES_URL = `${API_URL}/stories/*/nodes`
const STORIES_URL = `${API_URL}/profiles/*/stories`

const replyError = (status, code) => route => route.fulfill({ status, json: { code, detail: code } })
const openLibrary = page => page.getByRole('button', { name: /^Maya,/ }).click()

test('library', async ({ page, app, family, t, capture }) => {
  const profile = await family.createProfile()
  for (const theme of ['city', 'castle']) await family.completeStory(await family.createStory(profile, { theme }))
  await family.createStory(profile, { theme: 'mystery', lengthNodes: 12, nodeCount: 3 })
  const failedStory = await family.createStory(profile, { theme: 'jungle', nodeCount: 1 })
  await family.createStory(profile, { theme: 'ocean', lengthNodes: 8, nodeCount: 5 })
  await family.createStory(profile, { nodeCount: 2 })
  const { items } = await family.request('GET', `/profiles/${profile.id}/stories`)
  const json = { items: items.map(story => story.id === failedStory.id ? { ...story, status: 'failed' } : story), nextCursor: null }

  let releaseRequests
  const released = new Promise(resolve => { releaseRequests = resolve })
  await page.route(`${STORIES_URL}?*`, route => released.then(() => route.fulfill({ json })))
  await app.open(family)
  await openLibrary(page)
  await capture('library-loading')

  releaseRequests()
  await app.getButton(t('common.continue')).waitFor()
  await capture('library')

  await page.getByTestId('story-list').evaluate(list => { list.scrollTop = list.scrollHeight })
  await capture('library-scrolled')

  await page.getByTestId('story-list').evaluate(list => { list.scrollTop = 0 })
  await app.setOffline(true)
  await app.getText(t('library.offlineMessage')).waitFor()
  await capture('library-offline')
})

test('library of a profile outside the plan', async ({ page, app, family, t, capture }) => {
  await family.createProfile({ name: 'Leo', avatar: 'lion' })
  await family.createProfile()
  await family.setSubscription('individual')
  await app.open(family)
  await openLibrary(page)
  await app.getText(t('library.emptyTitle')).waitFor()
  await capture('library-empty')

  await app.getButton(t('library.newStory')).click()
  await capture('library-not-in-plan')
})

test('story setup and loader', async ({ page, app, family, t, capture }) => {
  const openSetup = () => app.getButton(t('library.newStory')).click()
  const submitSetup = () => app.getButton(t('storySetup.submit')).click()
  await family.createProfile()
  await app.open(family)
  await openLibrary(page)
  await openSetup()
  await capture('story-setup')

  await page.route(STORIES_URL, () => {})
  await submitSetup()
  await capture('story-loader')

  for (const theme of ['ocean', 'jungle', 'castle', 'city', 'mystery']) {
    await app.getButton(t('common.close')).click()
    await openSetup()
    await page.getByRole('radio', { name: t(`themes.${theme}`) }).click()
    await submitSetup()
    await capture(`story-loader-${theme}`)
  }

  await page.route(STORIES_URL, route => route.continue())
  await page.route(NODES_URL, replyError(502, 'generation_failed'))
  await app.getButton(t('common.close')).click()
  await openSetup()
  await submitSetup()
  await app.getText(t('errors.generation_failed')).waitFor()
  await capture('story-failed')

  await page.route(NODES_URL, route => route.abort())
  await app.getButton(t('common.tryAgain')).click()
  await app.getText(t('errors.offline')).waitFor()
  await capture('story-offline')

  await page.route(STORIES_URL, replyError(429, 'story_limit_reached'))
  await app.getButton(t('common.backToLibrary')).click()
  await openSetup()
  await submitSetup()
  await app.getText(t('storyLoader.limitTitle')).waitFor()
  await capture('story-limit')
})
