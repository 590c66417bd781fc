import { createSessionTracker } from '../../lib/readingSession/createSessionTracker'

jest.useFakeTimers()

const advanceSeconds = seconds => jest.advanceTimersByTime(seconds * 1000)

const startTracker = () => {
  const records = []
  const sessionStore = { submit: record => records.push(record), saveCheckpoint: jest.fn() }
  const tracker = createSessionTracker({ profileId: 'profile', storyId: 'story', sessionStore, onIdleChange: jest.fn() })
  tracker.setTimedNode(0)
  const endSession = () => {
    tracker.endSession()
    return records.at(-1)
  }
  return { tracker, records, endSession }
}

describe('active time', () => {
  it('counts every gap of up to 60 s', () => {
    const { tracker, endSession } = startTracker()
    advanceSeconds(50)
    tracker.recordActivity()
    advanceSeconds(55)
    expect(endSession().activeSeconds).toBe(105)
  })

  it('stops after 60 s without activity', () => {
    const { endSession } = startTracker()
    advanceSeconds(200)
    expect(endSession().activeSeconds).toBe(60)
  })

  it.each([[200, 200], [1200, 300]])('credits a confirmed gap of %i s with %i s', (gapSeconds, expected) => {
    const { tracker, endSession } = startTracker()
    advanceSeconds(gapSeconds)
    tracker.confirmReading()
    expect(endSession().activeSeconds).toBe(expected)
  })

  it('does not count while paused', () => {
    const { tracker, endSession } = startTracker()
    advanceSeconds(20)
    tracker.setTimedNode(null)
    advanceSeconds(40)
    tracker.setTimedNode(0)
    advanceSeconds(15)
    expect(endSession().activeSeconds).toBe(35)
  })

  it('never decreases when the device clock is set back', () => {
    const { tracker, endSession } = startTracker()
    advanceSeconds(40)
    tracker.recordActivity()
    jest.setSystemTime(Date.now() - 3_600_000)
    expect(endSession().activeSeconds).toBe(40)
  })

  it('starts a new session after a pause of over 15 minutes', () => {
    const { tracker, records, endSession } = startTracker()
    advanceSeconds(40)
    tracker.setTimedNode(null)
    advanceSeconds(16 * 60)
    tracker.setTimedNode(0)
    advanceSeconds(50)
    endSession()
    expect(records.map(record => record.activeSeconds)).toEqual([40, 50])
    expect(records[0].id).not.toBe(records[1].id)
  })
})

describe('words', () => {
  it('counts a node once, however often it is passed', () => {
    const { tracker, endSession } = startTracker()
    advanceSeconds(60)
    tracker.recordPassedWords({ first: 0, last: 149 })
    tracker.setTimedNode(1)
    tracker.setTimedNode(0)
    tracker.recordPassedWords({ first: 0, last: 149 })
    expect(endSession().wordsRead).toBe(150)
  })

  it('leaves out 150 words that are skipped in 3 s', () => {
    const { tracker, endSession } = startTracker()
    advanceSeconds(60)
    tracker.recordPassedWords({ first: 0, last: 119 })
    tracker.setTimedNode(1)
    advanceSeconds(3)
    tracker.recordPassedWords({ first: 0, last: 149 })
    expect(endSession().wordsRead).toBe(120)
  })

  it('counts each heard word once, as both listened and read', () => {
    const { tracker, endSession } = startTracker()
    tracker.recordListenedWords({ first: 0, last: 9 })
    tracker.recordListenedWords({ first: 5, last: 14 })
    expect(endSession()).toMatchObject({ wordsRead: 15, listenedWordCount: 15 })
  })
})
