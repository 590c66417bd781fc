const SLOW_WPM_RATIO = 0.7

const classifySpeed = ({ storyWpm, medianWpm }) => {
  if (storyWpm === null || medianWpm === null) return null
  if (storyWpm > medianWpm) return 'faster'
  if (storyWpm === medianWpm) return 'usual'
  return storyWpm < SLOW_WPM_RATIO * medianWpm ? 'muchSlower' : 'slower'
}

/** Returns the sentence that explains the level `change` to a parent. */
export const describeLevelChange = (change, t) => {
  if (change.reason === 'manual') return t('progress.reason.manual')
  const speed = classifySpeed(change)
  if (change.quizScore === null) return t(`progress.reason.speed.${speed}`)
  return t(speed ? `progress.reason.quizAndSpeed.${speed}` : 'progress.reason.quiz', { score: change.quizScore })
}
