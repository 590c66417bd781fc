import { expect, test } from '../support'
import { getRow, holdRequests, openHub, patchReply } from '../support/adult'

test('account', async ({ app, family, page, t, capture }) => {
  for (const [name, avatar] of [['Leo', 'lion'], ['Maya', 'cat-face'], ['Anika', 'frog']]) await family.createProfile({ name, avatar })
  await openHub({ app, family, t })
  await getRow(page, t('account.title')).click()
  await capture('account')
  await getRow(page, t('dataExport.row')).click()
  await app.getButton(t('dataExport.none.action')).click()
  await expect(app.getButton(t('dataExport.ready.action'))).toBeVisible()
  await capture('account-export')
  await app.getButton(t('common.close')).click()

  for (const [key, name, closeKey] of [
    ['account.signOut', 'account-sign-out', 'common.cancel'],
    ['legal.terms.title', 'legal-terms', 'common.back'],
    ['legal.privacy.title', 'legal-privacy', 'common.back'],
    ['licenses.title', 'licenses', 'common.back']
  ]) {
    await getRow(page, t(key)).click()
    await capture(name)
    await app.getButton(t(closeKey)).click()
  }

  await page.evaluate(() => { window.open = () => null })
  await getRow(page, t('account.delete')).click()
  await app.getButton(t('deleteAccount.openStore')).click()
  await capture('account-delete-store')
  await app.getButton(t('common.continue')).click()
  await capture('account-delete')

  await family.setSubscription('family', 'past_due')
  await openHub({ app, family, t })
  await capture('adult-hub-past-due')
  await getRow(page, t('account.title')).click()
  await capture('account-past-due')
})

test('trial, failed export and unsent reading', async ({ app, family, page, reading, t, capture }) => {
  await family.setSubscription('individual', 'trialing')
  const profile = await family.createProfile()
  const story = await family.createStory(profile, { nodeCount: 1 })
  await patchReply(page, '/exports', () => ({ items: [{ id: story.id, status: 'failed', url: null }] }))
  await holdRequests(page, '/stories/*/position')
  await app.open(family)
  await reading.continueStory(profile)
  await expect(reading.getNodeText(story.nodes[0])).toBeVisible()
  await page.reload()
  await app.getButton(t('common.grownUps')).click()
  await app.passGate()
  await getRow(page, t('account.title')).click()
  await capture('account-trial')

  await getRow(page, t('dataExport.row')).click()
  await capture('account-export-failed')
  await app.getButton(t('common.close')).click()
  await getRow(page, t('account.signOut')).click()
  await expect(app.getText(t('signOut.unsent.title'))).toBeVisible()
  await capture('account-sign-out-unsent')
})
