import { expect, test } from '../support'
import { signIn } from '../support/subscription'

const CHOICE_INDEXES = [1, 0, 1, 0]

async function createFirstProfile ({ app, page, t }, name) {
  await app.getButton(t('profilePicker.addFirstReader')).click()
  await app.passGate()
  await page.getByLabel(t('profileForm.name'), { exact: true }).fill(name)
  await app.getButton(new RegExp(`^${t('profileForm.birthYear')}`)).click()
  await page.getByRole('radio', { name: String(new Date().getFullYear() - 9) }).click()
  await app.getButton(t('profileForm.create')).click()
  await app.getButton(t('consent.agree')).click()
}

/** Clicks `button`, and returns the node that it generates once that is on screen. */
async function generateNode ({ page, reading }, button) {
  const response = page.waitForResponse(candidate => candidate.url().endsWith('/nodes') && candidate.request().method() === 'POST')
  await button.click()
  const node = await (await response).json()
  await expect(reading.getNodeText(node)).toBeVisible()
  return node
}

async function answerQuiz ({ app, page, t }, questions) {
  for (const [index, { options, correctIndex }] of questions.entries()) {
    await page.getByLabel(options[correctIndex], { exact: true }).click()
    await app.getButton(t(index < questions.length - 1 ? 'quiz.next' : 'quiz.finish')).click()
  }
}

test('a new family reads a whole story and finds it again on another device', async ({ app, newFamily, page, reading, t }) => {
  await signIn({ app, page, t }, newFamily.email)
  await app.getButton(t('paywall.action.trial')).click()
  await createFirstProfile({ app, page, t }, 'Zoë')
  await reading.openProfile({ name: 'Zoë' })
  await app.getButton(t('library.newStory')).click()
  await page.getByRole('radio', { name: t('themes.jungle') }).click()

  // The app requests the quiz as soon as the ending is on screen.
  const quizResponse = page.waitForResponse(candidate => candidate.url().endsWith('/quiz') && candidate.request().method() === 'POST', { timeout: 0 })
  let node = await generateNode({ page, reading }, app.getButton(t('storySetup.submit')))
  for (const index of CHOICE_INDEXES) node = await generateNode({ page, reading }, reading.getChoice(node, index))
  await app.getButton(t('reader.startQuiz')).click()
  const response = await quizResponse
  await answerQuiz({ app, page, t }, (await response.json()).questions)
  await expect(page.getByRole('heading', { name: 'You did it, Zoë!' })).toBeVisible()

  const storyPath = new URL(response.url()).pathname.replace('/quiz', '')
  await expect.poll(() => newFamily.request('GET', storyPath)).toMatchObject({
    theme: 'jungle',
    status: 'completed',
    nodes: ['b', 'a', 'b', 'a', null].map(chosenChoiceId => ({ chosenChoiceId, text: expect.stringContaining('Zoë') }))
  })
  await signIn({ app, page, t }, newFamily.email)
  await reading.openProfile({ name: 'Zoë' })
  await expect(app.getButton(t('library.completedLabel', { title: node.storyTitle }))).toBeVisible()
})
