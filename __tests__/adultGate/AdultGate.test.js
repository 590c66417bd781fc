import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { BackHandler, Text, TextInput } from 'react-native'
import { AdultGate } from '../../lib/adultGate/AdultGate'
import { useAdultGate } from '../../lib/adultGate/AdultGateContext'
import { BottomSheet } from '../../lib/components/BottomSheet'
import { Button } from '../../lib/components/Button'
import { UnsavedChangesGuard } from '../../lib/components/UnsavedChangesGuard'
import { buildAccount, changeAppState, createDeferred, renderScreen, replyError } from '../support'
import { press, typeInto } from '../support/actions'

const YEARS_ROUTE = 'POST /account/adult-birth-years'
const NEW_ACCOUNT = { 'GET /account': buildAccount({ adultBirthYears: [] }) }

jest.useFakeTimers()

const Content = ({ checkout, hasSheet = false }) => {
  const [text, setText] = useState('')
  const { keepOpenDuring } = useAdultGate()
  return (
    <>
      <TextInput accessibilityLabel='Protected' value={text} onChangeText={setText} />
      <Button title='Checkout' onPress={() => keepOpenDuring(() => checkout.promise)} />
      <BottomSheet isVisible={hasSheet}><Text>Open sheet</Text></BottomSheet>
      <UnsavedChangesGuard hasChanges={text !== ''} />
    </>
  )
}

const renderGate = (options, contentProps) => {
  const AdultScreen = ({ navigation }) => <AdultGate onCancel={() => navigation.pop()}><Content {...contentProps} /></AdultGate>
  return renderScreen(AdultScreen, options)
}

const enterYear = async (year) => {
  await screen.findByText('Ask a grown-up')
  // The last match is the key; earlier ones are digits already entered.
  for (const digit of year) fireEvent.press(screen.getAllByText(digit).at(-1))
  await press('Continue')
}

const renderOpenGate = async (contentProps) => {
  const view = await renderGate({}, contentProps)
  await enterYear('1985')
  return view
}

describe('entering a year', () => {
  test('a stored year opens the gate', async () => {
    await renderOpenGate()
    expect(screen.getByLabelText('Protected')).toBeVisible()
  })

  test('another adult year mounts nothing', async () => {
    await renderGate()
    await enterYear('1990')
    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t work/)
    expect(screen.queryByLabelText('Protected', { includeHiddenElements: true })).toBeNull()
  })

  test('an incomplete year does not count as a failure', async () => {
    const { session } = await renderGate()
    await enterYear('19')
    expect(screen.getByRole('alert')).toHaveTextContent(/all four digits/)
    expect(session.localStore.get('adultGate/attempts')).toBeUndefined()
  })

  test('a stored year opens the gate offline', async () => {
    const { server } = await renderGate()
    await screen.findByText('Ask a grown-up')
    await act(() => server.setOnline(false))
    await enterYear('1985')
    expect(screen.getByLabelText('Protected')).toBeVisible()
  })
})

describe('the first year', () => {
  test('is announced as remembered and sent to the server', async () => {
    const { server } = await renderGate({ routes: { ...NEW_ACCOUNT, [YEARS_ROUTE]: buildAccount({ adultBirthYears: [1990] }) } })
    await screen.findByText(/We’ll remember it/)
    await enterYear('1990')
    await screen.findByLabelText('Protected')
    expect(server.getRequests(YEARS_ROUTE)[0].body).toEqual({ year: 1990 })
  })

  test('must belong to an adult', async () => {
    const { server } = await renderGate({ routes: NEW_ACCOUNT })
    await enterYear('1876')
    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t work/)
    expect(server.getRequests(YEARS_ROUTE)).toEqual([])
  })

  test('is remembered on the device when entered offline', async () => {
    const { server } = await renderGate({ routes: NEW_ACCOUNT })
    await screen.findByText('Ask a grown-up')
    await act(() => server.setOnline(false))
    await enterYear('1990')
    await screen.findByLabelText('Protected')
    await changeAppState('background')
    await enterYear('1980')
    expect(screen.getByRole('alert')).toHaveTextContent(/didn’t work/)
  })

  test('is refused if another device has stored a different one', async () => {
    const { server } = await renderGate({ routes: { ...NEW_ACCOUNT, [YEARS_ROUTE]: replyError(400, 'invalid_code') } })
    await screen.findByText('Ask a grown-up')
    server.setRoutes({ 'GET /account': buildAccount() })
    await enterYear('1990')
    expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t work/)
  })
})

