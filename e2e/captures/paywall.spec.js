import { expect, test } from '../support'
import { chooseInDevMenu, signIn } from '../support/subscription'

test('first offer and checkout results', async ({ app, capture, newFamily, page, t }) => {
  await signIn({ app, page, t }, newFamily.email)
  const purchaseButton = app.getButton(t('paywall.action.trial'))
  await expect(purchaseButton).toBeVisible()
  await capture('paywall')

  await app.getButton(t('account.delete')).scrollIntoViewIfNeeded()
  await capture('paywall-links')

  await app.getButton(t('paywall.restore')).click()
  await expect(app.getText(t('paywall.outcome.not_found.title'))).toBeVisible()
  await capture('paywall-nothing-to-restore')

  await chooseInDevMenu(page, 'Store: refuse')
  await purchaseButton.click()
  await expect(app.getText(t('errors.purchase_refused'))).toBeVisible()
  await capture('paywall-refused')

  await chooseInDevMenu(page, 'Store: pending')
  await purchaseButton.click()
  await expect(app.getText(t('paywall.outcome.pending.title'))).toBeVisible()
  await capture('paywall-pending')
})

test('locked, store unavailable, expired and past due', async ({ app, capture, family, page, t }) => {
  await family.setSubscription('family', 'expired')
  await app.open(family)
  await expect(app.getButton(t('common.askGrownUp'))).toBeVisible()
  await capture('paywall-locked')

  await chooseInDevMenu(page, 'Store: unavailable')
  await app.getButton(t('common.askGrownUp')).click()
  await app.passGate()
  await expect(app.getText(t('errors.store_unavailable'))).toBeVisible()
  await capture('paywall-store-unavailable')

  await chooseInDevMenu(page, 'Store: trialing')
  await app.getButton(t('common.tryAgain')).click()
  await expect(page.getByRole('radio')).toHaveCount(2)
  await capture('paywall-expired')

  await chooseInDevMenu(page, 'Subscription: past_due')
  await expect(app.getButton(t('paywall.action.updatePayment'))).toBeVisible()
  await capture('paywall-past-due')
})

test('upgrade', async ({ app, capture, family, page, t }) => {
  await family.setSubscription('individual')
  await family.createProfile()
  await app.open(family)
  await page.getByRole('button', { name: t('profilePicker.addReader') }).click()
  await app.passGate()
  await app.getButton(t('planLimit.upgrade_required.action')).click()
  await expect(app.getText(t('paywall.currentPlan'), { exact: true })).toBeVisible()
  await capture('paywall-upgrade')
})
