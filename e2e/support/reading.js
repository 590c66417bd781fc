/** Returns the actions of a child in the Reader and the Quiz. They work in any language. */
export function createReadingDriver (page, app, t) {
  async function openProfile (profile) {
    await page.getByRole('button', { name: new RegExp(`^${profile.name},`) }).click()
  }

  /** Opens the story that `profile` read last, from the Profile Picker. */
  async function continueStory (profile) {
    await openProfile(profile)
    await app.getButton(t('common.continue')).click()
  }

  /** Finds the first paragraph of `node`. Text is compared without regard to the kind of space. */
  function getNodeText (node) {
    return page.getByLabel(node.text.split('\n')[0]).filter({ visible: true })
  }

  function getChoice (node, index) {
    return app.getButton(t('reader.choiceLabel', { letter: 'ABC'[index], label: node.choices[index].label }))
  }

  return { openProfile, continueStory, getNodeText, getChoice }
}
