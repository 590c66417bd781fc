import { createEmail, expect, test } from '../support'
import { captureWithKeyboard } from '../support/adult'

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
  await captureWithKeyboard({ page, capture }, emailInput, 'sign-in-email-keyboard')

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
  await captureWithKeyboard({ page, capture }, codeInput, 'sign-in-code-keyboard')

  for (let failureCount = 1; failureCount <= 5; failureCount++) await submitWrongCode()
  await capture('sign-in-locked')
})
