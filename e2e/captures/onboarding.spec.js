import { API_URL, createEmail, expect, test } from '../support'

test('sign-in', async ({ page, app, t, capture }) => {
  const emailInput = page.getByRole('textbox', { name: t('signIn.emailLabel') })
  const codeInput = page.getByRole('textbox', { name: t('signIn.codeLabel') })
  const submitWrongCode = async () => {
    await codeInput.fill('000000')
    await app.getButton(t('signIn.submit')).click()
    await expect(codeInput).toHaveValue('')
  }

  await app.open()
  await emailInput.waitFor()
  await capture('sign-in-email')

  await emailInput.fill('parent@example')
  await app.getButton(t('signIn.requestCode')).click()
  await capture('sign-in-invalid-email')

  await emailInput.fill(createEmail())
  await app.setOffline(true)
  await app.getButton(t('signIn.requestCode')).click()
  await app.getText(t('signIn.unreachableTitle')).waitFor()
  await capture('sign-in-unreachable')

  await app.setOffline(false)
  await app.getButton(t('signIn.requestCode')).click()
  await codeInput.fill('4827')
  await capture('sign-in-code')

  await submitWrongCode()
  await capture('sign-in-wrong-code')

  for (let failureCount = 1; failureCount <= 5; failureCount++) await submitWrongCode()
  await capture('sign-in-locked')
})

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
  await app.getText(t('common.offlineTitle')).waitFor()
  await capture('profile-picker-offline')
})
