import { API_URL, expect, test } from '../support'

const LIBRARY_PAGE_SIZE = 20

const openLibrary = page => page.getByRole('button', { name: /^Maya,/ }).click()

test('a story whose first page failed resumes from its Library cover', async ({ page, app, family, t }) => {
  const profile = await family.createProfile()
  await app.open(family)
  await openLibrary(page)
  await page.route(`${API_URL}/stories/*/nodes`, route => route.abort(), { times: 1 })
  await app.getButton(t('library.newStory')).click()
  await app.getButton(t('storySetup.submit')).click()
  await app.getButton(t('common.backToLibrary')).click()

  await page.getByRole('button', { name: new RegExp(`^${t('common.untitledStory')}`) }).click()

  await expect(page.getByRole('progressbar', { name: '1 of 5' })).toBeVisible()
  const { items } = await family.request('GET', `/profiles/${profile.id}/stories`)
  expect(items).toMatchObject([{ status: 'in_progress', nodeCount: 1 }])
})

test('scrolling the Library loads the stories after the first page', async ({ page, app, family, t }) => {
  const profile = await family.createProfile()
  const oldestStory = await family.createStory(profile)
  await family.completeStory(oldestStory)
  for (let index = 0; index < LIBRARY_PAGE_SIZE; index++) await family.createStory(profile, { nodeCount: 0 })
  await app.open(family)
  await openLibrary(page)

  await expect(async () => {
    await page.getByTestId('story-list').evaluate(list => { list.scrollTop = list.scrollHeight })
    await expect(app.getButton(t('library.completedLabel', { title: oldestStory.title }))).toBeVisible({ timeout: 1000 })
  }).toPass({ timeout: 30_000 })
})
