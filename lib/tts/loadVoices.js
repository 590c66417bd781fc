const MAX_ATTEMPT_COUNT = 4
const ATTEMPT_INTERVAL_MS = 1500

/**
 * Reports the engine's voices through `onLoad`. While an engine starts, its list can be empty,
 * reject or hang, so it is requested up to `MAX_ATTEMPT_COUNT` times before `[]` is reported.
 * A response that arrives after that is still reported.
 * @returns {() => void} Cancels the loading.
 */
export const loadVoices = (engine, onLoad) => {
  let isCanceled = false
  let timeoutId

  const cancel = () => {
    isCanceled = true
    clearTimeout(timeoutId)
  }

  const requestVoices = async attemptCount => {
    if (attemptCount === MAX_ATTEMPT_COUNT) return onLoad([])
    timeoutId = setTimeout(requestVoices, ATTEMPT_INTERVAL_MS, attemptCount + 1)
    const voices = await engine.getVoices().catch(() => [])
    if (isCanceled || voices.length === 0) return
    cancel()
    onLoad(voices)
  }

  requestVoices(0)
  return cancel
}
