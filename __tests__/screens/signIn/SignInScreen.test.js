import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { SignInScreen } from '../../../lib/screens/signIn/SignInScreen'
import { ACCOUNT_ID, renderScreen, replyError } from '../../support'

const EMAIL = 'ana@example.com'
const lockedReply = replyError(429, 'email_locked', { retryAfterSeconds: 600 })

const getEmailInput = () => screen.getByLabelText('Parent or guardian email')
const getCodeInput = () => screen.getByLabelText('6-digit code')
const getButton = name => screen.getByRole('button', { name })

const renderSignIn = ({ routes, ...options } = {}) =>
  renderScreen(SignInScreen, { isSignedIn: false, routes: { 'POST /auth/code': undefined, ...routes }, ...options })

const renderCodeStep = routes => renderSignIn({ params: { email: EMAIL }, routes })

const submitEmail = email => {
  fireEvent.changeText(getEmailInput(), email)
  fireEvent.press(getButton('Email me a code'))
}

const submitCode = code => {
  fireEvent.changeText(getCodeInput(), code)
  fireEvent.press(getButton('Sign in'))
}

const advanceClock = seconds => act(() => {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000)
  jest.advanceTimersByTime(1000)
})

jest.useFakeTimers()

describe('email step', () => {
  it('requests a code for the trimmed address', async () => {
    const { server } = await renderSignIn()
    submitEmail(` ${EMAIL} `)
    await screen.findByRole('heading', { name: 'Check your email' })
    expect(server.getRequests('POST /auth/code').map(({ body }) => body.email)).toEqual([EMAIL])
  })

  it('refuses a malformed address without a request', async () => {
    const { server } = await renderSignIn()
    submitEmail('ana@example')
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/)
    expect(server.getRequests('POST /auth/code')).toEqual([])
  })

  it('keeps the address when the server is unreachable', async () => {
    await renderSignIn({ isOnline: false })
    submitEmail(EMAIL)
    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Storytrail/)
    expect(getEmailInput()).toHaveDisplayValue(EMAIL)
  })

  it('keeps the address after going back from the code step', async () => {
    await renderSignIn()
    submitEmail(EMAIL)
    fireEvent.press(await screen.findByRole('button', { name: 'Back' }))
    expect(getEmailInput()).toHaveDisplayValue(EMAIL)
  })

  it('accepts another address while one is locked', async () => {
    await renderSignIn({ routes: { 'POST /auth/code': lockedReply } })
    submitEmail(EMAIL)
    await waitFor(() => expect(getButton('Email me a code')).toBeDisabled())
    fireEvent.changeText(getEmailInput(), 'ben@example.com')
    expect(getButton('Email me a code')).toBeEnabled()
  })
})

describe('code step', () => {
  it('signs in with a spaced code that has leading zeros', async () => {
    const { server, sessionManager } = await renderCodeStep({ 'POST /auth/verify': { token: 'token', accountId: ACCOUNT_ID } })
    submitCode(' 004 217')
    await waitFor(() => expect(sessionManager.getSession().accountId).toBe(ACCOUNT_ID))
    expect(server.getRequests('POST /auth/verify')[0].body).toMatchObject({ email: EMAIL, code: '004217' })
  })

  it('does not submit an incomplete code', async () => {
    await renderCodeStep()
    fireEvent.changeText(getCodeInput(), '12345')
    expect(getButton('Sign in')).toBeDisabled()
  })

  it('reports and clears a wrong code', async () => {
    await renderCodeStep({ 'POST /auth/verify': replyError(400, 'invalid_code') })
    submitCode('111111')
    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/)
    expect(getCodeInput()).toHaveDisplayValue('')
  })

  it('keeps the code when the server is unreachable', async () => {
    const { server } = await renderCodeStep()
    await act(() => server.setOnline(false))
    submitCode('123456')
    await screen.findByText('We can’t reach Storytrail')
    expect(getCodeInput()).toHaveDisplayValue('123456')
  })

  it('confirms a resent code', async () => {
    await renderCodeStep()
    fireEvent.press(getButton('Send a new code'))
    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen()
  })

  describe('when the address is locked', () => {
    beforeEach(async () => {
      await renderCodeStep({ 'POST /auth/verify': lockedReply })
      submitCode('111111')
      await screen.findByText('Too many tries. Try again in 10:00.')
    })

    it('counts down', async () => {
      advanceClock(61)
      expect(screen.getByRole('alert')).toHaveTextContent(/8:59/)
      expect(getButton('Send a new code')).toBeDisabled()
    })

    it('unlocks when the countdown ends', async () => {
      advanceClock(600)
      expect(screen.queryByRole('alert')).toBeNull()
      expect(getButton('Send a new code')).toBeEnabled()
    })
  })
})
