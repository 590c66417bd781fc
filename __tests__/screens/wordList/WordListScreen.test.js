import { act, screen } from '@testing-library/react-native'
import { WordListScreen } from '../../../lib/screens/wordList/WordListScreen'
import { buildProfile, buildWord, renderScreen, replyError } from '../../support'
import { press, typeInto } from '../../support/actions'

jest.useFakeTimers()

const FIELD_LABEL = 'Add a word or phrase'
const DEFINITION_LABEL = 'Meaning shown when the word is tapped'
const BATCH_ROUTE = 'POST /profiles/:id/words/batch'
const profile = buildProfile()
const lantern = buildWord({ timesSeen: 3 })

const renderWordList = (routes) => renderScreen(WordListScreen, {
  params: { profileId: profile.id },
  routes: { 'GET /profiles': { items: [profile] }, 'GET /profiles/:id/words': { items: [lantern] }, ...routes }
})

test('shows the times seen and the mastered state', async () => {
  await renderWordList({ 'GET /profiles/:id/words': { items: [lantern, buildWord({ word: 'whisper', timesSeen: 5, mastered: true })] } })
  expect(await screen.findByRole('button', { name: /^lantern/ })).toHaveTextContent(/Seen in 3 stories$/)
  expect(screen.getByRole('button', { name: /^whisper/ })).toHaveTextContent(/Mastered/)
})

test('an invalid word shows the reason and sends nothing', async () => {
  const { server } = await renderWordList()
  await typeInto(FIELD_LABEL, 'hello@')
  await press('Add word')
  expect(screen.getByRole('alert')).toHaveTextContent(/letters, spaces and hyphens/)
  expect(server.getRequests(BATCH_ROUTE)).toEqual([])
})

test('a pasted list adds the valid words, and names and keeps the others', async () => {
  const { server } = await renderWordList({
    [BATCH_ROUTE]: { items: [buildWord({ word: 'glimmer' })], rejected: [{ word: 'Lantern', code: 'duplicate_word' }] }
  })
  await typeInto(FIELD_LABEL, 'glimmer\nhello@, Lantern')
  await press('Add 3 words')
  expect(await screen.findByRole('alert')).toHaveTextContent(/hello@\. Use.*Lantern\. That word is already/s)
  expect(server.getRequests(BATCH_ROUTE)[0].body).toEqual({ words: ['glimmer', 'Lantern'] })
  expect(await screen.findByText('glimmer')).toBeVisible()
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('hello@, Lantern')
})

test('offline, the input stays in the field', async () => {
  const { server } = await renderWordList()
  await typeInto(FIELD_LABEL, 'glimmer')
  await act(() => server.setOnline(false))
  await press('Add word')
  expect(await screen.findByRole('alert')).toHaveTextContent(/offline/)
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('glimmer')
})

test('deleting the last word shows the empty state', async () => {
  await renderWordList({ 'DELETE /words/:id': undefined })
  await press('Delete lantern')
  await press('Delete word')
  expect(await screen.findByText('No practice words yet')).toBeVisible()
})

test('saves an edited definition', async () => {
  const { server } = await renderWordList({ 'PATCH /words/:id': ({ body }) => ({ ...lantern, ...body }) })
  await press(/^lantern/)
  await typeInto(DEFINITION_LABEL, ' A lamp\nwith a handle. ')
  await press('Save definition')
  expect(server.getRequests('PATCH /words/:id')).toMatchObject([{ params: { id: lantern.id }, body: { definition: 'A lamp with a handle.' } }])
})

test('a refused definition stays in its field', async () => {
  await renderWordList({ 'PATCH /words/:id': replyError(422, 'blocked_text') })
  await press(/^lantern/)
  await typeInto(DEFINITION_LABEL, 'Refused text')
  await press('Save definition')
  expect(await screen.findByRole('alert')).toHaveTextContent(/be used in children/)
  expect(screen.getByLabelText(DEFINITION_LABEL)).toHaveDisplayValue('Refused text')
})

test('closing an edited definition asks first and can keep the draft', async () => {
  await renderWordList()
  await press(/^lantern/)
  await typeInto(DEFINITION_LABEL, 'A lamp')
  await press('Cancel')
  await press('Keep editing')
  expect(screen.getByLabelText(DEFINITION_LABEL)).toHaveDisplayValue('A lamp')
})

test('a definition that arrives while its sheet is open fills the field', async () => {
  const { server, session } = await renderWordList({ 'GET /profiles/:id/words': { items: [{ ...lantern, definition: null }] } })
  await press(/^lantern/)
  server.setRoutes({ 'GET /profiles/:id/words': { items: [{ ...lantern, definition: 'A lamp' }] } })
  await act(() => session.queryClient.invalidateQueries())
  expect(await screen.findByDisplayValue('A lamp')).toBeVisible()
})
