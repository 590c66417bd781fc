import { createEmail, expect, test } from '../support'
import { chooseInDevMenu, signIn } from '../support/subscription'

test('acceptance check 1: a new account sees the Paywall, and after the trial an empty Profile Picker', async ({ app, page, t }) => {
  await signIn({ app, page, t }, createEmail())
  await expect(app.getText('Try 7 days free')).toBeVisible()

  await app.getButton('Start free trial').click()

  await expect(app.getText('No readers yet')).toBeVisible()
  await expect(page.getByRole('button', { name: /reader/i })).toHaveAccessibleName('Add your first reader')
})

test('acceptance check 10: with an expired subscription, New story opens the Paywall and old stories still open', async ({ app, family, page, reading }) => {
  const story = await family.createStory(await family.createProfile(), { nodeCount: 2 })
  await family.setSubscription('family', 'expired')
  await app.open(family)
  await page.getByRole('button', { name: /^Maya/ }).click()

  await app.getButton('New story').click()
  await expect(app.getText('New stories need a plan')).toBeVisible()
  await expect(app.getText('$')).toHaveCount(0)

  await app.getButton('Back').click()
  await app.getButton('Continue').click()
  await expect(reading.getNodeText(story.nodes[1])).toBeVisible()
})

test('an adult renews from the locked Paywall and returns to the Library', async ({ app, family, page }) => {
  await family.createProfile()
  await family.setSubscription('family', 'expired')
  await app.open(family)
  await page.getByRole('button', { name: /^Maya/ }).click()
  await app.getButton('New story').click()

  await app.getButton('Ask a grown-up').click()
  await app.passGate()
  await app.getButton('Subscribe').click()

  await app.getButton('New story').click()
  await expect(app.getText('Pick a world')).toBeVisible()
})

test('a purchase that never reached the server is delivered on the next launch', async ({ app, newFamily, page, t }) => {
  await signIn({ app, page, t }, newFamily.email)
  await chooseInDevMenu(page, 'Store: timeout')
  await app.getButton('Start free trial').click()
  await page.waitForFunction(() => Object.keys(window.localStorage).some(key => key.startsWith('dev/purchases/')))

  await page.reload()

  await expect.poll(() => newFamily.request('GET', '/entitlement')).toMatchObject({ status: 'trialing' })
  await expect(app.getText('No readers yet')).toBeVisible()
})
