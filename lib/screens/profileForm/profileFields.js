export const LEXILE_RANGE = { min: 100, max: 1400, step: 50 }
export const TTS_RATE_RANGE = { min: 0.5, max: 1.5, step: 0.1 }
export const MAX_NAME_LENGTH = 20
export const NAME_PATTERN = /^(?=.*\p{L})[\p{L}\p{M}\p{N} '’.-]+$/u
export const MAX_VALUE_COUNT = 3

// A null `lexile` follows the birth year and a null `passageMode` follows the level, until the adult sets them.
const NEW_PROFILE_FIELDS = {
  name: '',
  avatar: null,
  birthYear: null,
  language: null,
  lexile: null,
  values: [],
  font: 'standard',
  textSize: 'm',
  ttsVoice: null,
  ttsRate: 1,
  quizzesOn: true,
  heroName: '',
  heroPronoun: 'they',
  autoLevel: true,
  passageMode: null
}

export const createNewProfileFields = ({ avatar, language }) => ({ ...NEW_PROFILE_FIELDS, avatar, language })

export const pickProfileFields = (profile) =>
  Object.fromEntries(Object.keys(NEW_PROFILE_FIELDS).map((key) => [key, profile[key]]))

export const normalizeName = (name) => name.normalize('NFC').replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ').trim()

/** Returns `fields` with clean names. A blank `heroName` becomes the profile's `name`. */
export const normalizeFields = (fields) => {
  const name = normalizeName(fields.name)
  return { ...fields, name, heroName: normalizeName(fields.heroName) || name }
}

/** Returns the entries of `fields` that differ from `initialFields`. */
export const pickChangedFields = (fields, initialFields) =>
  Object.fromEntries(Object.entries(fields).filter(([key, value]) => JSON.stringify(value) !== JSON.stringify(initialFields[key])))

/** Returns `fields` without the null entries, for which the server applies its defaults. */
export const omitUnsetFields = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null))

/** Returns the `lexile` and `passageMode` in effect, given the server's `profileDefaults`. */
export const resolveLevelFields = ({ birthYear, lexile, passageMode }, profileDefaults) => {
  const resolvedLexile = lexile ?? profileDefaults.items.find((item) => item.birthYear === birthYear)?.lexile ?? LEXILE_RANGE.min
  return { lexile: resolvedLexile, passageMode: passageMode ?? resolvedLexile <= profileDefaults.passageModeMaxLexile }
}

/** Returns the error code with which the server would refuse another profile, or `null`. */
export const findPlanLimitCode = (entitlement, profileCount) => {
  if (!entitlement.isEntitled) return 'subscription_required'
  if (profileCount < entitlement.profileLimit) return null
  return entitlement.plan === 'individual' ? 'upgrade_required' : 'profile_limit_reached'
}
