import { expect, test } from '../support'

test('a story finished offline reaches the server after a restart', async ({ app, family, page, reading, t }) => {
  const profile = await family.createProfile({ quizzesOn: false })
  const story = await family.createStory(profile)
  await app.open(family)
  await reading.continueStory(profile)
  await expect(reading.getNodeText(story.nodes[4])).toBeVisible()
  await app.setOffline(true)

  await app.getButton('Finish story').click()
  await expect(app.getButton(t('common.backToLibrary'))).toBeVisible()
  await page.reload()
  await reading.openProfile(profile)
  await expect(app.getButton(t('library.completedLabel', story))).toBeVisible()
  expect(await family.request('GET', `/stories/${story.id}`)).toMatchObject({ completedAt: null })
  await app.setOffline(false)

  await expect.poll(() => family.request('GET', `/stories/${story.id}`)).toMatchObject({ status: 'completed' })
})

test('a profile deleted on another device disappears from the open Library and from storage', async ({ app, family, page, reading }) => {
  const profile = await family.createProfile()
  const story = await family.createStory(profile, { nodeCount: 1 })
  await app.open(family)
  await reading.openProfile(profile)
  await expect(app.getText(story.title).first()).toBeVisible()

  await family.request('DELETE', `/profiles/${profile.id}`)

  await expect(app.getText('No readers yet')).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify(window.localStorage))).not.toContain(profile.id)
})

test('a revoked token leads to Sign-in', async ({ app, family, page, t }) => {
  await app.open(family)
  await expect(app.getText('No readers yet')).toBeVisible()

  await family.request('POST', '/auth/sign-out')
  await page.reload()

  await expect(app.getText(t('signIn.expiredMessage'))).toBeVisible()
})
