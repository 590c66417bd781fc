import { randomUUID } from 'node:crypto'
import { API_URL } from './addresses'

export const SIGN_IN_CODE = '123456'
export const ADULT_BIRTH_YEAR = 1985

export function createEmail () {
  return `parent-${randomUUID().slice(0, 8)}@example.com`
}

async function sendRequest (token, method, path, body) {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) }
  const response = await fetch(API_URL + path, { method, headers, body: body && JSON.stringify(body) })
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`)
  return response.status === 204 ? undefined : response.json()
}

/** Signs a new account in. */
export async function createFamily ({ language, profileDefaults }) {
  const email = createEmail()
  await sendRequest(null, 'POST', '/auth/code', { email, language })
  const credentials = await sendRequest(null, 'POST', '/auth/verify', { email, code: SIGN_IN_CODE, language })
  return { email, credentials, ...createFamilyDriver({ token: credentials.token, language, profileDefaults }) }
}

/** Returns functions that arrange an account's data through the real API. */
export function createFamilyDriver ({ token, language, profileDefaults }) {
  const request = (...args) => sendRequest(token, ...args)

  function setSubscription (plan = 'family', status = 'active') {
    return request('POST', '/dev/subscription', { plan, status })
  }

  function addAdultBirthYear () {
    return request('POST', '/account/adult-birth-years', { year: ADULT_BIRTH_YEAR })
  }

  function createProfile (fields) {
    const defaults = { name: 'Maya', avatar: 'cat-face', birthYear: 2018, lexile: 500, language }
    return request('POST', '/profiles', { ...defaults, ...profileDefaults, ...fields })
  }

  /** Creates a story with `nodeCount` nodes, always taking the first choice, and moves the position to the last. */
  async function createStory (profile, { theme = 'space', lengthNodes = 5, nodeCount = lengthNodes } = {}) {
    const { id } = await request('POST', `/profiles/${profile.id}/stories`, { theme, lengthNodes })
    let node
    for (let index = 0; index < nodeCount; index++) {
      node = await request('POST', `/stories/${id}/nodes`, { index, choiceId: node?.choices[0].id })
    }
    if (node) await request('PUT', `/stories/${id}/position`, { nodeIndex: node.index, readAt: new Date() })
    return request('GET', `/stories/${id}`)
  }

  function saveReadingSession (story, { wpm = 100, activeSeconds = 300, endedAt = new Date() } = {}) {
    return request('PUT', `/reading-sessions/${randomUUID()}`, {
      storyId: story.id,
      startedAt: new Date(endedAt - activeSeconds * 1000),
      endedAt,
      activeSeconds,
      wordsRead: Math.round(wpm * activeSeconds / 60),
      listenedWordCount: 0
    })
  }

  /** Completes a story that has its ending, after a quiz with `correctCount` correct answers if that is given. */
  async function completeStory (story, { correctCount } = {}) {
    if (correctCount !== undefined) {
      const { questions } = await request('POST', `/stories/${story.id}/quiz`)
      const answers = questions.map(({ correctIndex }, index) => index < correctCount ? correctIndex : (correctIndex + 1) % 4)
      await request('PUT', `/stories/${story.id}/quiz/answers`, { answers })
    }
    await request('POST', `/stories/${story.id}/completion`, {})
  }

  return { request, setSubscription, addAdultBirthYear, createProfile, createStory, saveReadingSession, completeStory }
}
