import { randomUUID } from 'node:crypto'

export const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001'

const CREATED_AT = '2025-03-03T09:00:00Z'

export function buildAccount (overrides) {
  return {
    id: ACCOUNT_ID,
    email: 'parent@example.com',
    interfaceLanguage: 'en-US',
    consentedAt: CREATED_AT,
    adultBirthYears: [1985],
    createdAt: CREATED_AT,
    ...overrides
  }
}

export function buildEntitlement (overrides) {
  return {
    plan: 'family',
    status: 'active',
    isEntitled: true,
    trialEndsAt: null,
    currentPeriodEnd: '2025-04-03T09:00:00Z',
    willRenew: true,
    store: 'app_store',
    profileLimit: 5,
    isTrialEligible: false,
    ...overrides
  }
}

/** The entitlement of an account that has never subscribed. */
export function buildEmptyEntitlement (overrides) {
  const fields = { plan: null, status: null, currentPeriodEnd: null, store: null, profileLimit: 0 }
  return buildEntitlement({ ...fields, isEntitled: false, willRenew: false, isTrialEligible: true, ...overrides })
}

export function buildProfile (overrides) {
  return {
    id: randomUUID(),
    name: 'Mia',
    avatar: 'panda',
    birthYear: 2017,
    language: 'en-US',
    lexile: 500,
    values: ['kindness'],
    font: 'standard',
    textSize: 'm',
    ttsVoice: null,
    ttsRate: 1,
    quizzesOn: true,
    heroName: 'Mia',
    heroPronoun: 'they',
    autoLevel: true,
    passageMode: false,
    createdAt: CREATED_AT,
    storyCount: 0,
    canGenerate: true,
    ...overrides
  }
}

export function buildWord (overrides) {
  return { id: randomUUID(), word: 'lantern', definition: 'A light you can carry.', timesSeen: 0, mastered: false, language: 'en-US', ...overrides }
}

export function buildNode (overrides = {}) {
  const { text = 'Mia ran. The fox hid.', isEnding = false } = overrides
  const choices = [{ id: 'a', label: 'Follow the fox', wasChosenBefore: false }, { id: 'b', label: 'Climb the tree', wasChosenBefore: false }]
  return {
    id: randomUUID(),
    index: 0,
    text,
    wordCount: text.split(/\s+/).length,
    choices: isEnding ? [] : choices,
    chosenChoiceId: null,
    isEnding,
    spriteId: 'robot',
    isCopy: false,
    practiceWordSpans: [],
    ...overrides
  }
}

export function buildStorySummary (overrides) {
  return {
    id: randomUUID(),
    profileId: randomUUID(),
    title: 'The Lost Comet',
    theme: 'space',
    lengthNodes: 5,
    language: 'en-US',
    status: 'in_progress',
    nodeCount: 1,
    currentNodeIndex: 0,
    coverSpriteId: 'robot',
    currentSpriteId: 'robot',
    sourceStoryId: null,
    createdAt: CREATED_AT,
    lastReadAt: CREATED_AT,
    completedAt: null,
    reportedAt: null,
    quizScore: null,
    ...overrides
  }
}

export function buildStory (overrides = {}) {
  const { nodes = [buildNode()] } = overrides
  return buildStorySummary({ nodeCount: nodes.length, heroName: 'Mia', nodes, practiceWords: [], quiz: null, sessions: [], ...overrides })
}

export function buildQuiz (overrides) {
  const questions = [0, 1, 2].map(index => ({
    prompt: `Question ${index + 1}?`,
    options: ['A', 'B', 'C', 'D'].map(letter => `Answer ${index + 1}${letter}`),
    correctIndex: index,
    explanation: `Explanation ${index + 1}.`
  }))
  return { id: randomUUID(), questions, answers: [], score: null, ...overrides }
}

export function buildLevelChange (overrides) {
  return { id: randomUUID(), from: 450, to: 500, reason: 'auto', at: CREATED_AT, quizScore: 3, storyWpm: 90, medianWpm: 80, ...overrides }
}

export function buildProgress (overrides) {
  return {
    lexile: 500,
    totalMinutes: 0,
    listeningMinutes: 0,
    longestSessionSeconds: 0,
    storiesCompleted: 0,
    quizAveragePercent: null,
    isLevelCapped: false,
    wordCount: 0,
    masteredWordCount: 0,
    wpmPoints: [],
    levelChanges: [],
    week: { minutes: 0, storiesCompleted: 0, wpm: null, lexileChange: 0 },
    ...overrides
  }
}

export function buildExport (overrides) {
  return { id: randomUUID(), status: 'pending', url: null, expiresAt: null, createdAt: CREATED_AT, ...overrides }
}
