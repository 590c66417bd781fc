// The server applies the same rule; Story End repeats it so that its figures are available offline.
const MAX_MEASURED_WPM = 400

const sumBy = (items, key) => items.reduce((total, item) => total + item[key], 0)

const calculateWpm = sessions => sumBy(sessions, 'wordsRead') / (sumBy(sessions, 'activeSeconds') / 60)

const isMeasured = session =>
  calculateWpm([session]) <= MAX_MEASURED_WPM && session.listenedWordCount * 2 < session.wordsRead

/**
 * Returns the figures of Story End. `wpm` is null without a measured session, and `quizScore`
 * without a finished quiz. The node that Read again copied counts toward nothing.
 */
export const calculateStoryFigures = ({ nodes, sessions, quiz, practiceWords }) => {
  const newNodes = nodes.filter(node => !node.isCopy)
  const measuredSessions = sessions.filter(isMeasured)
  const metWordIds = new Set(newNodes.flatMap(node => node.practiceWordSpans.map(span => span.wordId)))

  return {
    // A story that was passed too quickly to record any words still had all of its nodes moved past.
    wordCount: sumBy(sessions, 'wordsRead') || sumBy(newNodes, 'wordCount'),
    minutes: Math.round(sumBy(sessions, 'activeSeconds') / 60),
    wpm: measuredSessions.length > 0 ? Math.round(calculateWpm(measuredSessions)) : null,
    quizScore: quiz?.score ?? null,
    questionCount: quiz?.questions.length ?? 0,
    practiceWords: practiceWords.filter(word => metWordIds.has(word.id))
  }
}
