import { expect, test } from '../support'
import { captureWithKeyboard } from '../support/adult'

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
  await captureWithKeyboard({ page, capture }, page.getByLabel(t('adultGate.yearLabel')), 'adult-gate-recovery-keyboard')
})