describe('the lock', () => {
  test('the failure count and the lock survive a restart', async () => {
    for (const year of ['2015', '2016', '2017']) {
      const { unmount } = await renderGate()
      await enterYear(year)
      unmount()
    }
    await renderGate()
    expect(await screen.findByRole('alert')).toHaveTextContent(/Locked/)
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
  })

  test('counts down and ends after 60 s', async () => {
    await renderGate({ localState: { 'adultGate/attempts': { failureCount: 2, lockedUntil: 0 } } })
    await enterYear('2015')
    await act(() => jest.advanceTimersByTime(59_000))
    expect(screen.getByRole('alert')).toHaveTextContent(/in 1 second\./)
    await act(() => jest.advanceTimersByTime(1000))
    await enterYear('1985')
    expect(screen.getByLabelText('Protected')).toBeVisible()
  })
})

describe('closing again', () => {
  test('the background hides the content and its open sheet', async () => {
    await renderOpenGate({ hasSheet: true })
    await changeAppState('background')
    expect(screen.queryByLabelText('Protected')).toBeNull()
    expect(screen.queryByText('Open sheet', { includeHiddenElements: true })).toBeNull()
  })

  test('passing again resumes with the edits', async () => {
    await renderOpenGate()
    await typeInto('Protected', 'draft')
    await changeAppState('background')
    await enterYear('1985')
    expect(screen.getByLabelText('Protected')).toHaveDisplayValue('draft')
  })

  test('the background does not close it during checkout', async () => {
    await renderOpenGate({ checkout: createDeferred() })
    await press('Checkout')
    await changeAppState('background')
    expect(screen.getByLabelText('Protected')).toBeVisible()
  })

  test.each([['Library', false], ['Legal', true]])('after a visit to %s, isOpen is %s', async (routeName, isOpen) => {
    const { navigation } = await renderOpenGate()
    await act(async () => navigation.navigate(routeName))
    await act(async () => navigation.goBack())
    expect(screen.queryByLabelText('Protected') !== null).toBe(isOpen)
  })

  test('Android back cancels the gate', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    const { navigation } = await renderOpenGate()
    await changeAppState('background')
    await act(async () => addListener.mock.lastCall[1]())
    expect(navigation.getCurrentRoute().name).toBe('Previous')
  })

  test('cancelling asks before it discards hidden edits', async () => {
    const { navigation } = await renderOpenGate()
    await typeInto('Protected', 'draft')
    await changeAppState('background')
    await press('Close')
    expect(navigation.getCurrentRoute().name).toBe('Adult')
    await press('Discard changes')
    expect(navigation.getCurrentRoute().name).toBe('Previous')
  })
})

describe('"Not working?"', () => {
  const submitRecovery = async (reply) => {
    const view = await renderGate({ routes: { 'POST /auth/code': undefined, [YEARS_ROUTE]: reply } })
    await press('Not working?')
    await press('Email me a code')
    await typeInto('Code from the email', '004217')
    await typeInto('Your year of birth', '1979')
    await press('Add my year')
    return view
  }

  test('adds a year with the emailed code and opens the gate', async () => {
    const { server } = await submitRecovery(buildAccount({ adultBirthYears: [1985, 1979] }))
    await screen.findByLabelText('Protected')
    expect(server.getRequests(YEARS_ROUTE)[0].body).toEqual({ code: '004217', year: 1979 })
  })

  test('stays closed after a wrong code', async () => {
    await submitRecovery(replyError(400, 'invalid_code'))
    await waitFor(() => expect(screen.getByRole('alert')).toHaveTextContent(/code is wrong/))
    expect(screen.queryByLabelText('Protected')).toBeNull()
  })
})
