import { SIGN_IN_CODE } from './family'

/** Launches the app on an empty device and signs in through its screens. */
export async function signIn ({ app, page, t }, email) {
  await app.open()
  await page.getByLabel(t('signIn.emailLabel')).fill(email)
  await app.getButton(t('signIn.requestCode')).click()
  await page.getByLabel(t('signIn.codeLabel')).fill(SIGN_IN_CODE)
  await app.getButton(t('signIn.submit')).click()
}

export async function chooseInDevMenu (page, name) {
  await page.keyboard.press('F2')
  await page.getByRole('button', { name }).click()
}
