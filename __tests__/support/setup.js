import AsyncStorage from '@react-native-async-storage/async-storage'
import { notifyManager, timeoutManager } from '@tanstack/react-query'
import { act, configure } from '@testing-library/react-native'

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'))
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
// A scene has about 100 shapes, which every query would walk. The browser flows draw them.
jest.mock('react-native-svg', () => ({ __esModule: true, ...jest.requireActual('react-native-svg'), SvgXml: 'SvgXml' }))
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }))
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }])
}))

// React records a stack for every element that it creates, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 10

// The first render of a test file also loads modules lazily.
configure({ asyncUtilTimeout: 20_000 })

// React Query notifies components from a timer, outside the `act` call of the test.
notifyManager.setNotifyFunction(notify => act(() => { notify() }))

// React Query's garbage collection timers would keep the process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout (callback, delay) {
    const timer = setTimeout(callback, delay)
    timer.unref?.()
    return timer
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: timer => clearInterval(timer)
})

beforeEach(() => AsyncStorage.clear())
