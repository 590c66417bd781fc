import { act, waitFor } from '@testing-library/react-native'
import { useAddWords, useWords } from '../../lib/api'
import { buildWord, renderHookWithProviders } from '../support'

test("added words take the server's order, newest first", async () => {
  const [stored, first, second] = ['lantern', 'glimmer', 'whisper'].map(word => buildWord({ word }))
  const { result } = await renderHookWithProviders(() => ({ words: useWords('p1').data, addWords: useAddWords('p1').mutateAsync }), {
    routes: { 'GET /profiles/:id/words': { items: [stored] }, 'POST /profiles/:id/words/batch': { items: [first, second], rejected: [] } }
  })
  await waitFor(() => expect(result.current.words).toEqual([stored]))

  await act(() => result.current.addWords(['glimmer', 'whisper']))

  await waitFor(() => expect(result.current.words).toEqual([second, first, stored]))
})
