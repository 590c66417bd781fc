import { useTranslation } from 'react-i18next'
import { describeLevelChange } from '../../../lib/screens/progress/describeLevelChange'
import { buildLevelChange, renderHookWithProviders } from '../../support'

test.each([
  [{ quizScore: 3, storyWpm: 90, medianWpm: 80 }, 'Quiz 3 of 3, and faster than usual'],
  [{ quizScore: 3, storyWpm: 80, medianWpm: 80 }, 'Quiz 3 of 3, at the usual speed'],
  [{ quizScore: 1, storyWpm: 70, medianWpm: 100 }, 'Quiz 1 of 3, and a little slower than usual'],
  [{ quizScore: 0, storyWpm: 80, medianWpm: null }, 'Quiz 0 of 3'],
  [{ quizScore: null, storyWpm: 69, medianWpm: 100 }, 'Read much slower than usual'],
  [{ reason: 'manual' }, 'Set by you']
])('%j is explained as "%s"', async (fields, expected) => {
  const { result } = await renderHookWithProviders(() => useTranslation())
  expect(describeLevelChange(buildLevelChange(fields), result.current.t)).toBe(expected)
})
