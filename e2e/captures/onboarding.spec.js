import { API_URL, test } from '../support'

test('profile picker', async ({ page, app, family, t, capture }) => {
  await app.open(family)
  await app.getText(t('profilePicker.emptyTitle')).waitFor()
  await capture('profile-picker-empty')

  await family.createStory(await family.createProfile(), { nodeCount: 1 })
  await family.createProfile({ name: 'Leo', avatar: 'lion' })
  await family.createProfile({ name: 'Anna-Katharina Marie', avatar: 'frog' })
  await page.reload()
  await app.getText('Anna-Katharina Marie').waitFor()
  await capture('profile-picker')
})

test('profile picker without data', async ({ page, app, family, t, capture }) => {
  let releaseRequests
  const released = new Promise(resolve => { releaseRequests = resolve })
  await page.route(`${API_URL}/profiles`, route => released.then(() => route.abort()))
  await app.open(family)
  await page.getByRole('progressbar').waitFor()
  await capture('profile-picker-loading')

  releaseRequests()
  await app.getText(t('errors.offline')).waitFor()
  await capture('profile-picker-offline')
})
