import { loadVoices } from '../../lib/tts/loadVoices'

const VOICES = [{ identifier: 'en-US-1', language: 'en-US' }]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it.each([
  ['is empty', async () => []],
  ['rejects', () => Promise.reject(new Error('engine is starting'))],
  ['hangs', () => new Promise(() => {})]
])('reports the voices when the first request %s', async (description, getFirstResponse) => {
  const getVoices = jest.fn().mockImplementationOnce(getFirstResponse).mockResolvedValue(VOICES)
  const onLoad = jest.fn()
  loadVoices({ getVoices }, onLoad)
  await jest.runAllTimersAsync()
  expect(onLoad.mock.calls).toEqual([[VOICES]])
})

it('reports no voices after four empty responses', async () => {
  const getVoices = jest.fn().mockResolvedValue([])
  const onLoad = jest.fn()
  loadVoices({ getVoices }, onLoad)
  await jest.runAllTimersAsync()
  expect(getVoices).toHaveBeenCalledTimes(4)
  expect(onLoad.mock.calls).toEqual([[[]]])
})
