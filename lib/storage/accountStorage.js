import AsyncStorage from '@react-native-async-storage/async-storage'

const ROOT_PREFIX = 'storytrail/'

const getAccountPrefix = accountId => `${ROOT_PREFIX}${accountId}/`

/** Resolves with whether `operation` succeeded. The app keeps working from memory when the device's store fails. */
function attempt (operation) {
  return operation.then(() => true, () => false)
}

async function removeKeys (shouldRemove) {
  const keys = (await AsyncStorage.getAllKeys()).filter(shouldRemove)
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}

/** Removes the keys under `prefix` of every account. */
export function removeFromAllAccounts (prefix) {
  return attempt(removeKeys(key => key.startsWith(ROOT_PREFIX) && key.split('/').slice(2).join('/').startsWith(prefix)))
}

/** Removes the data of every account except `accountId`. */
export function removeOtherAccounts (accountId) {
  return attempt(removeKeys(key => key.startsWith(ROOT_PREFIX) && !key.startsWith(getAccountPrefix(accountId))))
}

/** JSON values in AsyncStorage under one account's prefix. No method rejects. */
export function createAccountStorage (accountId) {
  const accountPrefix = getAccountPrefix(accountId)
  let isWritable = true

  const remove = key => attempt(AsyncStorage.removeItem(accountPrefix + key))

  async function readPairs (prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(accountPrefix + prefix))
    return keys.length > 0 ? AsyncStorage.multiGet(keys) : []
  }

  return {
    /** Returns `{ key, value, size }` for each key under `prefix`, and removes values that are not valid JSON. */
    async readAll (prefix) {
      const pairs = await readPairs(prefix).catch(() => [])
      return pairs.flatMap(([storedKey, json]) => {
        const key = storedKey.slice(accountPrefix.length)
        try {
          return [{ key, value: JSON.parse(json), size: json.length }]
        } catch {
          remove(key)
          return []
        }
      })
    },
    /** Resolves with whether the value was stored. */
    write: async (key, value) => isWritable && attempt(AsyncStorage.setItem(accountPrefix + key, JSON.stringify(value))),
    remove,
    /** Removes everything and ignores later writes, such as those of screens that unmount after sign-out. */
    destroy () {
      isWritable = false
      return removeFromAllAccounts('')
    }
  }
}
