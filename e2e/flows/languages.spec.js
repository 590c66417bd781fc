import { expect, test } from '../support'

test.use({ locale: 'fr-CA', language: 'fr' })

test('the app starts in the device language, and reader screens use the profile language', async ({ app, family, reading }) => {
  await app.open()
  await expect(app.getButton('Recevoir un code')).toBeVisible()

  const profile = await family.createProfile({ language: 'es' })
  await app.open(family)
  await expect(app.getText('Qui va lire ?')).toBeVisible()

  await reading.openProfile(profile)
  await expect(app.getText('¡Hola, Maya!')).toBeVisible()
  await app.getButton('Nuevo cuento').click()
  await expect(app.getText('Elige un mundo')).toBeVisible()
})
