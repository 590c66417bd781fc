import { test } from '../support'
import { captureWithKeyboard, getRow, openHub, patchReply } from '../support/adult'

test('word list', async ({ app, family, page, t, capture }) => {
  const input = page.getByLabel(t('wordList.fieldLabel'))
  await family.createProfile()
  await patchReply(page, '/profiles/*/words', ({ items }) => ({ items: items.map((word, index) => ({ ...word, timesSeen: index, mastered: index >= 5 })) }))
  await openHub({ app, family, t })
  await getRow(page, t('adultHub.wordList')).click()
  await capture('words-empty')
  await input.fill('lantern\nglimmer\ncourage\nwell-known\nhello@\nenormous\nTaschenlampe')
  await captureWithKeyboard({ page, capture }, input, 'words-paste-keyboard')
  await app.getButton(t('wordList.add', { count: 7 })).click()
  await capture('words-pasted')

  await openHub({ app, family, t })
  await getRow(page, t('adultHub.wordList')).click()
  await input.fill('hello@')
  await app.getButton(t('wordList.add', { count: 1 })).click()
  await capture('words-error')
  await getRow(page, 'lantern').click()
  await capture('words-definition')
  await captureWithKeyboard({ page, capture }, page.getByLabel(t('wordList.definitionLabel')), 'words-definition-keyboard')
  await app.getButton(t('common.cancel')).click()
  await app.getButton(t('wordList.deleteLabel', { word: 'Taschenlampe' })).click()
  await capture('words-delete')
})
