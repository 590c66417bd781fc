const PREFIX = 'state/'

/** Small persistent values with synchronous reads. Keys under `profiles/<profileId>/` are removed with that profile. */
export async function loadLocalStore (storage) {
  const records = await storage.readAll(PREFIX)
  const values = new Map(records.map(({ key, value }) => [key.slice(PREFIX.length), value]))

  return {
    get: key => values.get(key),
    getKeys: prefix => [...values.keys()].filter(key => key.startsWith(prefix)),
    set (key, value) {
      values.set(key, value)
      return storage.write(PREFIX + key, value)
    },
    remove (key) {
      values.delete(key)
      return storage.remove(PREFIX + key)
    }
  }
}
