/** Omitting trailing arguments gives a prefix that matches every query of that kind. */
const createKeyFactory = root => (...parts) => [root, ...parts]

export const queryKeys = {
  account: ['account'],
  entitlement: ['entitlement'],
  exports: ['exports'],
  profiles: ['profiles'],
  profileDefaults: ['profileDefaults'],
  products: createKeyFactory('products'),
  words: createKeyFactory('words'),
  stories: createKeyFactory('stories'),
  story: createKeyFactory('story'),
  progress: createKeyFactory('progress'),
  levelChanges: createKeyFactory('levelChanges')
}

export const isStoryKey = queryKey => queryKey[0] === queryKeys.story()[0]
