const MIN_SESSION_SECONDS = 30
const CHECKPOINT_SEGMENT = '/readingSessions/'

const getCheckpointKey = record => `profiles/${record.profileId}${CHECKPOINT_SEGMENT}${record.id}`
const isLongEnough = record => record.activeSeconds >= MIN_SESSION_SECONDS

/** Keeps sessions in progress on the device, and hands finished ones to the outbox. */
export const createSessionStore = (localStore, storyWrites) => {
  const submit = async record => {
    if (!isLongEnough(record)) return
    // The checkpoint outlives the enqueueing, so a kill in between sends the same id again.
    await storyWrites.saveReadingSession(record)
    await localStore.remove(getCheckpointKey(record))
  }

  return {
    submit,
    saveCheckpoint: record => {
      if (isLongEnough(record)) localStore.set(getCheckpointKey(record), record)
    },
    /** Submits the sessions that were in progress when the app was killed. */
    submitCheckpoints: () => localStore.getKeys('profiles/')
      .filter(key => key.includes(CHECKPOINT_SEGMENT))
      .forEach(key => submit(localStore.get(key)))
  }
}
